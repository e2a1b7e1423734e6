import { createSlice } from '@reduxjs/toolkit';

import { patientCachesRemoved } from '@/store/shared-actions';

/** The revisions of the edited records that a provider has opened. */
export const revisionsSlice = createSlice({
  name: 'revisions',
  initialState: { byPatientId: {} },
  reducers: {
    revisionsReceived(state, { payload: { patientId, recordId, revisions } }) {
      state.byPatientId[patientId] ??= {};
      state.byPatientId[patientId][recordId] = [...revisions].sort((first, second) => second.editedAt - first.editedAt);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(patientCachesRemoved, (state, { payload: patientIds }) => {
      patientIds.forEach((patientId) => delete state.byPatientId[patientId]);
    });
  },
  selectors: {
    /** Newest first, or null until they have loaded. */
    selectRevisions: (state, patientId, recordId) => state.byPatientId[patientId]?.[recordId] ?? null,
  },
});

export const { revisionsReceived } = revisionsSlice.actions;
export const { selectRevisions } = revisionsSlice.selectors;
