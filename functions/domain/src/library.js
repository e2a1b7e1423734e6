import { z } from 'zod';

import { mediaKeySchema, parseMediaKey } from './media.js';
import { idSchema } from './schemas.js';

/** Null, or the key of a file of one of `kinds`. */
export const createFileKeySchema = (kinds) =>
  mediaKeySchema
    .refine((key) => kinds.includes(parseMediaKey(key)?.kind), { params: { reason: 'media.unsupportedType' } })
    .nullable();

export const videoDurationSchema = z.int().min(1).nullable();

/** Accompanies an item's fields. baseUpdatedAt is the updatedAt that the editor started from, or null for a new item. */
export const saveRequestSchema = z.object({ id: idSchema, baseUpdatedAt: z.number().nullable() });

export const isVideoKey = (key) => parseMediaKey(key)?.kind === 'video';
