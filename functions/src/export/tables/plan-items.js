import { FLEXION_GOAL_RANGE, PRESCRIPTION_RANGES } from '@bendwell/domain/plans';

import { createInstantDayColumn } from '../columns.js';

const createPrescriptionColumn = (name, label, fieldName) => ({
  name,
  label,
  range: PRESCRIPTION_RANGES[fieldName],
  getValue: ({ item }) => item[fieldName],
});

export const PLAN_ITEMS_TABLE = {
  name: 'plan_items',
  listRecords: ({ plans }) => plans.flatMap((plan) => plan.items.map((item) => ({ item, plan }))),
  columns: [
    createInstantDayColumn('plan_day', 'Day on which the version was saved', ({ plan }) => plan.createdAt),
    { name: 'plan_version', label: 'Plan version', range: { min: 1 }, getValue: ({ plan }) => plan.version },
    {
      name: 'plan_flexion_goal_deg',
      label: 'Flexion goal in degrees',
      range: FLEXION_GOAL_RANGE,
      getValue: ({ plan }) => plan.flexionGoalDeg,
    },
    { name: 'plan_exercise_id', label: 'Exercise', getValue: ({ item }) => item.exerciseId },
    { name: 'plan_exercise_name', label: 'Name in the exercise library', getValue: ({ item }) => item.name },
    createPrescriptionColumn('plan_sets', 'Sets each time', 'sets'),
    createPrescriptionColumn('plan_reps', 'Repetitions in a set', 'reps'),
    createPrescriptionColumn('plan_hold_sec', 'Hold in seconds', 'holdSec'),
    createPrescriptionColumn('plan_times_per_day', 'Times a day', 'timesPerDay'),
  ],
};
