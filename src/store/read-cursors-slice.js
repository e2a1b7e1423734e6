import { createSlice } from '@reduxjs/toolkit';

import { outboxItemQueued } from '@/store/outbox-slice';
import { selectUserId } from '@/store/session-slice';

function advanceCursor(state, { lastReadAt, patientId }) {
  state.lastReadAtByPatientId[patientId] = Math.max(lastReadAt, state.lastReadAtByPatientId[patientId] ?? 0);
}

/** The signed-in user's own cursors, and the server's counts of the messages after them. */
export const readCursorsSlice = createSlice({
  name: 'readCursors',
  initialState: { hasLoaded: false, lastReadAtByPatientId: {}, serverCountsByPatientId: {} },
  reducers: {
    ownCursorsReceived(state, { payload: cursors }) {
      state.hasLoaded = true;
      cursors.forEach((cursor) => advanceCursor(state, cursor));
    },
    serverCountsReceived(state, { payload: serverCounts }) {
      serverCounts.forEach(({ count, lastMessageAt, lastReadAt, patientId }) => {
        state.serverCountsByPatientId[patientId] = { count, lastMessageAt, lastReadAt };
      });
    },
  },
  extraReducers: (builder) => {
    builder.addCase(outboxItemQueued, (state, { payload: { fields, kind, patientId } }) => {
      if (kind === 'readCursors') {
        advanceCursor(state, { ...fields, patientId });
      }
    });
  },
  selectors: {
    selectHasLoadedCursors: (state) => state.hasLoaded,
    selectLastReadAt: (state, patientId) => state.lastReadAtByPatientId[patientId] ?? 0,
  },
});

export const { ownCursorsReceived, serverCountsReceived } = readCursorsSlice.actions;
export const { selectHasLoadedCursors, selectLastReadAt } = readCursorsSlice.selectors;

/** lastReadAt is the sentAt of the newest message shown. */
export const markThreadRead = (patientId, lastReadAt) => (dispatch, getState) => {
  if (lastReadAt > selectLastReadAt(getState(), patientId)) {
    const ownerId = selectUserId(getState());

    dispatch(outboxItemQueued({ ownerId, patientId, kind: 'readCursors', id: patientId, fields: { lastReadAt } }));
  }
};
