import { createPendingFiles } from '@/media/pending-files';

import { createError } from '../../support/stub-firebase';

const VIDEO = { uri: 'file:///video.mp4', contentType: 'video/mp4', size: 1000 };
const PHOTO = { uri: 'file:///photo.jpg', contentType: 'image/jpeg', size: 100 };

let mediaStore;
let pendingFiles;
let keys;

const uploadFiles = () => pendingFiles.uploadFiles(keys, jest.fn());

async function failSecondUpload() {
  mediaStore.put.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Upload failed'));
  await expect(uploadFiles()).rejects.toThrow('Upload failed');
}

async function failSave(code) {
  await uploadFiles();
  await expect(pendingFiles.trackSave(keys, Promise.reject(createError(code)))).rejects.toMatchObject({ code });
}

beforeEach(() => {
  mediaStore = { put: jest.fn(), remove: jest.fn() };
  pendingFiles = createPendingFiles(mediaStore, { scope: 'exercises', exerciseId: 'bridges' });
  keys = [pendingFiles.addFile(VIDEO), pendingFiles.addFile(PHOTO)];
});

test('a retry skips the file that has been uploaded', async () => {
  await failSecondUpload();
  await uploadFiles();

  expect(mediaStore.put.mock.calls.map(([file]) => file)).toEqual([VIDEO, PHOTO, PHOTO]);
});

test('an uploaded file that no save named is removed', async () => {
  await failSecondUpload();
  await pendingFiles.removeUnusedFiles();

  expect(mediaStore.remove.mock.calls).toEqual([[keys[0]]]);
});

test('the files of a successful save are kept', async () => {
  await uploadFiles();
  await pendingFiles.trackSave(keys, Promise.resolve());
  await pendingFiles.removeUnusedFiles();

  expect(mediaStore.remove).not.toHaveBeenCalled();
});

test('the files of a refused save are removed', async () => {
  await failSave('functions/failed-precondition');
  await pendingFiles.removeUnusedFiles();

  expect(mediaStore.remove.mock.calls.flat()).toEqual(keys);
});

test('the files of a save that timed out are kept, even after a later refusal', async () => {
  await failSave('timeout');
  await failSave('functions/failed-precondition');
  await pendingFiles.removeUnusedFiles();

  expect(mediaStore.remove).not.toHaveBeenCalled();
});
