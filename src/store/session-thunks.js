import { getMemberUserIds } from '@bendwell/domain/patients';

import { changePassword, readUser } from '@/api/account-api';
import { readPatient } from '@/api/patients-api';
import { bindToAccount } from '@/store/bind-to-account';
import { authUserChanged, selectIsSigningOut, signOutStarted } from '@/store/connection-slice';
import { receivePatients, selectPatients } from '@/store/patients-slice';
import { selectUser, selectUserId, signInStarted, userReceived } from '@/store/session-slice';
import { sessionEnded } from '@/store/shared-actions';

export const endSession =
  (endReason = null) =>
  async (dispatch, getState, { firebase }) => {
    dispatch(signOutStarted());
    await firebase.signOut();
    dispatch(authUserChanged(null));
    dispatch(sessionEnded(endReason));
  };

export const handleAuthUserChange = (authUserId) => (dispatch, getState) => {
  const userId = selectUserId(getState());

  if (userId && userId !== authUserId) {
    dispatch(sessionEnded(authUserId || selectIsSigningOut(getState()) ? null : 'expired'));
  }

  dispatch(authUserChanged(authUserId));
};

/** `user` is the server's users document, or null when the server has confirmed that there is none. */
export const receiveUser = (user) => (dispatch) => {
  if (!user) {
    return dispatch(endSession('notEnrolled'));
  }

  return dispatch(user.isActive ? userReceived(user) : endSession('deactivated'));
};

const loadUser = (userId) =>
  bindToAccount(async (dispatch, getState, { firebase }) => dispatch(receiveUser(await readUser(firebase, userId))));

export const signIn =
  ({ email, password }) =>
  async (dispatch, getState, { firebase }) => {
    dispatch(signInStarted());

    const userId = await firebase.signIn(email, password);

    dispatch(handleAuthUserChange(userId));
    await dispatch(loadUser(userId));
  };

export const replacePassword =
  (newPassword) =>
  async (dispatch, getState, { firebase }) => {
    const { email } = selectUser(getState());

    await changePassword(firebase, { newPassword });
    // A password change revokes the refresh token.
    await dispatch(signIn({ email, password: newPassword }));
  };

/** Asks the server whether the user still belongs to the patient's care team, and deletes the cache if not. */
export const recheckPatientAccess = (patientId) =>
  bindToAccount(async (dispatch, getState, { firebase }) => {
    await firebase.refreshToken();

    const patient = await readPatient(firebase, patientId);

    if (!patient || !getMemberUserIds(patient).includes(selectUserId(getState()))) {
      dispatch(receivePatients(selectPatients(getState()).filter(({ id }) => id !== patientId)));
    }
  });
