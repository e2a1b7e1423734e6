import { AppError } from '@/errors/app-error';
import { requireSuccessStatus, runTransfer } from '@/media/transfer';

const createNetworkError = () => new AppError('network', 'The fake media server is unreachable');

async function fetchWithProgress(url, signal, reportProgress) {
  const response = await fetch(url, { signal });
  const totalBytes = Number(response.headers.get('Content-Length'));
  const reader = response.clone().body.getReader();
  let receivedBytes = 0;

  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    receivedBytes += chunk.value.length;
    reportProgress(receivedBytes, totalBytes);
  }

  return { status: response.status, blob: await response.blob() };
}

function startDownload(url, reportProgress) {
  const controller = new AbortController();

  return {
    promise: fetchWithProgress(url, controller.signal, reportProgress).catch(() =>
      Promise.reject(createNetworkError()),
    ),
    abort: () => controller.abort(),
  };
}

/** Transfers are real HTTP requests. fileBackend holds the files: see node-file-backend and browser-file-backend. */
export function createFakeFileSystem({ fileBackend, networkMonitor }) {
  async function runWhileOnline(startTransfer, options) {
    if (!networkMonitor.isOnline()) {
      throw createNetworkError();
    }

    let unsubscribe;

    const disconnection = new Promise((resolve, reject) => {
      unsubscribe = networkMonitor.subscribe((isOnline) => {
        if (!isOnline) {
          reject(createNetworkError());
        }
      });
    });

    const startInterruptibleTransfer = (reportProgress) => {
      const { promise, abort } = startTransfer(reportProgress);

      return { promise: Promise.race([disconnection, promise]), abort };
    };

    return runTransfer(startInterruptibleTransfer, options).finally(unsubscribe);
  }

  async function readBlob(uri) {
    const blob = await fileBackend.readUri(uri);

    if (!blob) {
      throw new AppError('refused', 'No file exists at uri', { reason: 'media.fileMissing' });
    }

    return blob;
  }

  async function storeBlob(name, blob) {
    await fileBackend.writeFile(name, blob);

    return fileBackend.getFile(name);
  }

  return {
    getFile: fileBackend.getFile,
    listFileNames: fileBackend.listFileNames,
    removeFile: fileBackend.removeFile,
    readBlob,

    importFile: async (uri, name) => storeBlob(name, await readBlob(uri)),

    async removeDirectory(directoryName) {
      const names = await fileBackend.listFileNames();

      await Promise.all(names.filter((name) => name.startsWith(`${directoryName}/`)).map(fileBackend.removeFile));
    },

    async downloadFile(url, name, options) {
      const { status, blob } = await runWhileOnline((reportProgress) => startDownload(url, reportProgress), options);

      requireSuccessStatus(status);

      return storeBlob(name, blob);
    },

    async uploadFile(uri, request, options) {
      const body = await readBlob(uri);
      const startUpload = (reportProgress) => fileBackend.sendUploadRequest({ ...request, body }, reportProgress);

      requireSuccessStatus(await runWhileOnline(startUpload, options));
    },
  };
}
