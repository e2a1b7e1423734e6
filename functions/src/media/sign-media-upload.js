import { getUploadRefusal, mediaUploadSchema, parseMediaKey } from '@bendwell/domain/media';

import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';
import { requireMediaAccess } from './media-access.js';
import { getObjectSize } from './object-store.js';
import { signUploadRequest } from './signed-requests.js';

/** Returns { url, headers }, or null when an earlier attempt has already stored a message's file. */
export async function signMediaUpload(context, input) {
  const { key, contentType, size } = parseInput(mediaUploadSchema, input);
  const refusal = getUploadRefusal({ contentType, size }, key);

  if (refusal) {
    throw createRefusal(
      'invalid-argument',
      `${key} does not accept this contentType or size.`,
      refusal.reason,
      refusal,
    );
  }

  await requireMediaAccess(context, 'upload', key);

  // The URL is still valid after the message is sent, so the store itself must refuse a second write.
  const isWriteOnce = parseMediaKey(key).scope === 'patients';
  const storedSize = isWriteOnce ? await getObjectSize(context.urlSigner, key) : null;

  if (storedSize === null) {
    return signUploadRequest(context.urlSigner, { key, contentType, size, isWriteOnce });
  }

  if (storedSize !== size) {
    throw createRefusal('already-exists', `${key} holds ${storedSize} bytes, not ${size}.`, 'media.alreadySent');
  }

  return null;
}
