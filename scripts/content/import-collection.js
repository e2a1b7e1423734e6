/** An operator is authorised by their Google Cloud credentials, and is recorded as a null actor. */
export const authorizeOperator = () => null;

/**
 * Calls importItem(item, index) for each item whose id is not in `collection`, and returns how many it imported.
 * An existing document is kept, because the study team may have edited it.
 */
export async function importCollection(database, collection, items, importItem) {
  let importedCount = 0;

  for (const [index, item] of items.entries()) {
    if (!(await database.readDocument(`${collection}/${item.id}`))) {
      await importItem(item, index);
      importedCount += 1;
    }
  }

  return importedCount;
}
