import { setPatientStatusSchema } from '@bendwell/domain/participants';

import { findChanges } from '../audit/changes.js';
import { getPatientSubject, writeAuditEvent } from '../audit/write-audit-event.js';
import { recalculateFlags } from '../flags/patient-summary.js';
import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { requireDocument } from '../shared/require-document.js';
import { buildCancellation, isConsultationOpen, readConsultations } from './consultations.js';

/** Withdraws, completes or reactivates a patient. Leaving the study clears the flags and cancels open calls. */
export async function setPatientStatus({ callerId, database, now }, input) {
  const { patientId, reason, status } = parseInput(setPatientStatusSchema, input);

  await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const patient = await requireDocument(transaction, `patients/${patientId}`);
    const changes = findChanges(patient, { status });

    if (!changes) {
      return;
    }

    const flags = await recalculateFlags(transaction, { ...patient, status }, now);
    const consultations = await readConsultations(transaction, patientId);

    for (const { id } of consultations.filter(isConsultationOpen)) {
      transaction.updateDocument(`consultations/${id}`, buildCancellation({ callerId, now }));
    }

    transaction.updateDocument(`patients/${patientId}`, { status, statusChangedAt: now });
    transaction.updateDocument(`patientSummaries/${patientId}`, flags);
    writeAuditEvent(transaction, {
      action: 'patientStatusChanged',
      actor,
      subject: getPatientSubject(patient),
      changes,
      reason,
      createdAt: now,
    });
  });
}
