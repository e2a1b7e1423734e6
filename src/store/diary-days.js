import {
  calculateAdherencePercent,
  countDoneItems,
  EMPTY_EXERCISE_LOG,
  getItemsForDay,
} from '@bendwell/domain/exercise-logs';
import { createSelector } from '@reduxjs/toolkit';

import { selectDiaryEntriesByDate } from '@/store/diary-slice';
import { selectExerciseLogsByDate } from '@/store/exercise-logs-slice';
import { selectPlans } from '@/store/plans-slice';
import { getEndOfDate } from '@/utils/local-dates';

function summarizeDay({ date, entry = null, log = EMPTY_EXERCISE_LOG, plans }) {
  const items = getItemsForDay({ plans, log, dayEndAt: getEndOfDate(date, (entry ?? log).utcOffsetMinutes) });

  return {
    date,
    entry,
    adherencePercent: calculateAdherencePercent(log, items),
    doneCount: countDoneItems(log, items),
    itemCount: items.length,
  };
}

/** Each day of a patient that has a diary entry or an exercise log, newest first. */
export const selectDiaryDays = createSelector(
  [selectDiaryEntriesByDate, selectExerciseLogsByDate, selectPlans],
  (entriesByDate, logsByDate, plans) =>
    Object.keys({ ...entriesByDate, ...logsByDate })
      .sort()
      .reverse()
      .map((date) => summarizeDay({ date, entry: entriesByDate[date], log: logsByDate[date], plans })),
);
