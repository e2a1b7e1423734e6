/**
 * Stores buildDocument(item, index) for each item whose id is not in `collection`, and returns how many it stored.
 * An existing document is kept, because the study team may have edited it.
 */
export async function importCollection(database, collection, items, buildDocument) {
  let importedCount = 0;

  for (const [index, item] of items.entries()) {
    const documentPath = `${collection}/${item.id}`;

    if (!(await database.readDocument(documentPath))) {
      await database.writeDocument(documentPath, await buildDocument(item, index));
      importedCount += 1;
    }
  }

  return importedCount;
}
