import { getItemsForDay, isItemDone, MAX_SETS_DONE } from '@bendwell/domain/exercise-logs';
import { findPlanActiveAt, getDailySetCount } from '@bendwell/domain/plans';
import { DAY_MS, MINUTE_MS } from '@bendwell/domain/time';

import { createDateDayColumn, getField } from '../columns.js';

const SET_COUNT_RANGE = { min: 0, max: MAX_SETS_DONE };

function listLogItems(log, plans) {
  const dayEndAt = Date.parse(log.date) - log.utcOffsetMinutes * MINUTE_MS + DAY_MS - 1;
  const planVersion = findPlanActiveAt(plans, dayEndAt)?.version;

  return getItemsForDay({ plans, log, dayEndAt }).map((item) => ({
    date: log.date,
    planVersion,
    exerciseId: item.exerciseId,
    isDone: isItemDone(log, item),
    setsDone: log.setsDoneByItemId[item.id],
    setsPrescribed: getDailySetCount(item),
  }));
}

export const EXERCISE_LOGS_TABLE = {
  name: 'exercise_logs',
  listRecords: ({ exerciseLogs, plans }) => exerciseLogs.flatMap((log) => listLogItems(log, plans)),
  columns: [
    createDateDayColumn('log_day', 'Day that the log describes', getField('date')),
    {
      name: 'log_plan_version',
      label: 'Plan version at the end of the day',
      range: { min: 1 },
      getValue: getField('planVersion'),
    },
    { name: 'log_exercise_id', label: 'Exercise', note: 'Matches plan_exercise_id.', getValue: getField('exerciseId') },
    { name: 'log_done', label: 'Marked as done', isYesNo: true, getValue: getField('isDone') },
    {
      name: 'log_sets_done',
      label: 'Sets recorded for the day',
      note: 'Blank when the patient recorded none.',
      range: SET_COUNT_RANGE,
      getValue: getField('setsDone'),
    },
    {
      name: 'log_sets_prescribed',
      label: 'Sets prescribed for the day',
      range: SET_COUNT_RANGE,
      getValue: getField('setsPrescribed'),
    },
  ],
};
