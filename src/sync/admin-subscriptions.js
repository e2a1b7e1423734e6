import { ALL_PATIENTS_QUERY, ALL_USERS_QUERY } from '@/api/admin-api';
import { createRevisionsQuery } from '@/api/audit-api';
import { revisionsReceived } from '@/store/revisions-slice';
import { rosterPatientsReceived, rosterUsersReceived } from '@/store/roster-slice';
import { selectIsAdmin } from '@/store/session-slice';

const createRosterSubscription = (key, query, createAction) => ({
  key,
  getQuery: () => query,
  // A snapshot can arrive after admin access is revoked and before the listener closes.
  createAction: (documents) => (dispatch, getState) => {
    if (selectIsAdmin(getState())) {
      dispatch(createAction(documents));
    }
  },
});

export const ROSTER_SUBSCRIPTIONS = [
  createRosterSubscription('rosterPatients', ALL_PATIENTS_QUERY, rosterPatientsReceived),
  createRosterSubscription('rosterUsers', ALL_USERS_QUERY, rosterUsersReceived),
];

export const createRevisionsSubscription = (patientId, recordId) => ({
  key: `recordRevisions/${patientId}/${recordId}`,
  patientId,
  getQuery: () => createRevisionsQuery(patientId, recordId),
  createAction: (revisions) => revisionsReceived({ patientId, recordId, revisions }),
});
