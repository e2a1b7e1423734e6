import { DOWNLOAD_URL_LIFETIME_SEC, MAX_KEYS_PER_REQUEST, parseMediaKey } from '@bendwell/domain/media';

import { signMediaDownloads } from '@/api/media-api';
import { AppError } from '@/errors/app-error';

// A player keeps requesting ranges from the URL that it was given, so a cached URL must have time left.
const EXPIRY_MARGIN_SEC = 5 * 60;
const MAX_AGE_MS = (DOWNLOAD_URL_LIFETIME_SEC - EXPIRY_MARGIN_SEC) * 1000;

/** Returns requestUrl(key). Keys that are requested in the same tick share one callable. */
function createUrlBatcher(firebase) {
  let openBatch = null;

  function createBatch() {
    const keys = [];
    const response = Promise.resolve().then(() => {
      openBatch = null;
      return signMediaDownloads(firebase, keys);
    });

    return { keys, response };
  }

  return async function requestUrl(key) {
    // One malformed key would make the server reject its whole batch.
    if (!parseMediaKey(key)) {
      throw new AppError('invalid-argument', 'key is not a media key', { reason: 'media.notFound' });
    }

    if (!openBatch || openBatch.keys.length === MAX_KEYS_PER_REQUEST) {
      openBatch = createBatch();
    }

    const { keys, response } = openBatch;

    keys.push(key);
    const url = (await response)[keys.indexOf(key)];

    if (!url) {
      throw new AppError('refused', 'The user may not read this key', { reason: 'media.notAllowed' });
    }

    return url;
  };
}

/** Holds one account's signed download URLs. A failed request is not cached. */
export function createUrlCache({ clock, firebase }) {
  const requestUrl = createUrlBatcher(firebase);
  const entriesByKey = new Map();

  function isFresh(entry) {
    const ageMs = clock.getTime() - entry.requestedAt;

    return ageMs >= 0 && ageMs < MAX_AGE_MS;
  }

  return {
    getUrl(key) {
      const entry = entriesByKey.get(key);

      if (entry && isFresh(entry)) {
        return entry.request;
      }

      const request = requestUrl(key);

      entriesByKey.set(key, { request, requestedAt: clock.getTime() });
      request.catch(() => entriesByKey.delete(key));
      return request;
    },

    evictUrl: (key) => entriesByKey.delete(key),
  };
}
