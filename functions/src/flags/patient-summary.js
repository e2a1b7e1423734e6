import { findUnreviewedPain, HIGH_PAIN_THRESHOLD, isDiaryMissed } from '@bendwell/domain/flags';
import { isReadOnly } from '@bendwell/domain/patients';

export const buildEmptySummary = (providerUserIds) => ({
  providerUserIds,
  lastDiaryDate: null,
  latestPain: null,
  unreviewedPainByDate: {},
  reviewedPainByDate: {},
  isDiaryMissed: false,
  activePlanVersion: 0,
  lastMessageAt: null,
  lastMessage: null,
});

export const listUnreviewedEntries = (summary) =>
  Object.entries(summary.unreviewedPainByDate).map(([date, pain]) => ({ date, pain }));

/** Returns the summary's flag fields. `entries` must include every entry that could be unreviewed. */
export const buildFlags = ({ entries, now, patient, summary }) => ({
  unreviewedPainByDate: isReadOnly(patient) ? {} : findUnreviewedPain(entries, summary.reviewedPainByDate),
  isDiaryMissed: isDiaryMissed(patient, summary.lastDiaryDate, now),
});

/** Returns the summary's flag fields for a patient whose status, surgery date or time zone is changing. */
export async function recalculateFlags(transaction, patient, now) {
  const summary = await transaction.readDocument(`patientSummaries/${patient.id}`);
  const entries = await transaction.readDocuments({
    collection: `patients/${patient.id}/diaryEntries`,
    where: [['pain', '>=', HIGH_PAIN_THRESHOLD]],
  });

  return buildFlags({ entries, now, patient, summary });
}
