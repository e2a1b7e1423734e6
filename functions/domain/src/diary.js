import { z } from 'zod';

import { createIntegerSchema, parseTypedInteger } from './schemas.js';
import { countDaysBetween, HOUR_MS } from './time.js';

export const PAIN_RANGE = { min: 0, max: 10 };
export const WALK_MINUTES_RANGE = { min: 0, max: 600 };
export const STEPS_RANGE = { min: 0, max: 100_000 };
export const FUNCTION_SCORE_RANGE = { min: 0, max: 4 };
export const FUNCTION_QUESTIONS = ['walking', 'chair', 'step', 'bed', 'dressing'];
export const MAX_FUNCTION_TOTAL = FUNCTION_QUESTIONS.length * FUNCTION_SCORE_RANGE.max;
const EDIT_WINDOW_MS = 48 * HOUR_MS;

export const diaryAnswersSchema = z.object({
  pain: createIntegerSchema(PAIN_RANGE),
  walkMinutes: z.preprocess(parseTypedInteger, createIntegerSchema(WALK_MINUTES_RANGE)),
  steps: z.preprocess(parseTypedInteger, createIntegerSchema(STEPS_RANGE).nullable()),
  functionScores: z.array(createIntegerSchema(FUNCTION_SCORE_RANGE)).length(FUNCTION_QUESTIONS.length),
});

export const sumFunctionScores = (functionScores) => functionScores.reduce((total, score) => total + score, 0);

export const getEditDeadline = (entry) => entry.createdAt + EDIT_WINDOW_MS;

export const isEntryEditable = (entry, now) => now < getEditDeadline(entry);

/** A new entry is for today or yesterday. */
export const canCreateEntry = (date, today) => [0, 1].includes(countDaysBetween(date, today));
