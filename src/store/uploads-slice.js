import { createSlice } from '@reduxjs/toolkit';

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: { percentByMessageId: {} },
  reducers: {
    uploadProgressed(state, { payload: { messageId, fraction } }) {
      state.percentByMessageId[messageId] = Math.floor(100 * fraction);
    },
    uploadEnded(state, { payload: messageId }) {
      delete state.percentByMessageId[messageId];
    },
  },
  selectors: {
    /** Null unless the message's attachment is uploading. */
    selectUploadPercent: (state, messageId) => state.percentByMessageId[messageId] ?? null,
  },
});

export const { uploadEnded, uploadProgressed } = uploadsSlice.actions;
export const { selectUploadPercent } = uploadsSlice.selectors;
