import {
  FUNCTION_QUESTIONS,
  MAX_FUNCTION_TOTAL,
  PAIN_RANGE,
  STEPS_RANGE,
  WALK_MINUTES_RANGE,
} from '@bendwell/domain/diary';

import { createDateDayColumn, createInstantDayColumn, getField } from '../columns.js';

const FUNCTION_LABELS = {
  walking: 'Walking from room to room',
  chair: 'Getting to your feet from a chair',
  step: 'Stepping up onto a step and back down',
  bed: 'Lifting your legs into and out of bed',
  dressing: 'Dressing from the waist down',
};
const FUNCTION_CHOICES = { 0: 'Not able yet', 1: 'With help', 2: 'Hard work', 3: 'A little effort', 4: 'Comfortably' };

const createFunctionColumn = (question, index) => ({
  name: `function_${question}`,
  label: FUNCTION_LABELS[question],
  choices: FUNCTION_CHOICES,
  getValue: (entry) => entry.functionScores[index],
});

export const DIARY_ENTRIES_TABLE = {
  name: 'diary_entries',
  listRecords: getField('diaryEntries'),
  columns: [
    createDateDayColumn('diary_day', 'Day that the entry describes', getField('date')),
    createInstantDayColumn('diary_saved_day', 'Day of the first save', getField('createdAt')),
    { name: 'pain', label: 'Pain', note: 'Higher is worse.', range: PAIN_RANGE, getValue: getField('pain') },
    { name: 'walk_minutes', label: 'Minutes walked', range: WALK_MINUTES_RANGE, getValue: getField('walkMinutes') },
    { name: 'steps', label: 'Steps', note: 'Optional.', range: STEPS_RANGE, getValue: getField('steps') },
    ...FUNCTION_QUESTIONS.map(createFunctionColumn),
    {
      name: 'function_total',
      label: 'Sum of the function scores',
      note: 'Higher is better. The questions are not a validated instrument.',
      range: { min: 0, max: MAX_FUNCTION_TOTAL },
      getValue: getField('functionTotal'),
    },
    {
      name: 'diary_edited',
      label: 'Saved more than once',
      isYesNo: true,
      getValue: (entry) => entry.updatedAt > entry.createdAt,
    },
  ],
};
