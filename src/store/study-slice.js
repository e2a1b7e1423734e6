import { createSlice } from '@reduxjs/toolkit';

export const studySlice = createSlice({
  name: 'study',
  initialState: { settings: null },
  reducers: {
    studySettingsReceived(state, { payload: settings }) {
      state.settings = settings;
    },
  },
  selectors: {
    selectStudySettings: (state) => state.settings,
  },
});

export const { studySettingsReceived } = studySlice.actions;
export const { selectStudySettings } = studySlice.selectors;
