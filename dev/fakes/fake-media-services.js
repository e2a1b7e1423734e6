import { createMediaStore } from '@/media/media-store';

import { createFakeFileSystem } from './fake-file-system';
import { createFakeMediaPicker } from './fake-media-picker';
import { createFakePermissions } from './fake-permissions';
import { createObservableValue } from './observable-value';

const PROGRESS_INTERVAL_MS = 200;
const PROGRESS_STEP = 0.05;

// A sample fits in the socket's buffer, so its own progress reaches 100% before the slow server has read it.
function reportElapsedProgress(upload, onProgress) {
  let fraction = 0;
  const timer = setInterval(() => {
    fraction = Math.min(fraction + PROGRESS_STEP, 1 - PROGRESS_STEP);
    onProgress?.(fraction);
  }, PROGRESS_INTERVAL_MS);

  return upload.finally(() => clearInterval(timer));
}

/** The release client, with this device's mode added to each URL for the fake media server to act on. */
function createControlledMediaStore({ clock, fileSystem, firebase }) {
  const mode = createObservableValue('normal');

  const addMode = (url) => `${url}&mode=${mode.getValue()}`;

  function uploadFile(uri, request, { onProgress, signal }) {
    const startUpload = (options) => fileSystem.uploadFile(uri, { ...request, url: addMode(request.url) }, options);

    return mode.getValue() === 'slow'
      ? reportElapsedProgress(startUpload({ signal }), onProgress)
      : startUpload({ onProgress, signal });
  }

  const mediaStore = createMediaStore({ clock, fileSystem: { uploadFile }, firebase });

  return {
    ...mediaStore,
    getUrl: async (key) => addMode(await mediaStore.getUrl(key)),
    getMode: mode.getValue,
    /** The mode is "normal", "slow", "fail" or "refuse". */
    setMode: mode.setValue,
    subscribeToMode: mode.subscribe,
  };
}

export function createFakeMediaServices({ clock, fileBackend, firebase, networkMonitor }) {
  const fileSystem = createFakeFileSystem({ fileBackend, networkMonitor });
  const permissions = createFakePermissions();

  return {
    fileSystem,
    mediaPicker: createFakeMediaPicker({ fileBackend, permissions }),
    mediaStore: createControlledMediaStore({ clock, fileSystem, firebase }),
    permissions,
  };
}
