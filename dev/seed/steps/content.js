import { fileURLToPath } from 'node:url';

import { importContent } from '../../../scripts/content/index.js';

const CONTENT_DIRECTORY = fileURLToPath(new URL('../../../content', import.meta.url));

export const seedContent = (context, { startedAt }) => importContent({ ...context, now: startedAt }, CONTENT_DIRECTORY);
