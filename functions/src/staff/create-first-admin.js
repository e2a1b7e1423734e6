import { addProviderSchema } from '@bendwell/domain/accounts';

import { writeNewUser } from '../accounts/create-account.js';
import { issueCredentials } from '../accounts/credentials.js';
import { parseInput } from '../shared/parse-input.js';
import { readAdmins } from './admins.js';

/**
 * For an operator, and not a callable. Returns { temporaryPassword }, or null when the study has an admin already.
 * Until that admin has chosen a password, repeating the request issues a new temporary one.
 */
export async function createFirstAdmin({ auth, database, now }, input) {
  const account = { ...parseInput(addProviderSchema, input), role: 'provider', isAdmin: true };

  const user = await database.runTransaction(async (transaction) => {
    const [admin, ...otherAdmins] = await readAdmins(transaction);

    if (!admin) {
      return writeNewUser({ auth, now, transaction }, { account, action: 'providerAdded' });
    }

    return otherAdmins.length === 0 && admin.email === account.email && admin.mustChangePassword ? admin : null;
  });

  return user && issueCredentials(auth, user);
}
