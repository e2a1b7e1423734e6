import { createSlice } from '@reduxjs/toolkit';

import { selectUserId } from '@/store/session-slice';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { byOwnerId: {} },
  reducers: {
    draftSaved(state, { payload: { ownerId, key, value } }) {
      state.byOwnerId[ownerId] ??= {};
      state.byOwnerId[ownerId][key] = value;
    },
    draftRemoved(state, { payload: { ownerId, key } }) {
      delete state.byOwnerId[ownerId]?.[key];
    },
  },
});

export const { draftRemoved, draftSaved } = draftsSlice.actions;

const NO_DRAFTS = {};

export const selectOwnDrafts = (state) => state.drafts.byOwnerId[selectUserId(state)] ?? NO_DRAFTS;

export const selectDraft = (state, key) => selectOwnDrafts(state)[key];
