import { z } from 'zod';

import { createFileKeySchema, videoDurationSchema } from './library.js';
import { prescriptionSchema } from './plans.js';
import { createLineSchema, createTextSchema, idSchema } from './schemas.js';

const MAX_NAME_LENGTH = 60;
const MAX_INSTRUCTIONS_LENGTH = 1500;
const LIST_MARKER_PATTERN = /^(\d{1,2}[.)]|[-*•])\s+/;

// The app numbers the steps, so a typed number or bullet would show twice.
const normalizeSteps = (instructions) =>
  instructions
    .split('\n')
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ''))
    .filter(Boolean)
    .join('\n');

export const exerciseSchema = z
  .object({
    name: createLineSchema(MAX_NAME_LENGTH),
    instructions: createTextSchema(MAX_INSTRUCTIONS_LENGTH).transform(normalizeSteps),
    defaultPrescription: prescriptionSchema,
    videoKey: createFileKeySchema(['video']),
    posterKey: createFileKeySchema(['photo']),
    durationSec: videoDurationSchema,
  })
  .transform((exercise) => (exercise.videoKey ? exercise : { ...exercise, durationSec: null }));

export const setExerciseArchivedSchema = z.object({ id: idSchema, isArchived: z.boolean() });
