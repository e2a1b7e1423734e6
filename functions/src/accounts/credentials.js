import { randomInt } from 'node:crypto';

import { createRefusal } from '../shared/refusals.js';

// No characters that look alike, and no vowels, so that a password spells nothing.
const PASSWORD_ALPHABET = 'bcdfghjkmnpqrstvwxz23456789';
const PASSWORD_TEMPLATE = 'xxxx-xxxx-xxxx';

const generateTemporaryPassword = () =>
  PASSWORD_TEMPLATE.replace(/x/g, () => PASSWORD_ALPHABET[randomInt(PASSWORD_ALPHABET.length)]);

const createEmailRefusal = () =>
  createRefusal('already-exists', 'email belongs to another account.', 'admin.emailInUse');

/** `identifier` is { uid } or { email }. Returns null when Firebase Auth has no such account. */
export async function findAuthUser(auth, identifier) {
  const { users } = await auth.getUsers([identifier]);

  return users[0] ?? null;
}

export async function requireAvailableEmail({ auth, transaction }, { email, id }) {
  const users = await transaction.readDocuments({ collection: 'users', where: [['email', '==', email]] });
  const authUser = await findAuthUser(auth, { email });

  if (users.some((user) => user.id !== id) || (authUser && authUser.uid !== id)) {
    throw createEmailRefusal();
  }
}

/** Creates or updates the Auth account of a user document. It matches by uid, and never adopts an account by e-mail. */
export async function saveAuthUser(auth, { email, id: uid }, properties = {}) {
  try {
    if (await findAuthUser(auth, { uid })) {
      await auth.updateUser(uid, { ...properties, email });
    } else {
      await auth.createUser({ ...properties, email, uid });
    }
  } catch (error) {
    throw error.code === 'auth/email-already-exists' ? createEmailRefusal() : error;
  }
}

/** Gives a user document a working sign-in, whichever earlier step was interrupted. Returns { temporaryPassword }. */
export async function issueCredentials(auth, user) {
  const temporaryPassword = generateTemporaryPassword();

  await saveAuthUser(auth, user, { password: temporaryPassword });
  // The rules refuse a token with no role, so this step comes last.
  await auth.setCustomUserClaims(user.id, { role: user.role });

  return { temporaryPassword };
}
