import { changePasswordSchema } from '@bendwell/domain/accounts';

import { requireActiveUser } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';

/** Replaces a temporary password. Firebase then ends the user's sessions, so the app signs in again. */
export async function changePassword({ auth, callerId, database, signedInAt }, input) {
  const { newPassword } = parseInput(changePasswordSchema, input);
  const caller = await requireActiveUser(database, callerId);
  const { tokensValidAfterTime } = await auth.getUser(callerId);

  // Only a session opened with the temporary password may replace it, not an older one on a lost phone.
  if (!caller.mustChangePassword || signedInAt < Date.parse(tokensValidAfterTime)) {
    const message = `User ${callerId} did not sign in with a current temporary password.`;

    throw createRefusal('failed-precondition', message, 'auth.signInAgain');
  }

  await auth.updateUser(callerId, { password: newPassword });
  await database.updateDocument(`users/${callerId}`, { mustChangePassword: false });
}
