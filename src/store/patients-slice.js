import { isReadOnly } from '@bendwell/domain/patients';
import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectUser } from '@/store/session-slice';
import { patientCachesRemoved } from '@/store/shared-actions';
import { indexById } from '@/utils/index-by-id';

// Android cannot read a stored value over about 2 MB, so a provider keeps the records of a few patients only.
const MAX_CACHED_PATIENT_COUNT = 5;

export const patientsSlice = createSlice({
  name: 'patients',
  initialState: { byId: {}, summariesById: {}, hasLoaded: false, hasLoadedSummaries: false, recentPatientIds: [] },
  reducers: {
    patientsReceived(state, { payload: patients }) {
      state.byId = indexById(patients);
      state.hasLoaded = true;
    },
    recentPatientsChanged(state, { payload: patientIds }) {
      state.recentPatientIds = patientIds;
    },
    summariesReceived(state, { payload: summaries }) {
      state.summariesById = indexById(summaries);
      state.hasLoadedSummaries = true;
    },
  },
  selectors: {
    selectHasLoadedPatients: (state) => state.hasLoaded,
    selectHasLoadedSummaries: (state) => state.hasLoadedSummaries,
    selectPatient: (state, patientId) => state.byId[patientId] ?? null,
    selectPatients: createSelector([(state) => state.byId], (byId) => Object.values(byId)),
    selectSummariesById: (state) => state.summariesById,
  },
});

const { patientsReceived, recentPatientsChanged } = patientsSlice.actions;

export const { summariesReceived } = patientsSlice.actions;
export const { selectHasLoadedPatients, selectHasLoadedSummaries, selectPatient, selectPatients, selectSummariesById } =
  patientsSlice.selectors;

/** The patient that the signed-in patient or family member belongs to. */
export const selectOwnPatient = (state) => selectPatient(state, selectUser(state)?.patientId);

/** True only for a patient whose status is active. */
export function selectCanRecord(state) {
  const patient = selectOwnPatient(state);

  return selectUser(state)?.role === 'patient' && patient !== null && !isReadOnly(patient);
}

/** Replaces the set of patients, and deletes the records of each one that has left it. */
export const receivePatients = (patients) => (dispatch, getState) => {
  const patientsById = indexById(patients);
  const removedIds = Object.keys(getState().patients.byId).filter((patientId) => !patientsById[patientId]);

  dispatch(patientsReceived(patients));
  dispatch(patientCachesRemoved(removedIds));
};

/** Every provider screen that loads a patient's records calls this, which evicts the least recently opened. */
export const markPatientOpened = (patientId) => (dispatch, getState) => {
  const patientIds = [...new Set([patientId, ...getState().patients.recentPatientIds])];

  dispatch(recentPatientsChanged(patientIds.slice(0, MAX_CACHED_PATIENT_COUNT)));
  dispatch(patientCachesRemoved(patientIds.slice(MAX_CACHED_PATIENT_COUNT)));
};
