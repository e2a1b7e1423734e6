import { createSlice } from '@reduxjs/toolkit';

export const studySlice = createSlice({
  name: 'study',
  initialState: { settings: null, hasLoaded: false },
  reducers: {
    studySettingsReceived(state, { payload: settings }) {
      state.settings = settings;
      state.hasLoaded = true;
    },
  },
  selectors: {
    selectHasLoadedStudySettings: (state) => state.hasLoaded,
    selectStudySettings: (state) => state.settings,
  },
});

export const { studySettingsReceived } = studySlice.actions;
export const { selectHasLoadedStudySettings, selectStudySettings } = studySlice.selectors;
