import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { createPersistence } from '@/store/persistence';
import { sessionEnded } from '@/store/shared-actions';
import { ACCOUNT_SLICES, DEVICE_SLICES, UNPERSISTED_SLICES } from '@/store/slices';

const resetOnSessionEnd = (reducer) => (state, action) =>
  reducer(sessionEnded.match(action) ? undefined : state, action);

const createReducers = ({ persistSlice }) =>
  Object.fromEntries([
    ...ACCOUNT_SLICES.map(({ name, reducer }) => [name, persistSlice(name, resetOnSessionEnd(reducer))]),
    ...DEVICE_SLICES.map(({ name, reducer }) => [name, persistSlice(name, reducer)]),
    ...UNPERSISTED_SLICES.map(({ name, reducer }) => [name, reducer]),
  ]);

/**
 * Resolves once the stored state has been read. A thunk's extra argument is `services` plus flushStore,
 * which resolves when the current state is stored on the phone.
 */
export function openStore(services) {
  return new Promise((resolve) => {
    const persistence = createPersistence(services.keyValueStorage);
    const store = configureStore({
      reducer: createReducers(persistence),
      middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({
          // Both development checks traverse every cached record on each action.
          immutableCheck: false,
          serializableCheck: false,
          thunk: { extraArgument: { ...services, flushStore } },
        }).concat(persistence.middleware),
    });
    const persistor = persistStore(store, null, () => resolve({ flushStore, persistence, store }));

    async function flushStore() {
      await persistor.flush();
      await persistence.repeatFailedWrites();
    }
  });
}
