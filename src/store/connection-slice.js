import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // Unknown connectivity counts as online, so that no offline banner flashes at launch.
  initialState: { authUserId: null, isOnline: true, isSigningOut: false, syncedKeys: {} },
  reducers: {
    authUserChanged(state, { payload: userId }) {
      state.authUserId = userId;
      state.isSigningOut = false;
    },
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    signOutStarted(state) {
      state.isSigningOut = true;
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
    selectIsSigningOut: (state) => state.isSigningOut,
    selectIsSyncing: (state, keys) => state.isOnline && keys.some((key) => !state.syncedKeys[key]),
  },
});

export const { authUserChanged, connectivityChanged, signOutStarted, subscriptionStopped, subscriptionSynced } =
  connectionSlice.actions;
export const { selectAuthUserId, selectIsOnline, selectIsSigningOut, selectIsSyncing } = connectionSlice.selectors;
