import { z } from 'zod';

import { createLineSchema, createTextSchema, idSchema } from './schemas.js';

export const PASSWORD_LENGTH_RANGE = { min: 8, max: 128 };
const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 80;
const MAX_REASON_LENGTH = 300;

export const emailSchema = z.string().trim().toLowerCase().min(1).max(MAX_EMAIL_LENGTH).pipe(z.email());

/** Why an admin made a change. It is stored in the audit trail. */
export const reasonSchema = createTextSchema(MAX_REASON_LENGTH);

export const changePasswordSchema = z.object({
  newPassword: z.string().min(PASSWORD_LENGTH_RANGE.min).max(PASSWORD_LENGTH_RANGE.max),
});

export const accountDetailsSchema = z.object({ displayName: createLineSchema(MAX_NAME_LENGTH), email: emailSchema });

const providerDetailsSchema = accountDetailsSchema.extend({ jobTitle: createLineSchema(MAX_NAME_LENGTH) });

/** The app generates userId once for each form, so that a retry creates nothing twice. */
export const addProviderSchema = providerDetailsSchema.extend({ userId: idSchema });

export const updateProviderSchema = providerDetailsSchema.extend({ userId: idSchema, reason: reasonSchema });

export const setAdminSchema = z.object({ userId: idSchema, isAdmin: z.boolean(), reason: reasonSchema });

export const setProviderActiveSchema = z.object({ userId: idSchema, isActive: z.boolean(), reason: reasonSchema });

export const issueTemporaryPasswordSchema = z.object({ userId: idSchema });
