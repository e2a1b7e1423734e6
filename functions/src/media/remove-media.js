import { mediaRemovalSchema } from '@bendwell/domain/media';

import { parseInput } from '../shared/parse-input.js';
import { requireMediaAccess } from './media-access.js';
import { removeObject } from './object-store.js';

export async function removeMedia(context, input) {
  const { key } = parseInput(mediaRemovalSchema, input);

  await requireMediaAccess(context, 'remove', key);
  await removeObject(context.urlSigner, key);
}
