import { mediaDownloadsSchema } from '@bendwell/domain/media';

import { parseInput } from '../shared/parse-input.js';
import { requireMediaAccess } from './media-access.js';
import { signDownloadUrl } from './signed-requests.js';

/** Reads each document once, however many keys depend on it. */
function createCachingReader(database) {
  const readsByPath = new Map();

  return {
    readDocument(path) {
      if (!readsByPath.has(path)) {
        readsByPath.set(path, database.readDocument(path));
      }

      return readsByPath.get(path);
    },
  };
}

async function signIfAllowed(context, key) {
  try {
    await requireMediaAccess(context, 'download', key);
  } catch (error) {
    if (error.code === 'permission-denied') {
      return null;
    }

    throw error;
  }

  return signDownloadUrl(context.urlSigner, key);
}

/** Returns one URL for each key, in order, with null for a key that the caller may not read. */
export async function signMediaDownloads(context, input) {
  const { keys } = parseInput(mediaDownloadsSchema, input);
  const database = createCachingReader(context.database);

  return Promise.all(keys.map((key) => signIfAllowed({ ...context, database }, key)));
}
