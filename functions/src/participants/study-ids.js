import { createRefusal } from '../shared/refusals.js';

// studyIds/{studyId} is a unique index: a transaction that has read it excludes every other writer.
export async function requireAvailableStudyId(transaction, studyId, patientId) {
  const reservation = await transaction.readDocument(`studyIds/${studyId}`);

  if (reservation && reservation.patientId !== patientId) {
    throw createRefusal('already-exists', `studyId ${studyId} is in use.`, 'admin.studyIdInUse', { studyId });
  }
}
