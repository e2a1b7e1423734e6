import { z } from 'zod';

import { createFileKeySchema, isVideoKey, videoDurationSchema } from './library.js';
import { createLineSchema, createOptionalTextSchema, idSchema } from './schemas.js';

const MAX_TITLE_LENGTH = 100;
const MAX_TOPIC_LENGTH = 30;
const MAX_BODY_LENGTH = 8000;

export const RESOURCE_KINDS = ['education', 'studyResource'];
export const AUDIENCES = ['patients', 'family', 'both'];
export const AUDIENCES_BY_ROLE = { family: ['family', 'both'], patient: ['patients', 'both'] };

export const resourceSchema = z
  .object({
    title: createLineSchema(MAX_TITLE_LENGTH),
    topic: createLineSchema(MAX_TOPIC_LENGTH).overwrite((topic) => topic.charAt(0).toUpperCase() + topic.slice(1)),
    kind: z.enum(RESOURCE_KINDS),
    audience: z.enum(AUDIENCES),
    body: createOptionalTextSchema(MAX_BODY_LENGTH),
    mediaKey: createFileKeySchema(['photo', 'video']),
    posterKey: createFileKeySchema(['photo']),
    durationSec: videoDurationSchema,
  })
  .refine(({ body, mediaKey }) => Boolean(body || mediaKey), {
    params: { reason: 'library.emptyResource' },
    path: ['body'],
  })
  .transform((resource) =>
    isVideoKey(resource.mediaKey) ? resource : { ...resource, durationSec: null, posterKey: null },
  );

export const setResourcePublishedSchema = z.object({ id: idSchema, isPublished: z.boolean() });

/** Returns the key of the resource's picture or of its video's poster, or null. */
export const getPictureKey = ({ mediaKey, posterKey }) => (isVideoKey(mediaKey) ? posterKey : mediaKey);

export const isSameTopic = (firstTopic, secondTopic) => firstTopic.toLowerCase() === secondTopic.toLowerCase();

/** Returns each topic once, ignoring letter case, in order of first use and with its last spelling. */
export const listTopics = (resources) => [
  ...new Map(resources.map(({ topic }) => [topic.toLowerCase(), topic])).values(),
];
