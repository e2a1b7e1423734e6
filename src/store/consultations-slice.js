import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectUser } from '@/store/session-slice';
import { patientCachesRemoved } from '@/store/shared-actions';

const NO_CONSULTATIONS = [];

const createStatusSelector = (status, sortField) =>
  createSelector([(state) => state.open], (consultations) =>
    consultations
      .filter((consultation) => consultation.status === status)
      .sort((first, second) => first[sortField] - second[sortField]),
  );

/** Holds every open consultation of the account, and the closed ones that a screen has loaded for a patient. */
export const consultationsSlice = createSlice({
  name: 'consultations',
  initialState: { open: [], hasLoaded: false, closedByPatientId: {} },
  reducers: {
    closedConsultationsReceived(state, { payload: { consultations, patientId } }) {
      state.closedByPatientId[patientId] = consultations;
    },
    openConsultationsReceived(state, { payload: consultations }) {
      state.open = consultations;
      state.hasLoaded = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(patientCachesRemoved, (state, { payload: patientIds }) => {
      patientIds.forEach((patientId) => delete state.closedByPatientId[patientId]);
    }),
  selectors: {
    /** Most recently closed first. */
    selectClosedConsultations: (state, patientId) => state.closedByPatientId[patientId] ?? NO_CONSULTATIONS,
    /** Longest waiting first. */
    selectConsultationRequests: createStatusSelector('requested', 'createdAt'),
    selectHasLoadedConsultations: (state) => state.hasLoaded,
    selectOpenConsultation: (state, consultationId) => state.open.find(({ id }) => id === consultationId) ?? null,
    /** Earliest first. A provider's include the calls of colleagues with the same patients. */
    selectScheduledCalls: createStatusSelector('scheduled', 'startAt'),
  },
});

export const { closedConsultationsReceived, openConsultationsReceived } = consultationsSlice.actions;
export const {
  selectClosedConsultations,
  selectConsultationRequests,
  selectHasLoadedConsultations,
  selectOpenConsultation,
  selectScheduledCalls,
} = consultationsSlice.selectors;

export const isOwnCall = (call, user) => user?.role !== 'provider' || call.providerUserId === user.id;

/** The scheduled calls that the signed-in user is expected to attend, earliest first. */
export const selectOwnScheduledCalls = createSelector([selectScheduledCalls, selectUser], (calls, user) =>
  calls.filter((call) => isOwnCall(call, user)),
);
