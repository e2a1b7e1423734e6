import { Image } from 'expo-image';

import { captureFault } from '@/errors/capture-fault';
import { DOWNLOADS_DIRECTORY, getDownloadName } from '@/media/resolve-media-uri';
import { observeStore } from '@/store/observe-store';
import { selectPatient, selectPatients } from '@/store/patients-slice';
import { selectUserId } from '@/store/session-slice';

/** Does nothing once signed out, when a removal would race with that of the whole directory. */
export function removeDownloadedFiles({ services, store }, keys) {
  if (selectUserId(store.getState()) === null) {
    return;
  }

  for (const key of keys) {
    services.fileSystem
      .removeFile(getDownloadName(key))
      .catch((error) => captureFault(services, error, 'media-cleanup'));
  }
}

/** Deletes downloads and cached images at sign-out, and cached images when the user loses access to a patient. */
export function startMediaCleanup({ services, store }) {
  const handleError = (error) => captureFault(services, error, 'media-cleanup');

  // expo-image cannot evict a single key.
  const clearImageCache = () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]).catch(handleError);

  // This also runs at a signed-out launch, which completes a clean-up that was interrupted.
  const stopObservingUser = observeStore(store, selectUserId, (userId) => {
    if (userId === null) {
      services.fileSystem.removeDirectory(DOWNLOADS_DIRECTORY).catch(handleError);
      clearImageCache();
    }
  });

  const stopObservingPatients = observeStore(store, selectPatients, (patients, previousPatients = []) => {
    if (previousPatients.some(({ id }) => !selectPatient(store.getState(), id))) {
      clearImageCache();
    }
  });

  return () => {
    stopObservingUser();
    stopObservingPatients();
  };
}
