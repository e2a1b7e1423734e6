import { createSelector, createSlice } from '@reduxjs/toolkit';

import { userReceived } from '@/store/session-slice';
import { indexById } from '@/utils/index-by-id';
import { compareByName } from '@/utils/names';

const INITIAL_STATE = { patientsById: {}, usersById: {}, hasLoadedPatients: false, hasLoadedUsers: false };

/** Every patient and account in the study, which only an admin can read. */
export const rosterSlice = createSlice({
  name: 'roster',
  initialState: INITIAL_STATE,
  reducers: {
    rosterPatientsReceived(state, { payload: patients }) {
      // usersById holds the members' names, so their copies are not stored.
      state.patientsById = indexById(patients.map(({ membersByUserId, ...patient }) => patient));
      state.hasLoadedPatients = true;
    },
    rosterUsersReceived(state, { payload: users }) {
      state.usersById = indexById(users);
      state.hasLoadedUsers = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(userReceived, (state, { payload: user }) => (user.isAdmin ? state : INITIAL_STATE));
  },
  selectors: {
    selectHasLoadedRoster: (state) => state.hasLoadedPatients && state.hasLoadedUsers,
    /** Sorted by name, and includes deactivated providers. */
    selectProviders: createSelector([(state) => state.usersById], (usersById) =>
      Object.values(usersById)
        .filter((user) => user.role === 'provider')
        .sort(compareByName),
    ),
    selectRosterPatient: (state, patientId) => state.patientsById[patientId] ?? null,
    selectRosterPatients: createSelector([(state) => state.patientsById], (patientsById) =>
      Object.values(patientsById).sort(compareByName),
    ),
    selectRosterUser: (state, userId) => state.usersById[userId] ?? null,
    selectRosterUsersById: (state) => state.usersById,
  },
});

export const { rosterPatientsReceived, rosterUsersReceived } = rosterSlice.actions;
export const {
  selectHasLoadedRoster,
  selectProviders,
  selectRosterPatient,
  selectRosterPatients,
  selectRosterUser,
  selectRosterUsersById,
} = rosterSlice.selectors;
