import { requireIndex } from './require-index';
const OPERATORS = {
  '!=': (value, operand) => value !== operand,
  '<': (value, operand) => value < operand,
  '<=': (value, operand) => value <= operand,
  '==': (value, operand) => value === operand,
  '>': (value, operand) => value > operand,
  '>=': (value, operand) => value >= operand,
  'array-contains': (value, operand) => value.includes(operand),
  in: (value, operand) => operand.includes(value),
};

const getField = (document, field) => (field === '__name__' ? document.id : document[field]);

function isInScope(path, query) {
  const segments = path.split('/');

  return (
    path === query.document ||
    segments.slice(0, -1).join('/') === query.collection ||
    segments.at(-2) === query.collectionGroup
  );
}

function compareSortKeys(orderBy, firstKey, secondKey) {
  const index = firstKey.findIndex((value, keyIndex) => value !== secondKey[keyIndex]);

  if (index === -1) {
    return 0;
  }

  return firstKey[index] < secondKey[index] === (orderBy[index][1] !== 'desc') ? -1 : 1;
}

function runQuery(documentsByPath, query) {
  const { limit, orderBy = [], startAfter, where = [] } = requireIndex(query);
  const getSortKey = (document) => orderBy.map(([field]) => getField(document, field));

  return [...documentsByPath]
    .filter(([path]) => isInScope(path, query))
    .map(([path, fields]) => ({ ...fields, id: path.split('/').at(-1) }))
    .filter((document) =>
      where.every(([field, operator, operand]) => OPERATORS[operator](getField(document, field), operand)),
    )
    .filter((document) => !startAfter || compareSortKeys(orderBy, getSortKey(document), startAfter) > 0)
    .sort((first, second) => compareSortKeys(orderBy, getSortKey(first), getSortKey(second)))
    .slice(0, limit);
}

/**
 * An in-memory `firebase` service with no rules, for screen and unit tests. Requests are Jest mocks, so a test can
 * make one fail. setDocument (null deletes) and getDocument act as the server.
 */
export function createStubFirebase({ documents = {}, getTime = Date.now, userId = null } = {}) {
  const documentsByPath = new Map(Object.entries(documents).filter(([, fields]) => fields !== null));
  const authListeners = new Set();
  const listeners = new Set();
  let currentUserId = userId;
  let isStalled = false;

  async function notifyListener(listener) {
    await Promise.resolve();

    if (listeners.has(listener) && !isStalled) {
      listener.onDocuments(runQuery(documentsByPath, listener.query));
    }
  }

  function setDocument(path, fields) {
    if (fields) {
      documentsByPath.set(path, fields);
    } else {
      documentsByPath.delete(path);
    }

    [...listeners].filter(({ query }) => isInScope(path, query)).forEach(notifyListener);
  }

  function setUserId(nextUserId) {
    currentUserId = nextUserId;
    authListeners.forEach((onChange) => onChange(nextUserId));

    return nextUserId;
  }

  return {
    getDocument: (path) => documentsByPath.get(path) ?? null,
    getListeners: () => [...listeners],
    setDocument,
    setDocuments: (fieldsByPath) => Object.entries(fieldsByPath).forEach((entry) => setDocument(...entry)),
    setUserId,

    /** While stalled, no listener receives a snapshot. */
    setStalled(nextIsStalled) {
      isStalled = nextIsStalled;
      listeners.forEach(notifyListener);
    },

    callFunction: jest.fn(async () => ({})),
    countDocuments: jest.fn(async (query) => runQuery(documentsByPath, query).length),
    readDocument: jest.fn(async (path) => runQuery(documentsByPath, { document: path })[0] ?? null),
    readDocuments: jest.fn(async (query) => runQuery(documentsByPath, query)),
    reconnectListeners: jest.fn(async () => {}),
    refreshToken: jest.fn(async () => getTime()),
    sendPasswordReset: jest.fn(async () => {}),
    // The uid is the part of the address before "@".
    signIn: jest.fn(async (email) => setUserId(email.split('@')[0])),
    signOut: jest.fn(async () => setUserId(null)),
    writeDocument: jest.fn(async (path, fields, { serverTimeField } = {}) =>
      setDocument(path, serverTimeField ? { ...fields, [serverTimeField]: getTime() } : fields),
    ),

    subscribeToDocuments(query, onDocuments, onError) {
      const listener = { onDocuments, onError, query };

      listeners.add(listener);
      notifyListener(listener);

      return () => listeners.delete(listener);
    },

    subscribeToUserId(onChange) {
      authListeners.add(onChange);
      Promise.resolve().then(() => authListeners.has(onChange) && onChange(currentUserId));

      return () => authListeners.delete(onChange);
    },
  };
}

export const createError = (code, details) => Object.assign(new Error(code), { code, details });
