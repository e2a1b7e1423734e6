import { createSelector } from '@reduxjs/toolkit';

import { captureFault } from '@/errors/capture-fault';
import { removeDownloadedFiles } from '@/media/media-cleanup';
import { getDownloadName } from '@/media/resolve-media-uri';
import { selectCanDownload, selectDownloadableExercises, selectPlanExercises } from '@/store/downloads-slice';
import { observeStore } from '@/store/observe-store';

const selectPosterState = createSelector(
  [selectCanDownload, selectPlanExercises, selectDownloadableExercises],
  (canDownload, planExercises, downloadableExercises) => ({
    canDownload,
    keys: [...new Set([...planExercises, ...downloadableExercises].flatMap(({ posterKey }) => posterKey ?? []))],
  }),
);

async function downloadPoster({ fileSystem, mediaStore }, key, signal) {
  if (!(await fileSystem.getFile(getDownloadName(key)))) {
    await fileSystem.downloadFile(await mediaStore.getUrl(key), getDownloadName(key), { signal });
  }
}

/**
 * Keeps the posters of the plan and of downloaded videos as files, because the system can purge the image cache.
 * A poster that failed is tried again at launch, on reconnection and after each video download.
 */
export function startPosterDownloads({ services, store }) {
  const handleError = (error) => captureFault(services, error, 'download');
  let controller;

  const unsubscribe = observeStore(store, selectPosterState, ({ canDownload, keys }, previousState) => {
    const removedKeys = previousState?.keys.filter((key) => !keys.includes(key)) ?? [];

    controller?.abort();
    controller = new AbortController();
    removeDownloadedFiles({ services, store }, removedKeys);

    if (canDownload) {
      keys.forEach((key) => downloadPoster(services, key, controller.signal).catch(handleError));
    }
  });

  return () => {
    unsubscribe();
    controller.abort();
  };
}
