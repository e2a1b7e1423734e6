import { findUnreviewedPain, markPainReviewedSchema } from '@bendwell/domain/flags';

import { requireAssignedProvider } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { listUnreviewedEntries } from './patient-summary.js';

/** Clears the flagged values that the provider saw. A value that has arrived or risen since then stays flagged. */
export async function markPainReviewed({ callerId, database }, input) {
  const { painByDate, patientId } = parseInput(markPainReviewedSchema, input);

  await database.runTransaction(async (transaction) => {
    await requireAssignedProvider(transaction, callerId, patientId);

    const summary = await transaction.readDocument(`patientSummaries/${patientId}`);
    const flaggedEntries = listUnreviewedEntries(summary);
    const reviewedEntries = flaggedEntries.filter(({ date, pain }) => painByDate[date] >= pain);
    const reviewedPainByDate = {
      ...summary.reviewedPainByDate,
      ...Object.fromEntries(reviewedEntries.map(({ date, pain }) => [date, pain])),
    };

    transaction.updateDocument(`patientSummaries/${patientId}`, {
      reviewedPainByDate,
      unreviewedPainByDate: findUnreviewedPain(flaggedEntries, reviewedPainByDate),
    });
  });
}
