import { decodeSnapshot, encodeFields, encodeValue } from '@bendwell/domain/documents';

// Gives operations outside a transaction the same interface as a Transaction.
const DIRECT_EXECUTOR = {
  get: (source) => source.get(),
  set: (reference, fields) => reference.set(fields),
  update: (reference, fields) => reference.update(fields),
  delete: (reference) => reference.delete(),
};

function buildQuery(firestore, { collection, where = [], orderBy = [], limit }) {
  let query = firestore.collection(collection);

  for (const [field, operator, value] of where) {
    query = query.where(field, operator, encodeValue(field, value));
  }

  for (const [field, direction] of orderBy) {
    query = query.orderBy(field, direction);
  }

  return limit ? query.limit(limit) : query;
}

const createOperations = (firestore, executor) => ({
  /** Returns null when the document does not exist. */
  readDocument: async (path) => decodeSnapshot(await executor.get(firestore.doc(path))),

  /** `query` is { collection, where: [[field, operator, value]], orderBy: [[field, direction]], limit }. */
  async readDocuments(query) {
    const snapshot = await executor.get(buildQuery(firestore, query));

    return snapshot.docs.map(decodeSnapshot);
  },

  /** Creates or replaces the document. `id` is part of the path, and is not stored. */
  writeDocument: (path, { id, ...fields }) => executor.set(firestore.doc(path), encodeFields(fields)),

  /** Replaces the given top-level fields of an existing document. */
  updateDocument: (path, fields) => executor.update(firestore.doc(path), encodeFields(fields)),

  deleteDocument: (path) => executor.delete(firestore.doc(path)),
});

/** Wraps Firestore so that documents are plain objects with `id`, and instants are epoch milliseconds. */
export const createDatabase = (firestore) => ({
  ...createOperations(firestore, DIRECT_EXECUTOR),

  /** `operation` receives the same operations. It does every read before its first write, and may run again. */
  runTransaction: (operation) =>
    firestore.runTransaction((transaction) => operation(createOperations(firestore, transaction))),
});
