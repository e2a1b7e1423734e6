import { getUploadRefusal } from '@bendwell/domain/media';

import { removeMedia, signMediaUpload } from '@/api/media-api';
import { AppError } from '@/errors/app-error';
import { rejectOnAbort } from '@/media/transfer';
import { createUrlCache } from '@/media/url-cache';

/** Returns the `mediaStore` service. A file is { uri, contentType, size }. */
export function createMediaStore({ clock, fileSystem, firebase }) {
  let urlCache = createUrlCache({ clock, firebase });
  let uploadQueue = Promise.resolve();

  firebase.subscribeToUserId(() => {
    urlCache = createUrlCache({ clock, firebase });
  });

  async function uploadFile({ uri, contentType, size }, key, options) {
    const request = await signMediaUpload(firebase, { key, contentType, size });

    if (request) {
      await fileSystem.uploadFile(uri, request, options);
    }
  }

  return {
    async put(file, key, { onProgress, signal } = {}) {
      const refusal = getUploadRefusal(file, key);

      if (refusal) {
        throw new AppError('refused', `Cannot upload ${file.size} bytes of ${file.contentType}`, refusal);
      }

      // iOS reads a request body into memory, so files upload one at a time.
      const upload = uploadQueue.then(() => uploadFile(file, key, { onProgress, signal }));

      uploadQueue = Promise.allSettled([upload]);
      await rejectOnAbort(upload, signal);
      onProgress?.(1);
    },

    getUrl: (key) => urlCache.getUrl(key),

    async remove(key) {
      await removeMedia(firebase, key);
      urlCache.evictUrl(key);
    },
  };
}
