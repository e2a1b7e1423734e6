import { countDoneItems } from '@bendwell/domain/exercise-logs';
import { findPlanActiveAt } from '@bendwell/domain/plans';
import { useSelector } from 'react-redux';

import { findNextItem } from '@/exercises/rounds';
import { selectExerciseLog } from '@/store/exercise-logs-slice';
import { selectCheckpoint } from '@/store/guided-session-slice';
import { selectHasLoadedPlans, selectPlans } from '@/store/plans-slice';
import { getEndOfDate } from '@/utils/local-dates';

/** Returns the items prescribed for `date`, with the progress through them. nextItem is null once all are done. */
export function useDayPlan(patientId, date) {
  const hasLoaded = useSelector((state) => selectHasLoadedPlans(state, patientId));
  const plans = useSelector((state) => selectPlans(state, patientId));
  const log = useSelector((state) => selectExerciseLog(state, patientId, date));
  const checkpoint = useSelector((state) => selectCheckpoint(state, date));
  const items = findPlanActiveAt(plans, getEndOfDate(date))?.items ?? [];

  return {
    checkpoint,
    doneCount: countDoneItems(log, items),
    hasLoaded,
    items,
    log,
    nextItem: findNextItem(log, items, checkpoint),
  };
}
