import { unlinkFamilyMemberSchema } from '@bendwell/domain/participants';

import { findAuthUser } from '../accounts/credentials.js';
import { writeAuditEvent } from '../audit/write-audit-event.js';
import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { createNotFoundRefusal, requireDocument } from '../shared/require-document.js';
import { readConsultations } from './consultations.js';
import { listMembers, writeMembers } from './members.js';

/** Returns the family member's user document, or null when an earlier attempt deleted it. */
const revokeAccess = ({ callerId, database, now }, { patientId, reason, userId }) =>
  database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const patient = await requireDocument(transaction, `patients/${patientId}`);
    const subject = await transaction.readDocument(`users/${userId}`);

    if (subject && (subject.role !== 'family' || subject.patientId !== patientId)) {
      throw createNotFoundRefusal(`User ${userId} is not a family member of patient ${patientId}.`);
    }

    if (subject?.isActive) {
      const consultations = await readConsultations(transaction, patientId);
      const members = listMembers(patient).filter((member) => member.id !== userId);

      writeMembers({ callerId, now, transaction }, { consultations, members, patientId });
      transaction.updateDocument(`users/${userId}`, { isActive: false });
      writeAuditEvent(transaction, { action: 'familyMemberUnlinked', actor, subject, reason, createdAt: now });
    }

    return subject;
  });

/** Ends a family member's access, then deletes the account so that its e-mail address can be linked again. */
export async function unlinkFamilyMember(context, input) {
  const { auth, database } = context;
  const user = await revokeAccess(context, parseInput(unlinkFamilyMemberSchema, input));

  if (!user) {
    return;
  }

  if (await findAuthUser(auth, { uid: user.id })) {
    await auth.deleteUser(user.id);
  }

  await database.deleteDocument(`users/${user.id}`);
}
