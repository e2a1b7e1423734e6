// The emulator runs any query, and Cloud Firestore refuses one that has no index.
import { isDeepStrictEqual } from 'node:util';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];
const ORDERS_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };

const isEqualityFilter = ([, operator]) => EQUALITY_OPERATORS.includes(operator);

const buildEqualityField = ([fieldPath, operator]) =>
  operator === 'array-contains' ? { fieldPath, arrayConfig: 'CONTAINS' } : { fieldPath, order: 'ASCENDING' };

/** Firestore sorts by orderBy, then by each other inequality field in the last direction. */
function listSortFields(where, orderBy) {
  const directionsByField = Object.fromEntries(orderBy.filter(([fieldPath]) => fieldPath !== '__name__'));
  const inequalityPaths = where.filter((filter) => !isEqualityFilter(filter)).map(([fieldPath]) => fieldPath);
  const lastDirection = orderBy.at(-1)?.[1] ?? 'asc';

  return [...new Set([...Object.keys(directionsByField), ...inequalityPaths.sort()])].map((fieldPath) => ({
    fieldPath,
    order: ORDERS_BY_DIRECTION[directionsByField[fieldPath] ?? lastDirection],
  }));
}

function hasCollectionIndex({ collection, orderBy = [], where = [] }) {
  const sortFields = listSortFields(where, orderBy);
  const fields = [...where.filter(isEqualityFilter).map(buildEqualityField), ...sortFields];
  const expectedIndex = { collectionGroup: collection.split('/').at(-1), queryScope: 'COLLECTION', fields };
  // The automatic indexes serve any query on one field, and any number of equality filters.
  const needsCompositeIndex = fields.length > 1 && sortFields.length > 0;

  return !needsCompositeIndex || indexes.some((index) => isDeepStrictEqual(index, expectedIndex));
}

const hasGroupIndex = ({ collectionGroup, orderBy = [], where = [] }) =>
  listSortFields(where, orderBy).length === 0 &&
  where.every(([fieldPath]) =>
    fieldOverrides.some((override) => override.collectionGroup === collectionGroup && override.fieldPath === fieldPath),
  );

/** Returns the query descriptor, or throws when it needs an index that firestore.indexes.json lacks. */
export function requireIndex(query) {
  if ((query.collection && !hasCollectionIndex(query)) || (query.collectionGroup && !hasGroupIndex(query))) {
    throw new Error(`firestore.indexes.json has no index for ${JSON.stringify(query)}.`);
  }

  return query;
}

const checkQueries = (reader) => ({ ...reader, readDocuments: (query) => reader.readDocuments(requireIndex(query)) });

/** Applies requireIndex to each query of the server's `database`. */
export const createIndexCheckingDatabase = (database) => ({
  ...checkQueries(database),
  runTransaction: (operation) => database.runTransaction((transaction) => operation(checkQueries(transaction))),
});
