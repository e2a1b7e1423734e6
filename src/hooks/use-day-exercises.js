import { getItemsForDay } from '@bendwell/domain/exercise-logs';
import { useSelector } from 'react-redux';

import { selectExerciseLog } from '@/store/exercise-logs-slice';
import { selectPlans } from '@/store/plans-slice';
import { getEndOfDate } from '@/utils/local-dates';

/** Returns the log of `date`, and the plan items that its diary entry lists. */
export function useDayExercises(patientId, date) {
  const plans = useSelector((state) => selectPlans(state, patientId));
  const log = useSelector((state) => selectExerciseLog(state, patientId, date));

  return { items: getItemsForDay({ plans, log, dayEndAt: getEndOfDate(date, log.utcOffsetMinutes) }), log };
}
