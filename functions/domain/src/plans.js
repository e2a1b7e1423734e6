import { z } from 'zod';

import { createIntegerSchema, createOptionalTextSchema, idSchema } from './schemas.js';

export const PRESCRIPTION_RANGES = {
  sets: { min: 1, max: 10 },
  reps: { min: 1, max: 50 },
  holdSec: { min: 0, max: 120 },
  timesPerDay: { min: 1, max: 5 },
};
export const FLEXION_GOAL_RANGE = { min: 30, max: 150 };
const MAX_PLAN_ITEM_COUNT = 20;
const MAX_NOTE_LENGTH = 300;

export const prescriptionSchema = z.object({
  sets: createIntegerSchema(PRESCRIPTION_RANGES.sets),
  reps: createIntegerSchema(PRESCRIPTION_RANGES.reps),
  holdSec: createIntegerSchema(PRESCRIPTION_RANGES.holdSec),
  timesPerDay: createIntegerSchema(PRESCRIPTION_RANGES.timesPerDay),
});

const hasDistinctExercises = (items) => new Set(items.map((item) => item.exerciseId)).size === items.length;

export const planContentSchema = z.object({
  flexionGoalDeg: createIntegerSchema(FLEXION_GOAL_RANGE).nullable(),
  items: z
    .array(prescriptionSchema.extend({ exerciseId: idSchema, note: createOptionalTextSchema(MAX_NOTE_LENGTH) }))
    .max(MAX_PLAN_ITEM_COUNT)
    .refine((items) => items.length > 0, { params: { reason: 'plan.empty' } })
    .refine(hasDistinctExercises, { params: { reason: 'plan.duplicateExercise' } }),
});

/** baseVersion is the version that the editor started from, or 0 for a patient with no plan. */
export const savePlanSchema = planContentSchema.extend({
  planId: idSchema,
  patientId: idSchema,
  baseVersion: z.int().min(0),
});

export const compareNewestVersionFirst = (first, second) => second.version - first.version;

/** Returns the newest version created by `instant`, or null. */
export function findPlanActiveAt(plans, instant) {
  const earlierPlans = plans.filter((plan) => plan.createdAt <= instant);

  return earlierPlans.sort(compareNewestVersionFirst)[0] ?? null;
}

export const getDailySetCount = (item) => item.sets * item.timesPerDay;
