/** Keeps values in memory. Give the same instance to a second <App> to model a restart. */
export function createFakeKeyValueStorage() {
  const valuesByKey = new Map();
  const failures = { read: false, write: false };

  function throwIfFailing(operation, key) {
    if (failures[operation]) {
      throw new Error(`Simulated storage ${operation} failure for key "${key}"`);
    }
  }

  return {
    async getItem(key) {
      throwIfFailing('read', key);
      return valuesByKey.get(key) ?? null;
    },

    async setItem(key, value) {
      throwIfFailing('write', key);
      valuesByKey.set(key, value);
    },

    async removeItem(key) {
      throwIfFailing('write', key);
      valuesByKey.delete(key);
    },

    getValuesByKey: () => Object.fromEntries(valuesByKey),

    setReadFailure(isFailing) {
      failures.read = isFailing;
    },

    setWriteFailure(isFailing) {
      failures.write = isFailing;
    },
  };
}
