import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from '@/store/shared-actions';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, endReason: null },
  reducers: {
    signInStarted(state) {
      state.endReason = null;
    },
    userReceived: (state, { payload: user }) => ({ user, endReason: null }),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state, { payload: endReason }) => ({ user: null, endReason }));
  },
  selectors: {
    selectIsAdmin: (state) => state.user?.isAdmin ?? false,
    selectSessionEndReason: (state) => state.endReason,
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
  },
});

export const { signInStarted, userReceived } = sessionSlice.actions;
export const { selectIsAdmin, selectSessionEndReason, selectUser, selectUserId } = sessionSlice.selectors;
