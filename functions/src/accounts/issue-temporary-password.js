import { issueTemporaryPasswordSchema } from '@bendwell/domain/accounts';
import { SECOND_MS } from '@bendwell/domain/time';

import { writeAuditEvent } from '../audit/write-audit-event.js';
import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';
import { requireDocument } from '../shared/require-document.js';
import { issueCredentials } from './credentials.js';

/** Ends the user's sessions, and returns { temporaryPassword }. It also completes an interrupted account creation. */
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
  // This comes last, so that a denied phone fails to refresh its token and signs out. auth_time is in whole seconds.
  await database.updateDocument(`users/${userId}`, { sessionsRevokedAt: now - (now % SECOND_MS) });

  return credentials;
}
