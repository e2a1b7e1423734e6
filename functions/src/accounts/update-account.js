import { findChanges } from '../audit/changes.js';
import { writeAuditEvent } from '../audit/write-audit-event.js';
import { readMemberPatients, replaceMember } from '../participants/members.js';
import { requireAdmin } from '../shared/authorization.js';
import { requireUserWithRole } from '../shared/require-document.js';
import { requireAvailableEmail, saveAuthUser } from './credentials.js';

/** Corrects the details of a provider or family member, and their copy on each of that user's patients. */
export async function updateAccount({ auth, callerId, database, now }, { action, reason, role, userId, ...details }) {
  await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const storedUser = await requireUserWithRole(transaction, userId, role);
    const user = { ...storedUser, ...details };
    const changes = findChanges(storedUser, details);

    if (!changes) {
      return;
    }

    await requireAvailableEmail({ auth, transaction }, user);

    for (const patient of await readMemberPatients(transaction, user)) {
      transaction.updateDocument(`patients/${patient.id}`, replaceMember(patient, user));
    }

    transaction.updateDocument(`users/${userId}`, details);
    writeAuditEvent(transaction, { action, actor, subject: user, changes, reason, createdAt: now });
  });

  await saveAuthUser(auth, { email: details.email, id: userId });
}
