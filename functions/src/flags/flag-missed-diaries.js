import { isDiaryMissed } from '@bendwell/domain/flags';

// Reads both documents again, because an entry or a withdrawal may have arrived since the scan.
const updateMissedFlag = (database, patientId, now) =>
  database.runTransaction(async (transaction) => {
    const patient = await transaction.readDocument(`patients/${patientId}`);
    const summary = await transaction.readDocument(`patientSummaries/${patientId}`);

    transaction.updateDocument(`patientSummaries/${patientId}`, {
      isDiaryMissed: isDiaryMissed(patient, summary.lastDiaryDate, now),
    });
  });

/** Runs hourly, because each patient's day ends in their own time zone. */
export async function flagMissedDiaries({ database, now }) {
  const patients = await database.readDocuments({ collection: 'patients', where: [['status', '==', 'active']] });

  await Promise.all(
    patients.map(async (patient) => {
      const summary = await database.readDocument(`patientSummaries/${patient.id}`);

      if (summary.isDiaryMissed !== isDiaryMissed(patient, summary.lastDiaryDate, now)) {
        await updateMissedFlag(database, patient.id, now);
      }
    }),
  );
}
