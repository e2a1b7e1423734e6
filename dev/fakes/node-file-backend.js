import { Blob } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { AppError } from '@/errors/app-error';

const STORAGE_URI = 'file:///app-storage/';
const SAMPLE_DIRECTORY = 'dev/preview/public/samples';

// Node has no XMLHttpRequest, and fetch reports no upload progress.
function sendUploadRequest({ url, headers, body }) {
  const controller = new AbortController();
  const promise = fetch(url, { method: 'PUT', headers, body, signal: controller.signal }).then(
    (response) => response.status,
    () => Promise.reject(new AppError('network', 'The upload request failed')),
  );

  return { promise, abort: () => controller.abort() };
}

/** Holds the fake file system's files in memory, for Jest. Reuse one backend to keep files across an app restart. */
export function createNodeFileBackend() {
  const blobsByUri = new Map();
  const describeFile = (uri) => (blobsByUri.has(uri) ? { uri, size: blobsByUri.get(uri).size } : null);

  return {
    sendUploadRequest,
    getFile: async (name) => describeFile(STORAGE_URI + name),
    readUri: async (uri) => blobsByUri.get(uri) ?? null,

    async writeFile(name, blob) {
      blobsByUri.set(STORAGE_URI + name, blob);
    },

    async removeFile(name) {
      blobsByUri.delete(STORAGE_URI + name);
    },

    listFileNames: async () =>
      [...blobsByUri.keys()].filter((uri) => uri.startsWith(STORAGE_URI)).map((uri) => uri.slice(STORAGE_URI.length)),

    async loadSample(fileName) {
      const uri = `file:///temporary/${fileName}`;

      blobsByUri.set(uri, new Blob([readFileSync(`${SAMPLE_DIRECTORY}/${fileName}`)]));

      return describeFile(uri);
    },
  };
}
