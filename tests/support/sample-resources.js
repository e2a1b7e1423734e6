import { NOW } from './sample-study';

/** Published to everybody at NOW. "Using stairs" has the id "using-stairs". */
export const buildResource = (title, fields) => ({
  [`resources/${title.toLowerCase().replaceAll(' ', '-')}`]: {
    title,
    topic: 'Moving',
    kind: 'education',
    audience: 'both',
    body: 'Hold the rail.',
    mediaKey: null,
    posterKey: null,
    durationSec: null,
    authorName: 'Tom Okafor',
    authorJobTitle: 'Nurse',
    isPublished: true,
    publishedAt: NOW,
    updatedAt: NOW,
    ...fields,
  },
});
