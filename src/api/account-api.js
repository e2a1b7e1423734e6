const getUserPath = (userId) => `users/${userId}`;

export const STUDY_SETTINGS_QUERY = { document: 'settings/study' };

export const createUserQuery = (userId) => ({ document: getUserPath(userId) });

export const readUser = (firebase, userId) => firebase.readDocument(getUserPath(userId));

export const changePassword = (firebase, input) => firebase.callFunction('changePassword', input);

/** Succeeds for an unknown address too, so that the screen does not reveal who takes part in the study. */
export async function sendPasswordReset(firebase, email) {
  try {
    await firebase.sendPasswordReset(email);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}
