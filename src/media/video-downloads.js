import { parseMediaKey } from '@bendwell/domain/media';

import { captureFault } from '@/errors/capture-fault';
import { removeDownloadedFiles } from '@/media/media-cleanup';
import { getDownloadName } from '@/media/resolve-media-uri';
import {
  downloadCompleted,
  downloadFailed,
  downloadProgressed,
  downloadRemoved,
  downloadsRequested,
  selectDownloadRequestsByKey,
  selectDownloadSizesByKey,
  selectPlanExercises,
  selectRunningDownloadKey,
} from '@/store/downloads-slice';
import { selectExercisesById, selectHasLoadedExercises } from '@/store/exercises-slice';
import { observeStore } from '@/store/observe-store';

async function downloadVideo({ services, store }, key, signal) {
  const { fileSystem, mediaStore } = services;
  const onProgress = (progress) => store.dispatch(downloadProgressed(progress));

  try {
    onProgress(0);

    const url = await mediaStore.getUrl(key);
    const { size } = await fileSystem.downloadFile(url, getDownloadName(key), { onProgress, signal });

    // The signal can abort while the complete file is being moved into storage.
    if (signal.aborted) {
      await fileSystem.removeFile(getDownloadName(key));
    } else {
      store.dispatch(downloadCompleted({ key, size }));
    }
  } catch (error) {
    captureFault(services, error, 'download');

    if (!signal.aborted) {
      store.dispatch(downloadFailed({ error: { code: error.code, details: error.details }, key }));
    }
  }
}

// A video of the plan was downloaded to work offline, so its replacement is queued. Any other is only deleted.
function replaceOutdatedVideos(store) {
  const state = store.getState();
  const keys = Object.keys({ ...selectDownloadSizesByKey(state), ...selectDownloadRequestsByKey(state) });

  for (const key of selectHasLoadedExercises(state) ? keys : []) {
    const exerciseId = parseMediaKey(key)?.exerciseId;
    const replacementKey = selectPlanExercises(state).find(({ id }) => id === exerciseId)?.videoKey;

    if (selectExercisesById(state)[exerciseId]?.videoKey !== key) {
      store.dispatch(downloadRemoved(key));
      store.dispatch(downloadsRequested(replacementKey ? [replacementKey] : []));
    }
  }
}

// Downloads are excluded from backups, so a restored phone can list a file that it does not have.
async function removeMissingDownloads({ services, store }) {
  for (const key of Object.keys(selectDownloadSizesByKey(store.getState()))) {
    if (!(await services.fileSystem.getFile(getDownloadName(key)))) {
      store.dispatch(downloadRemoved(key));
    }
  }
}

/** Makes the video files on the phone follow the downloads slice. */
export function startVideoDownloads(context) {
  const { services, store } = context;
  let controller;

  function switchDownload(key) {
    controller?.abort();
    controller = new AbortController();

    if (key) {
      downloadVideo(context, key, controller.signal);
    }
  }

  function deleteRemovedFiles(sizesByKey, previousSizesByKey = {}) {
    const removedKeys = Object.keys(previousSizesByKey).filter((key) => !(key in sizesByKey));

    removeDownloadedFiles(context, removedKeys);
  }

  const unsubscribeFunctions = [
    observeStore(store, selectDownloadSizesByKey, deleteRemovedFiles),
    observeStore(store, selectExercisesById, () => replaceOutdatedVideos(store)),
    observeStore(store, selectRunningDownloadKey, switchDownload),
  ];

  removeMissingDownloads(context).catch((error) => captureFault(services, error, 'download'));

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    controller.abort();
  };
}
