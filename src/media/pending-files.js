import { createMediaKey, getFileRefusal } from '@bendwell/domain/media';

import { AppError } from '@/errors/app-error';
import { createId } from '@/utils/create-id';

/** Tracks the files picked in one editor until they are saved. keyFields is the scope and owner id of their keys. */
export function createPendingFiles(mediaStore, keyFields) {
  const filesByKey = new Map();
  const uploadedKeys = new Set();
  const submittedKeys = new Set();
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

      for (const key of keys.filter(
        (candidateKey) => filesByKey.has(candidateKey) && !uploadedKeys.has(candidateKey),
      )) {
        onProgress({ key, progress: 0 });
        await mediaStore.put(filesByKey.get(key), key, {
          signal: controller.signal,
          onProgress: (progress) => onProgress({ key, progress }),
        });
        uploadedKeys.add(key);
      }

      keys.forEach((key) => submittedKeys.add(key));
    },

    cancelUpload: () => controller.abort(),

    /** Keeps each file that a save request named, because a save whose response was lost may have succeeded. */
    removeUnusedFiles: () =>
      Promise.all([...uploadedKeys].filter((key) => !submittedKeys.has(key)).map((key) => mediaStore.remove(key))),
  };
}
