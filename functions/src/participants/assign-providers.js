import { assignProvidersSchema } from '@bendwell/domain/participants';

import { findChanges } from '../audit/changes.js';
import { getPatientSubject, writeAuditEvent } from '../audit/write-audit-event.js';
import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { requireDocument } from '../shared/require-document.js';
import { readConsultations } from './consultations.js';
import { listMembers, readActiveProviders, writeMembers } from './members.js';

/** Replaces the patient's providers. */
export async function assignProviders({ callerId, database, now }, input) {
  const { patientId, providerUserIds, reason } = parseInput(assignProvidersSchema, input);

  await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const patient = await requireDocument(transaction, `patients/${patientId}`);
    const changes = findChanges(patient, { providerUserIds });

    if (!changes) {
      return;
    }

    const providers = await readActiveProviders(transaction, providerUserIds);
    const consultations = await readConsultations(transaction, patientId);
    const members = [...listMembers(patient).filter((member) => member.role !== 'provider'), ...providers];

    writeMembers({ callerId, now, transaction }, { consultations, members, patientId });
    writeAuditEvent(transaction, {
      action: 'providersAssigned',
      actor,
      subject: getPatientSubject(patient),
      changes,
      reason,
      createdAt: now,
    });
  });
}
