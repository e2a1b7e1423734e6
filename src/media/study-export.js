import { exportStudy } from '@/api/admin-api';
import { captureFault } from '@/errors/capture-fault';
import { getLocalDate } from '@/utils/local-dates';

const EXPORT_DIRECTORY = 'exports';

/** Has the server build the zip, and moves it from the media store to the phone. Returns { fileName, patientCount, uri }. */
export async function downloadStudyExport(services, { onProgress, signal }) {
  const { clock, fileSystem, firebase, mediaStore } = services;
  const { key, patientCount } = await exportStudy(firebase);
  const fileName = `bendwell-export-${getLocalDate(clock.getTime())}.zip`;

  try {
    onProgress(0);

    const url = await mediaStore.getUrl(key);
    const { uri } = await fileSystem.downloadFile(url, `${EXPORT_DIRECTORY}/${fileName}`, { onProgress, signal });

    return { fileName, patientCount, uri };
  } finally {
    // If this fails, the server's removeExpiredExports removes the file.
    await mediaStore.remove(key).catch((error) => captureFault(services, error, 'export'));
  }
}

export function removeLocalExports(services) {
  services.fileSystem.removeDirectory(EXPORT_DIRECTORY).catch((error) => captureFault(services, error, 'export'));
}

/** A background task that removes an export left by an app that was closed on the export screen. */
export function startExportCleanup({ services }) {
  removeLocalExports(services);

  return () => {};
}
