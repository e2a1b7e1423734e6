import { issueTemporaryPasswordSchema } from '@bendwell/domain/accounts';

import { writeAuditEvent } from '../audit/write-audit-event.js';
import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';
import { requireDocument } from '../shared/require-document.js';
import { issueCredentials } from './credentials.js';

/** Returns { temporaryPassword }. It also completes an account whose creation was interrupted. */
export async function issueTemporaryPassword({ auth, callerId, database, now }, input) {
  const { userId } = parseInput(issueTemporaryPasswordSchema, input);

  const user = await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const subject = await requireDocument(transaction, `users/${userId}`);

    // It would end the session that is about to show the password.
    if (userId === callerId) {
      throw createRefusal('failed-precondition', 'userId must not be the caller.', 'admin.ownPassword');
    }

    transaction.updateDocument(`users/${userId}`, { mustChangePassword: true });
    writeAuditEvent(transaction, { action: 'temporaryPasswordIssued', actor, subject, createdAt: now });

    return subject;
  });
  const credentials = await issueCredentials(auth, user);

  await auth.revokeRefreshTokens(userId);

  return credentials;
}
