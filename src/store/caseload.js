import { isReadOnly } from '@bendwell/domain/patients';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { selectPatients, selectSummariesById } from '@/store/patients-slice';
import { selectUnreadCountsByPatientId } from '@/store/unread-messages';
import { compareByName } from '@/utils/names';

// A patient and their summary arrive on separate listeners.
const EMPTY_SUMMARY = {
  activePlanVersion: null,
  isDiaryMissed: false,
  lastDiaryDate: null,
  latestPain: null,
  unreviewedPainByDate: {},
};

const PRIORITY_PREDICATES = [
  (row) => row.hasHighPain,
  (row) => row.isDiaryMissed,
  (row) => row.unreadCount > 0,
  (row) => row.needsPlan,
  (row) => !isReadOnly(row.patient),
];

export function createCaseloadRow(patient, summary = EMPTY_SUMMARY, unreadCount = 0) {
  const isActive = !isReadOnly(patient);
  const hasHighPain = isActive && Object.keys(summary.unreviewedPainByDate).length > 0;
  const isDiaryMissed = isActive && summary.isDiaryMissed;

  return {
    id: patient.id,
    patient,
    summary,
    unreadCount,
    hasHighPain,
    isDiaryMissed,
    isFlagged: hasHighPain || isDiaryMissed,
    needsPlan: isActive && summary.activePlanVersion === 0,
  };
}

// A change to one patient leaves the other rows the same objects, so their cards do not render again.
const getCaseloadRow = weakMapMemoize(createCaseloadRow);

function compareByPriority(first, second) {
  const decidingPredicate = PRIORITY_PREDICATES.find((predicate) => predicate(first) !== predicate(second));

  if (!decidingPredicate) {
    return compareByName(first.patient, second.patient);
  }

  return decidingPredicate(first) ? -1 : 1;
}

/** A row for each of the provider's patients, most urgent first. */
export const selectCaseload = createSelector(
  [selectPatients, selectSummariesById, selectUnreadCountsByPatientId],
  (patients, summariesById, unreadCountsByPatientId) =>
    patients
      .map((patient) => getCaseloadRow(patient, summariesById[patient.id], unreadCountsByPatientId[patient.id]))
      .sort(compareByPriority),
);
