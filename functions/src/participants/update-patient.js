import { updatePatientSchema } from '@bendwell/domain/participants';

import { requireAvailableEmail, saveAuthUser } from '../accounts/credentials.js';
import { findChanges } from '../audit/changes.js';
import { writeAuditEvent } from '../audit/write-audit-event.js';
import { recalculateFlags } from '../flags/patient-summary.js';
import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { requireDocument } from '../shared/require-document.js';
import { replaceMember } from './members.js';
import { requireAvailableStudyId } from './study-ids.js';

/** Corrects a patient's details. */
export async function updatePatient({ auth, callerId, database, now }, input) {
  const { email, patientId, reason, ...details } = parseInput(updatePatientSchema, input);
  const { displayName, studyId } = details;

  const updatedUser = await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const patient = await requireDocument(transaction, `patients/${patientId}`);
    const storedUser = await transaction.readDocument(`users/${patient.userId}`);
    const user = { ...storedUser, displayName, email };
    const changes = findChanges({ ...patient, email: storedUser.email }, { ...details, email });

    if (!changes) {
      return user;
    }

    await requireAvailableEmail({ auth, transaction }, user);
    await requireAvailableStudyId(transaction, studyId, patientId);

    const flags = await recalculateFlags(transaction, { ...patient, ...details }, now);

    if (studyId !== patient.studyId) {
      transaction.deleteDocument(`studyIds/${patient.studyId}`);
      transaction.writeDocument(`studyIds/${studyId}`, { patientId });
    }

    transaction.writeDocument(`users/${user.id}`, user);
    transaction.updateDocument(`patients/${patientId}`, { ...details, ...replaceMember(patient, user) });
    transaction.updateDocument(`patientSummaries/${patientId}`, flags);
    writeAuditEvent(transaction, { action: 'patientUpdated', actor, subject: user, changes, reason, createdAt: now });

    return user;
  });

  await saveAuthUser(auth, updatedUser);
}
