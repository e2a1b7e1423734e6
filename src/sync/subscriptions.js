import { createUserQuery, STUDY_SETTINGS_QUERY } from '@/api/account-api';
import { createAssignedPatientsQuery, createPatientQuery, createSummariesQuery } from '@/api/patients-api';
import { EXERCISES_QUERY, PLAN_TEMPLATES_QUERY } from '@/api/plans-api';
import { createRecordsQuery } from '@/api/records-api';
import { diaryRecords } from '@/store/diary-slice';
import { exerciseLogRecords } from '@/store/exercise-logs-slice';
import { exercisesReceived, planTemplatesReceived } from '@/store/exercises-slice';
import { receivePatients, summariesReceived } from '@/store/patients-slice';
import { planRecords } from '@/store/plans-slice';
import { receiveUser } from '@/store/session-thunks';
import { studySettingsReceived } from '@/store/study-slice';

export const STUDY_SETTINGS_SUBSCRIPTION = {
  key: 'studySettings',
  getQuery: () => STUDY_SETTINGS_QUERY,
  createAction: ([settings = null]) => studySettingsReceived(settings),
};

export const EXERCISES_SUBSCRIPTION = {
  key: 'exercises',
  getQuery: () => EXERCISES_QUERY,
  createAction: exercisesReceived,
};

export const PLAN_TEMPLATES_SUBSCRIPTION = {
  key: 'planTemplates',
  getQuery: () => PLAN_TEMPLATES_QUERY,
  createAction: planTemplatesReceived,
};

export const createUserSubscription = (userId) => ({
  key: 'user',
  getQuery: () => createUserQuery(userId),
  createAction: ([user = null]) => receiveUser(user),
});

export const createOwnPatientSubscription = (patientId) => ({
  key: `patients/${patientId}`,
  patientId,
  getQuery: () => createPatientQuery(patientId),
  createAction: receivePatients,
});

export const createCaseloadSubscriptions = (providerUserId) => [
  {
    key: 'assignedPatients',
    getQuery: () => createAssignedPatientsQuery(providerUserId),
    createAction: receivePatients,
  },
  { key: 'summaries', getQuery: () => createSummariesQuery(providerUserId), createAction: summariesReceived },
];

/** The first parameter is the result of createRecordsSlice. */
export const createRecordsSubscription = ({ slice, selectSyncCursor }, patientId) => ({
  key: `${slice.name}/${patientId}`,
  patientId,
  getQuery: (state) =>
    createRecordsQuery({ patientId, collectionName: slice.name, syncCursor: selectSyncCursor(state, patientId) }),
  createAction: (records) => slice.actions.recordsReceived({ patientId, records }),
});

export const createPlansSubscription = (patientId) => createRecordsSubscription(planRecords, patientId);

export const createDiarySubscriptions = (patientId) => [
  createRecordsSubscription(diaryRecords, patientId),
  createRecordsSubscription(exerciseLogRecords, patientId),
];
