import { setAdminSchema } from '@bendwell/domain/accounts';

import { findChanges } from '../audit/changes.js';
import { writeAuditEvent } from '../audit/write-audit-event.js';
import { readActiveProviders } from '../participants/members.js';
import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { requireOtherAdmin } from './admins.js';

export async function setAdmin({ callerId, database, now }, input) {
  const { isAdmin, reason, userId } = parseInput(setAdminSchema, input);
  const action = isAdmin ? 'adminGranted' : 'adminRevoked';

  await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const [subject] = await readActiveProviders(transaction, [userId]);
    const changes = findChanges(subject, { isAdmin });

    if (!changes) {
      return;
    }

    await requireOtherAdmin(transaction, userId);

    transaction.updateDocument(`users/${userId}`, { isAdmin });
    writeAuditEvent(transaction, { action, actor, subject, changes, reason, createdAt: now });
  });
}
