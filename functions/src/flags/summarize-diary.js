import { buildFlags, listUnreviewedEntries } from './patient-summary.js';

/**
 * Updates the summary after a write to one date's entry, in four reads however long the diary is.
 * The entry is read again, because the event's copy is stale when events arrive out of order.
 */
export const summarizeDiary = ({ database, now }, { params: { date, patientId } }) =>
  database.runTransaction(async (transaction) => {
    const collection = `patients/${patientId}/diaryEntries`;
    const [patient, summary, changedEntry, [latestEntry]] = await Promise.all([
      transaction.readDocument(`patients/${patientId}`),
      transaction.readDocument(`patientSummaries/${patientId}`),
      transaction.readDocument(`${collection}/${date}`),
      transaction.readDocuments({ collection, orderBy: [['date', 'desc']], limit: 1 }),
    ]);

    // An operator who erases a patient's data also raises this event.
    if (!patient || !summary) {
      return;
    }

    const latestValues = { lastDiaryDate: latestEntry?.date ?? null, latestPain: latestEntry?.pain ?? null };
    const otherEntries = listUnreviewedEntries(summary).filter((entry) => entry.date !== date);
    const entries = changedEntry ? [...otherEntries, changedEntry] : otherEntries;
    const flags = buildFlags({ entries, now, patient, summary: { ...summary, ...latestValues } });

    transaction.updateDocument(`patientSummaries/${patientId}`, { ...latestValues, ...flags });
  });
