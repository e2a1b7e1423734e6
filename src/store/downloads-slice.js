import { createSelector, createSlice } from '@reduxjs/toolkit';

import { isNetworkError } from '@/errors/error-codes';
import { connectivityChanged, selectAuthUserId, selectIsOnline } from '@/store/connection-slice';
import { selectExercises, selectExercisesById } from '@/store/exercises-slice';
import { selectActivePlan } from '@/store/plans-slice';
import { selectUser } from '@/store/session-slice';

/** Keys are media keys of videos. sizesByKey lists complete files only, and requestsByKey is the queue, in order. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: { requestsByKey: {}, sizesByKey: {} },
  reducers: {
    downloadCompleted(state, { payload: { key, size } }) {
      delete state.requestsByKey[key];
      state.sizesByKey[key] = size;
    },
    downloadFailed(state, { payload: { error, key } }) {
      state.requestsByKey[key] = { error };
    },
    /** Cancels a queued or running download, or deletes a complete one. */
    downloadRemoved(state, { payload: key }) {
      delete state.requestsByKey[key];
      delete state.sizesByKey[key];
    },
    downloadsRequested(state, { payload: keys }) {
      for (const key of keys.filter((requestedKey) => !(requestedKey in state.sizesByKey))) {
        state.requestsByKey[key] = { error: null };
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(connectivityChanged, (state) => {
      for (const request of Object.values(state.requestsByKey)) {
        if (request.error && isNetworkError(request.error)) {
          request.error = null;
        }
      }
    });
  },
  selectors: {
    selectDownloadError: (state, key) => state.requestsByKey[key]?.error ?? null,
    selectDownloadRequestsByKey: (state) => state.requestsByKey,
    selectDownloadSizesByKey: (state) => state.sizesByKey,
  },
});

/** The running download's progress from 0 to 1. It is a separate slice because it changes too often to persist. */
export const downloadProgressSlice = createSlice({
  name: 'downloadProgress',
  initialState: 0,
  reducers: { downloadProgressed: (state, { payload: progress }) => progress },
});

export const { downloadCompleted, downloadFailed, downloadRemoved, downloadsRequested } = downloadsSlice.actions;
export const { selectDownloadError, selectDownloadRequestsByKey, selectDownloadSizesByKey } = downloadsSlice.selectors;
export const { downloadProgressed } = downloadProgressSlice.actions;

export const selectCanDownload = (state) => selectIsOnline(state) && selectAuthUserId(state) !== null;

/** Videos download one at a time, so that the first is soon usable on a slow connection. */
export function selectRunningDownloadKey(state) {
  const requestsByKey = selectDownloadRequestsByKey(state);
  const firstKey = Object.keys(requestsByKey).find((key) => !requestsByKey[key].error);

  return firstKey && selectCanDownload(state) ? firstKey : null;
}

export const selectDownloadProgress = (state, key) =>
  key === selectRunningDownloadKey(state) ? state.downloadProgress : 0;

/** Returns "none", "offline", "queued", "running", "failed" or "complete". */
export function selectDownloadStatus(state, key) {
  const request = selectDownloadRequestsByKey(state)[key];

  if (!request) {
    return key in selectDownloadSizesByKey(state) ? 'complete' : 'none';
  }

  if (request.error) {
    return 'failed';
  }

  if (!selectIsOnline(state)) {
    return 'offline';
  }

  return key === selectRunningDownloadKey(state) ? 'running' : 'queued';
}

/** The library exercises of the active plan of the user's own patient, under their prescribed names. */
export const selectPlanExercises = createSelector(
  [(state) => selectActivePlan(state, selectUser(state)?.patientId), selectExercisesById],
  (plan, exercisesById) => (plan?.items ?? []).map(({ exerciseId, name }) => ({ ...exercisesById[exerciseId], name })),
);

/** The plan's exercises that have a video, then the downloaded ones that have left the plan. */
export const selectDownloadableExercises = createSelector(
  [selectPlanExercises, selectExercises, selectDownloadSizesByKey],
  (planExercises, exercises, sizesByKey) => [
    ...planExercises.filter(({ videoKey }) => videoKey).map((exercise) => ({ ...exercise, isInPlan: true })),
    ...exercises.filter(
      ({ id, videoKey }) => videoKey in sizesByKey && !planExercises.some((other) => other.id === id),
    ),
  ],
);
