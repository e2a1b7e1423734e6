import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // Unknown connectivity counts as online, so that no offline banner flashes at launch.
  initialState: { authUserId: null, isOnline: true, syncedKeys: {} },
  reducers: {
    authUserChanged(state, { payload: userId }) {
      state.authUserId = userId;
    },
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    subscriptionStopped(state, { payload: key }) {
      delete state.syncedKeys[key];
    },
    subscriptionSynced(state, { payload: key }) {
      state.syncedKeys[key] = true;
    },
  },
  selectors: {
    /** Null until Firebase has restored the stored sign-in. */
    selectAuthUserId: (state) => state.authUserId,
    selectIsOnline: (state) => state.isOnline,
    selectIsSyncing: (state, keys) => state.isOnline && keys.some((key) => !state.syncedKeys[key]),
  },
});

export const { authUserChanged, connectivityChanged, subscriptionStopped, subscriptionSynced } =
  connectionSlice.actions;
export const { selectAuthUserId, selectIsOnline, selectIsSyncing } = connectionSlice.selectors;
