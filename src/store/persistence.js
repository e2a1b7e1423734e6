import { createMigrate, persistReducer, REHYDRATE } from 'redux-persist';

import { AppError } from '@/errors/app-error';

const KEY_PREFIX = 'bendwell:';
// To change a slice's stored format, raise this and add { [sliceName]: { [version]: migrate } } to MIGRATIONS.
const FORMAT_VERSION = 1;
const MIGRATIONS = {};

/** Stores each slice under its own key, and tracks the read and write failures that redux-persist ignores. */
export function createPersistence(keyValueStorage) {
  const unreadableSliceNames = new Set();
  const unwrittenValuesByKey = new Map();

  async function writeValue(key, value) {
    unwrittenValuesByKey.set(key, value);
    await keyValueStorage.setItem(key, value);

    if (unwrittenValuesByKey.get(key) === value) {
      unwrittenValuesByKey.delete(key);
    }
  }

  const createSliceStorage = (sliceName) => ({
    getItem: (key) => keyValueStorage.getItem(key),
    // After a failed read, redux-persist would overwrite the stored value with the initial state.
    setItem: async (key, value) => (unreadableSliceNames.has(sliceName) ? undefined : writeValue(key, value)),
  });

  return {
    persistSlice: (sliceName, reducer) =>
      persistReducer(
        {
          key: sliceName,
          keyPrefix: KEY_PREFIX,
          migrate: createMigrate(MIGRATIONS[sliceName] ?? {}),
          storage: createSliceStorage(sliceName),
          // The default of 5 s treats a slow read as an empty one.
          timeout: 0,
          version: FORMAT_VERSION,
        },
        reducer,
      ),

    middleware: () => (next) => (action) => {
      if (action.type === REHYDRATE && action.err) {
        unreadableSliceNames.add(action.key);
      }

      return next(action);
    },

    hasUnreadableSlices: () => unreadableSliceNames.size > 0,

    removeUnreadableSlices: () =>
      Promise.all([...unreadableSliceNames].map((sliceName) => keyValueStorage.removeItem(KEY_PREFIX + sliceName))),

    /** redux-persist's flush resolves after a failed write, so this repeats each one and rejects if it fails again. */
    async repeatFailedWrites() {
      try {
        await Promise.all([...unwrittenValuesByKey].map(([key, value]) => writeValue(key, value)));
      } catch (error) {
        throw new AppError('storage', `keyValueStorage.setItem failed: ${error.message}`, {
          reason: 'common.storageFull',
        });
      }
    },
  };
}
