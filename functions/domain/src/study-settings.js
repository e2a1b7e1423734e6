import { z } from 'zod';

import { createTextSchema } from './schemas.js';
import { getTimeZoneNames } from './time.js';

const MAX_TEXT_LENGTH = 100;
const MAX_PHONE_LENGTH = 30;
// 3 to 15 digits, with the separators that people type.
const PHONE_PATTERN = /^\+?(?:[ ().-]*\d){3,15}$/;

export const timeZoneSchema = z
  .string()
  .refine((name) => getTimeZoneNames().includes(name), { params: { reason: 'admin.invalidTimeZone' } });

const phoneSchema = createTextSchema(MAX_PHONE_LENGTH).refine((text) => PHONE_PATTERN.test(text), {
  params: { reason: 'admin.invalidPhone' },
});

export const studySettingsSchema = z.object({
  name: createTextSchema(MAX_TEXT_LENGTH),
  defaultTimeZone: timeZoneSchema,
  careTeamPhone: phoneSchema,
  emergencyPhone: phoneSchema,
  replyHours: createTextSchema(MAX_TEXT_LENGTH),
});
