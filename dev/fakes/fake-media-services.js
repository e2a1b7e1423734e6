import { createMediaStore } from '@/media/media-store';

import { createFakeFileSystem } from './fake-file-system';
import { createFakeMediaPicker } from './fake-media-picker';
import { createFakePermissions } from './fake-permissions';
import { createObservableValue } from './observable-value';

/** The release client, with this device's mode added to each URL for the fake media server to act on. */
function createControlledMediaStore({ clock, fileSystem, firebase }) {
  const mode = createObservableValue('normal');

  const addMode = (url) => `${url}&mode=${mode.getValue()}`;
  const uploadFile = (uri, request, options) =>
    fileSystem.uploadFile(uri, { ...request, url: addMode(request.url) }, options);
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
