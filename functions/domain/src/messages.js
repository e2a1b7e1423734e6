import { z } from 'zod';

import { MAX_MESSAGE_DURATION_SEC, mediaKeySchema } from './media.js';
import { createIntegerSchema, createOptionalTextSchema, createTextSchema } from './schemas.js';

export const MAX_BODY_LENGTH = 4000;
const MAX_PREVIEW_LENGTH = 120;

const createDurationSchema = (kind) => createIntegerSchema({ min: 0, max: MAX_MESSAGE_DURATION_SEC[kind] });

const createAttachmentSchema = (kind, durationSchema) =>
  z.object({
    kind: z.literal(kind),
    body: createOptionalTextSchema(MAX_BODY_LENGTH),
    mediaKey: mediaKeySchema,
    durationSec: durationSchema,
  });

// The security rules count UTF-16 code units, where zod's max counts code points.
const isBodyWithinLimit = ({ body }) => !body || body.length <= MAX_BODY_LENGTH;

const absentSchema = z.null().default(null);

/** The fields of a message that its sender chooses. An attachment's body is its caption. */
export const messageContentSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('text'),
      body: createTextSchema(MAX_BODY_LENGTH),
      mediaKey: absentSchema,
      durationSec: absentSchema,
    }),
    createAttachmentSchema('photo', absentSchema),
    createAttachmentSchema('video', createDurationSchema('video')),
    createAttachmentSchema('voice', createDurationSchema('voice')),
  ])
  .refine(isBodyWithinLimit);

// Slicing by code point keeps a surrogate pair whole.
const createPreview = (body) => [...body.replace(/\s+/g, ' ')].slice(0, MAX_PREVIEW_LENGTH).join('');

/** Returns a patient summary's lastMessage field. */
export const summarizeMessage = ({ body, id, kind, senderId, senderName }) => ({
  id,
  senderId,
  senderName,
  kind,
  preview: body === null ? null : createPreview(body),
});
