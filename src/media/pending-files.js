import { createMediaKey, getFileRefusal } from '@bendwell/domain/media';

import { AppError } from '@/errors/app-error';
import { isRefusal } from '@/errors/error-codes';
import { createId } from '@/utils/create-id';

/** Tracks the files picked in one editor until they are saved. keyFields is the scope and owner id of their keys. */
export function createPendingFiles(mediaStore, keyFields) {
  const filesByKey = new Map();
  const uploadedKeys = new Set();
  // The keys that the stored item has, or may have because the response to a save was lost.
  let retainedKeys = [];
  let controller = new AbortController();

  return {
    /** Returns the key that the file will be stored at, or throws a refusal of its type or size. */
    addFile(file) {
      const refusal = getFileRefusal(file);

      if (refusal) {
        throw new AppError('refused', `Cannot use ${file.size} bytes of ${file.contentType}`, refusal);
      }

      const key = createMediaKey({ ...keyFields, contentType: file.contentType, fileId: createId() });

      filesByKey.set(key, file);

      return key;
    },

    getLocalUri: (key) => filesByKey.get(key)?.uri,

    /** Uploads the picked files among `keys` that no earlier attempt stored. Calls onProgress({ key, progress }). */
    async uploadFiles(keys, onProgress) {
      controller = new AbortController();

      const pendingKeys = keys.filter((key) => filesByKey.has(key) && !uploadedKeys.has(key));

      for (const key of pendingKeys) {
        onProgress({ key, progress: 0 });
        await mediaStore.put(filesByKey.get(key), key, {
          signal: controller.signal,
          onProgress: (progress) => onProgress({ key, progress }),
        });
        uploadedKeys.add(key);
      }
    },

    /** Awaits saveRequest, the promise of a save that names `keys`. */
    async trackSave(keys, saveRequest) {
      const previousKeys = retainedKeys;

      retainedKeys = [...previousKeys, ...keys];

      try {
        await saveRequest;
        retainedKeys = keys;
      } catch (error) {
        if (isRefusal(error)) {
          retainedKeys = previousKeys;
        }

        throw error;
      }
    },

    cancelUpload: () => controller.abort(),

    removeUnusedFiles: () =>
      Promise.all([...uploadedKeys].filter((key) => !retainedKeys.includes(key)).map((key) => mediaStore.remove(key))),
  };
}
