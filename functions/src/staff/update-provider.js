import { updateProviderSchema } from '@bendwell/domain/accounts';

import { requireAvailableEmail, saveAuthUser } from '../accounts/credentials.js';
import { findChanges } from '../audit/changes.js';
import { writeAuditEvent } from '../audit/write-audit-event.js';
import { replaceMember } from '../participants/members.js';
import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { readAssignedPatients, readProvider } from './providers.js';

/** Corrects a provider's details, and their copy on each assigned patient. */
export async function updateProvider({ auth, callerId, database, now }, input) {
  const { reason, userId, ...details } = parseInput(updateProviderSchema, input);

  await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const storedUser = await readProvider(transaction, userId);
    const user = { ...storedUser, ...details };
    const changes = findChanges(storedUser, details);

    if (!changes) {
      return;
    }

    await requireAvailableEmail({ auth, transaction }, user);

    for (const patient of await readAssignedPatients(transaction, userId)) {
      transaction.updateDocument(`patients/${patient.id}`, replaceMember(patient, user));
    }

    transaction.updateDocument(`users/${userId}`, details);
    writeAuditEvent(transaction, { action: 'providerUpdated', actor, subject: user, changes, reason, createdAt: now });
  });

  await saveAuthUser(auth, { email: details.email, id: userId });
}
