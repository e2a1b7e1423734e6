import { z } from 'zod';

import { accountDetailsSchema, reasonSchema } from './accounts.js';
import { KNEES } from './patients.js';
import { createTextSchema, dateSchema, idSchema } from './schemas.js';
import { timeZoneSchema } from './study-settings.js';

const PATIENT_STATUSES = ['active', 'withdrawn', 'completed'];
const MAX_STUDY_ID_LENGTH = 32;
const MAX_PROVIDER_COUNT = 10;
const STUDY_ID_PATTERN = /^[A-Z0-9][A-Z0-9_-]*$/;

const studyIdSchema = createTextSchema(MAX_STUDY_ID_LENGTH)
  .toUpperCase()
  .refine((studyId) => STUDY_ID_PATTERN.test(studyId), { params: { reason: 'admin.invalidStudyId' } });

const providerUserIdsSchema = z
  .array(idSchema)
  .max(MAX_PROVIDER_COUNT)
  .refine((userIds) => userIds.length > 0, { params: { reason: 'admin.providerRequired' } })
  .transform((userIds) => [...new Set(userIds)]);

const patientDetailsSchema = accountDetailsSchema.extend({
  studyId: studyIdSchema,
  surgeryDate: dateSchema,
  knee: z.enum(KNEES),
  timeZone: timeZoneSchema,
});

/** The app generates patientId and userId once for each form, so that a retry creates nothing twice. */
export const enrolPatientSchema = patientDetailsSchema.extend({
  patientId: idSchema,
  userId: idSchema,
  providerUserIds: providerUserIdsSchema,
});

const patientChangeSchema = z.object({ patientId: idSchema, reason: reasonSchema });

export const updatePatientSchema = patientDetailsSchema.extend(patientChangeSchema.shape);

export const assignProvidersSchema = patientChangeSchema.extend({ providerUserIds: providerUserIdsSchema });

export const setPatientStatusSchema = patientChangeSchema.extend({ status: z.enum(PATIENT_STATUSES) });

export const linkFamilyMemberSchema = accountDetailsSchema.extend({ patientId: idSchema, userId: idSchema });

export const updateFamilyMemberSchema = accountDetailsSchema.extend({ userId: idSchema, reason: reasonSchema });

export const unlinkFamilyMemberSchema = patientChangeSchema.extend({ userId: idSchema });
