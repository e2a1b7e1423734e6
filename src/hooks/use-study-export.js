import { useEffect, useRef, useState } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { downloadStudyExport, removeLocalExports } from '@/media/study-export';
import { useServices } from '@/services/services-context';

/** `downloadProgress` is null while the server builds the zip. `file` is null until the zip is on the phone. */
export function useStudyExport() {
  const services = useServices();
  const abortControllerRef = useRef(null);
  const [downloadProgress, setDownloadProgress] = useState(null);
  const [file, setFile] = useState(null);

  // Android's share sheet can close before the receiving app has read the file, so it is kept until unmount.
  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      removeLocalExports(services);
    },
    [services],
  );

  const sharing = useAsyncAction(({ fileName, uri }) =>
    services.shareSheet.shareFile({ contentType: 'application/zip', title: fileName, uri }),
  );

  async function downloadAndShare() {
    abortControllerRef.current = new AbortController();
    setDownloadProgress(null);

    const { signal } = abortControllerRef.current;
    const downloadedFile = await downloadStudyExport(services, { onProgress: setDownloadProgress, signal });

    if (!signal.aborted) {
      setFile(downloadedFile);
      sharing.run(downloadedFile);
    }
  }

  const exporting = useAsyncAction(downloadAndShare, { requiresConnection: true });

  return {
    downloadProgress,
    exportError: exporting.error,
    file,
    isExporting: exporting.isBusy,
    isSharing: sharing.isBusy,
    shareError: sharing.error,
    shareFile: () => sharing.run(file),
    startExport: exporting.run,
  };
}
