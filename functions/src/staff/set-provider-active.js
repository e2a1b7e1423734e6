import { setProviderActiveSchema } from '@bendwell/domain/accounts';

import { findChanges } from '../audit/changes.js';
import { getPatientSubject, writeAuditEvent } from '../audit/write-audit-event.js';
import { readConsultations } from '../participants/consultations.js';
import { listMembers, readMemberPatients, writeMembers } from '../participants/members.js';
import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';
import { requireUserWithRole } from '../shared/require-document.js';
import { requireOtherAdmin } from './admins.js';

function requireOtherProviders(patients, userId) {
  const names = patients
    .filter((patient) => patient.providerUserIds.length === 1)
    .map((patient) => patient.displayName);

  if (names.length > 0) {
    const message = `User ${userId} is the last provider of ${names.length} patients.`;

    throw createRefusal('failed-precondition', message, 'admin.lastProvider', { patientNames: names.join(', ') });
  }
}

async function unassignProvider({ actor, now, transaction }, { reason, userId }) {
  const patients = await readMemberPatients(transaction, { id: userId, role: 'provider' });

  requireOtherProviders(patients, userId);

  const consultationLists = await Promise.all(patients.map((patient) => readConsultations(transaction, patient.id)));

  patients.forEach((patient, index) => {
    const members = listMembers(patient).filter((member) => member.id !== userId);
    const changes = findChanges(patient, { providerUserIds: patient.providerUserIds.filter((id) => id !== userId) });
    const consultations = consultationLists[index];
    const subject = getPatientSubject(patient);

    writeMembers({ callerId: actor.id, now, transaction }, { consultations, members, patientId: patient.id });
    writeAuditEvent(transaction, { action: 'providersAssigned', actor, subject, changes, reason, createdAt: now });
  });
}

/** Deactivation also revokes admin and every assignment. Reactivation restores neither. */
export async function setProviderActive({ callerId, database, now }, input) {
  const { isActive, reason, userId } = parseInput(setProviderActiveSchema, input);
  const action = isActive ? 'providerReactivated' : 'providerDeactivated';
  const fields = { isActive, isAdmin: false };

  await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const subject = await requireUserWithRole(transaction, userId, 'provider');

    if (subject.isActive === isActive) {
      return;
    }

    if (!isActive) {
      await requireOtherAdmin(transaction, userId);
      await unassignProvider({ actor, now, transaction }, { reason, userId });
    }

    const changes = findChanges(subject, fields);

    transaction.updateDocument(`users/${userId}`, fields);
    writeAuditEvent(transaction, { action, actor, subject, changes, reason, createdAt: now });
  });
}
