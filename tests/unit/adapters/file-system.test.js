import * as nativeFs from '@dr.pogodin/react-native-fs';

import { fileSystem } from '@/adapters/file-system';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

const sizesByPath = new Map();

const captureError = (promise) => promise.catch((error) => error);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sizesByPath.clear();
  nativeFs.exists.mockImplementation(async (path) => sizesByPath.has(path));
  nativeFs.stat.mockImplementation(async (path) => ({ size: sizesByPath.get(path) }));
  nativeFs.unlink.mockImplementation(async (path) => sizesByPath.delete(path));
  nativeFs.moveFile.mockImplementation(async (sourcePath, path) => {
    if (sizesByPath.has(path)) {
      throw new Error('An item with the same name already exists');
    }

    sizesByPath.set(path, sizesByPath.get(sourcePath)).delete(sourcePath);
  });
});

describe('storage', () => {
  it('moves a temporary file whose URI has percent escapes', async () => {
    sizesByPath.set('/tmp/my knee.jpg', 500);
    await fileSystem.importFile('file:///tmp/my%20knee.jpg', 'outbox/a.jpg');

    expect(await fileSystem.getFile('outbox/a.jpg')).toEqual({
      uri: 'file:///documents/media/outbox/a.jpg',
      size: 500,
    });
  });

  it('excludes the directory from backup', async () => {
    sizesByPath.set('/tmp/a.jpg', 500);
    await fileSystem.importFile('file:///tmp/a.jpg', 'outbox/a.jpg');

    expect(nativeFs.mkdir).toHaveBeenCalledWith('/documents/media/outbox', { NSURLIsExcludedFromBackupKey: true });
  });

  it('replaces a file of the same name', async () => {
    sizesByPath.set('/tmp/a.jpg', 500).set('/documents/media/a.jpg', 1);

    expect(await fileSystem.importFile('file:///tmp/a.jpg', 'a.jpg')).toMatchObject({ size: 500 });
  });

  it('returns null for a missing file', async () => {
    expect(await fileSystem.getFile('a.jpg')).toBeNull();
  });

  it('does not unlink a missing directory, which the library rejects', async () => {
    await fileSystem.removeDirectory('downloads');

    expect(nativeFs.unlink).not.toHaveBeenCalled();
  });

  it.each(['', '..', '/etc', 'downloads/../..'])('rejects the name %j', async (name) => {
    await expect(fileSystem.removeDirectory(name)).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('downloadFile', () => {
  /** Starts a download that has written 400 of 1000 bytes. `outcome` resolves with the file or the error. */
  function startDownload(options) {
    const job = {};

    nativeFs.downloadFile.mockImplementation(({ begin, progress, toFile }) => {
      sizesByPath.set(toFile, 400);
      begin({ contentLength: 1000 });
      job.reportProgress = (bytesWritten) => progress({ bytesWritten, contentLength: 1000 });

      return { jobId: 7, promise: new Promise((resolve, reject) => Object.assign(job, { resolve, reject })) };
    });

    return { job, outcome: captureError(fileSystem.downloadFile('signed-url', 'a.mp4', options)) };
  }

  it('has no file under the name while the download runs', async () => {
    startDownload();

    expect(await fileSystem.getFile('a.mp4')).toBeNull();
  });

  it('gives a complete download its name', async () => {
    const { job, outcome } = startDownload();

    job.resolve({ statusCode: 200, bytesWritten: 1000 });
    await outcome;

    expect([...sizesByPath.keys()]).toEqual(['/documents/media/a.mp4']);
  });

  it('reports progress as a fraction', () => {
    const onProgress = jest.fn();

    startDownload({ onProgress }).job.reportProgress(400);

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });

  it.each([
    ['returns 404', (job) => job.resolve({ statusCode: 404 }), { details: { reason: 'media.notFound' } }],
    ['returns 503', (job) => job.resolve({ statusCode: 503 }), { code: 'unavailable' }],
    ['stalls', () => jest.advanceTimersByTime(30_000), { code: 'timeout' }],
    ['ends early', (job) => job.resolve({ statusCode: 200, bytesWritten: 400 }), { code: 'network' }],
    ['loses its connection', (job) => job.reject(new Error('Connection reset')), { code: 'network' }],
    ['fills the storage', (job) => job.reject(new Error('ENOSPC')), { details: { reason: 'media.storageFull' } }],
  ])('leaves no file when the download %s', async (description, applyFault, expectedError) => {
    const { job, outcome } = startDownload();

    applyFault(job);

    expect(await outcome).toMatchObject(expectedError);
    expect(sizesByPath.size).toBe(0);
  });

  it('does not time out while bytes keep arriving', async () => {
    const { job, outcome } = startDownload();

    jest.advanceTimersByTime(29_000);
    job.reportProgress(500);
    jest.advanceTimersByTime(29_000);
    job.resolve({ statusCode: 200, bytesWritten: 1000 });

    expect(await outcome).toMatchObject({ uri: 'file:///documents/media/a.mp4' });
  });

  it('stops the native job when cancelled', async () => {
    const controller = new AbortController();
    const { outcome } = startDownload({ signal: controller.signal });

    controller.abort();

    expect(await outcome).toMatchObject({ code: 'cancelled' });
    expect(nativeFs.stopDownload).toHaveBeenCalledWith(7);
  });
});

describe('uploadFile', () => {
  const SIGNED_REQUEST = { url: 'signed-url', headers: { 'Content-Type': 'image/jpeg' } };

  async function startUpload(options) {
    const request = { abort: jest.fn(), open: jest.fn(), send: jest.fn(), setRequestHeader: jest.fn(), upload: {} };

    global.XMLHttpRequest = jest.fn(() => request);
    sizesByPath.set('/tmp/a.jpg', 500);
    const outcome = captureError(fileSystem.uploadFile('file:///tmp/a.jpg', SIGNED_REQUEST, options));

    await jest.advanceTimersByTimeAsync(0);

    return { request, outcome };
  }

  it('sends the file by URI with the signed headers', async () => {
    const { request } = await startUpload();

    expect(request.open).toHaveBeenCalledWith('PUT', 'signed-url');
    expect(request.setRequestHeader).toHaveBeenCalledWith('Content-Type', 'image/jpeg');
    expect(request.send).toHaveBeenCalledWith({ uri: 'file:///tmp/a.jpg' });
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    const { request } = await startUpload({ onProgress });

    request.upload.onprogress({ loaded: 125, total: 500 });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it.each([
    [403, 'refused'],
    [412, 'unavailable'],
    [500, 'unavailable'],
  ])('rejects status %i with code %s', async (status, code) => {
    const { request, outcome } = await startUpload();

    request.status = status;
    request.onload();

    expect(await outcome).toMatchObject({ code });
  });

  it('rejects a network fault', async () => {
    const { request, outcome } = await startUpload();

    request.onerror();

    expect(await outcome).toMatchObject({ code: 'network' });
  });

  it('aborts a stalled request', async () => {
    const { request, outcome } = await startUpload();

    jest.advanceTimersByTime(30_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
    expect(request.abort).toHaveBeenCalled();
  });

  it('refuses a file that no longer exists', async () => {
    const upload = fileSystem.uploadFile('file:///tmp/missing.jpg', SIGNED_REQUEST);

    await expect(upload).rejects.toMatchObject({ code: 'refused', details: { reason: 'media.fileMissing' } });
  });
});
