import * as nativeFs from '@dr.pogodin/react-native-fs';

import { AppError } from '@/errors/app-error';
import { sendUploadRequest } from '@/media/send-upload-request';
import { requireSuccessStatus, runTransfer, STALL_TIMEOUT_MS } from '@/media/transfer';

const ROOT_DIRECTORY = `${nativeFs.DocumentDirectoryPath}/media`;
const PATH_SEGMENT_PATTERN = /^[\w-][\w.-]*$/;
const STORAGE_FULL_PATTERN = /ENOSPC|No space left/;
const PROGRESS_INTERVAL_MS = 250;

let downloadCount = 0;

function resolvePath(name) {
  if (!name.split('/').every((segment) => PATH_SEGMENT_PATTERN.test(segment))) {
    throw new AppError('invalid-argument', 'name must be a relative path inside app storage');
  }

  return `${ROOT_DIRECTORY}/${name}`;
}

// The library strips "file://" but does not decode percent escapes.
const convertUriToPath = (uri) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

async function describeFile(path) {
  const { size } = await nativeFs.stat(path);

  return { uri: `file://${encodeURI(path)}`, size };
}

async function requireFile(uri) {
  if (!(await nativeFs.exists(convertUriToPath(uri)))) {
    throw new AppError('refused', 'No file exists at uri', { reason: 'media.fileMissing' });
  }
}

async function removePath(path) {
  if (await nativeFs.exists(path)) {
    await nativeFs.unlink(path);
  }
}

async function moveIntoStorage(sourcePath, path) {
  await nativeFs.mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
  // iOS does not move a file over an existing one.
  await removePath(path);
  await nativeFs.moveFile(sourcePath, path);

  return describeFile(path);
}

// The library's message can contain the signed URL, so it is not passed on.
const convertDownloadError = (error) =>
  STORAGE_FULL_PATTERN.test(error.message)
    ? new AppError('refused', 'The device has no free storage', { reason: 'media.storageFull' })
    : new AppError('network', 'The download request failed');

function startDownload(url, partialPath, reportProgress) {
  let expectedSize = 0;

  const job = nativeFs.downloadFile({
    fromUrl: url,
    toFile: partialPath,
    cacheable: false,
    connectionTimeout: STALL_TIMEOUT_MS,
    readTimeout: STALL_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    begin: ({ contentLength }) => {
      expectedSize = contentLength;
    },
    progress: ({ bytesWritten, contentLength }) => reportProgress(bytesWritten, contentLength),
  });

  const checkResult = ({ statusCode, bytesWritten }) => {
    requireSuccessStatus(statusCode);

    if (bytesWritten < expectedSize) {
      throw new AppError('network', `The download ended after ${bytesWritten} of ${expectedSize} bytes`);
    }
  };

  return {
    promise: job.promise.then(checkResult, (error) => Promise.reject(convertDownloadError(error))),
    abort: () => nativeFs.stopDownload(job.jobId),
  };
}

export const getFileSize = async (uri) => (await nativeFs.stat(convertUriToPath(uri))).size;

/** Files have relative names, because the iOS container path changes between updates. Persist names, never URIs. */
export const fileSystem = {
  /** Returns { uri, size }, or null when the file does not exist. */
  async getFile(name) {
    const path = resolvePath(name);

    return (await nativeFs.exists(path)) ? describeFile(path) : null;
  },

  /** Moves a temporary file into app storage, and returns { uri, size }. */
  async importFile(uri, name) {
    await requireFile(uri);

    return moveIntoStorage(convertUriToPath(uri), resolvePath(name));
  },

  removeFile: async (name) => removePath(resolvePath(name)),

  removeDirectory: async (name) => removePath(resolvePath(name)),

  /** Returns { uri, size }. The file takes its name only when it is complete. */
  async downloadFile(url, name, options) {
    downloadCount += 1;
    // A stopped Android job can still write, so a retry must not share its partial file.
    const partialPath = `${nativeFs.CachesDirectoryPath}/download-${downloadCount}.part`;
    const path = resolvePath(name);

    try {
      await runTransfer((reportProgress) => startDownload(url, partialPath, reportProgress), options);

      return await moveIntoStorage(partialPath, path);
    } finally {
      await removePath(partialPath);
    }
  },

  // The library's uploader resolves on an iOS network fault, and cannot be cancelled on Android.
  async uploadFile(uri, request, options) {
    await requireFile(uri);
    const startUpload = (reportProgress) => sendUploadRequest({ ...request, body: { uri } }, reportProgress);

    requireSuccessStatus(await runTransfer(startUpload, options));
  },
};
