import { countDoneItems, isItemDone } from '@bendwell/domain/exercise-logs';
import { findPlanActiveAt } from '@bendwell/domain/plans';
import { useSelector } from 'react-redux';

import { selectExerciseLog } from '@/store/exercise-logs-slice';
import { selectHasLoadedPlans, selectPlans } from '@/store/plans-slice';
import { getEndOfDate } from '@/utils/local-dates';

/** Returns the items prescribed for `date`, with the progress through them. nextItem is null once all are done. */
export function useDayPlan(patientId, date) {
  const hasLoaded = useSelector((state) => selectHasLoadedPlans(state, patientId));
  const plans = useSelector((state) => selectPlans(state, patientId));
  const log = useSelector((state) => selectExerciseLog(state, patientId, date));
  const items = findPlanActiveAt(plans, getEndOfDate(date))?.items ?? [];

  return {
    doneCount: countDoneItems(log, items),
    hasLoaded,
    items,
    log,
    nextItem: items.find((item) => !isItemDone(log, item)) ?? null,
  };
}
