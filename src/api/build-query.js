import { encodeValue } from '@bendwell/domain/documents';

/**
 * Builds a query for the full or the lite SDK from a descriptor:
 * { collection | collectionGroup, where: [[field, operator, value]], orderBy: [[field, direction]], startAfter, limit }.
 * startAfter has one value for each orderBy field. The field "__name__" is the document id.
 */
export function buildQuery(
  sdk,
  firestore,
  { collection, collectionGroup, where = [], orderBy = [], startAfter, limit },
) {
  const source = collection ? sdk.collection(firestore, collection) : sdk.collectionGroup(firestore, collectionGroup);
  const constraints = [
    ...where.map(([field, operator, value]) => sdk.where(field, operator, encodeValue(field, value))),
    ...orderBy.map(([field, direction]) => sdk.orderBy(field, direction)),
  ];

  if (startAfter) {
    constraints.push(sdk.startAfter(...orderBy.map(([field], index) => encodeValue(field, startAfter[index]))));
  }

  if (limit) {
    constraints.push(sdk.limit(limit));
  }

  return sdk.query(source, ...constraints);
}
