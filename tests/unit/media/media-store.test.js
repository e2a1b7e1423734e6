import { createMediaStore } from '@/media/media-store';

import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { createObservableValue } from '../../../dev/fakes/observable-value';

const MINUTE_MS = 60_000;
const KEY = 'exercises/heel-slides/video.mp4';
const OTHER_KEY = 'exercises/quad-sets/video.mp4';
const VIDEO = { uri: 'file:///video.mp4', contentType: 'video/mp4', size: 1000 };
const UPLOAD_REQUEST = { url: 'signed-upload', headers: {} };

const createPendingPromise = () => new Promise(() => {});
const flushPromises = () => new Promise(setImmediate);

let callFunction;
let clock;
let mediaStore;
let uploadFile;
let userId;

beforeEach(() => {
  callFunction = jest.fn(async (name, { keys }) => keys?.map((key) => `signed:${key}`) ?? UPLOAD_REQUEST);
  clock = createFakeClock();
  uploadFile = jest.fn(async () => {});
  userId = createObservableValue('margaret');
  const firebase = { callFunction, subscribeToUserId: userId.subscribe };

  mediaStore = createMediaStore({ clock, fileSystem: { uploadFile }, firebase });
});

describe('put', () => {
  it('rejects an oversized file before any request', async () => {
    const upload = mediaStore.put({ ...VIDEO, size: 100_000_001 }, KEY);

    await expect(upload).rejects.toMatchObject({ code: 'refused', details: { reason: 'media.tooLarge' } });
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('does not upload a file that the server already holds', async () => {
    callFunction.mockResolvedValue(null);
    await mediaStore.put(VIDEO, KEY);

    expect(uploadFile).not.toHaveBeenCalled();
  });

  it('uploads one file at a time', async () => {
    uploadFile.mockImplementation(createPendingPromise);
    mediaStore.put(VIDEO, KEY);
    mediaStore.put(VIDEO, OTHER_KEY);
    await flushPromises();

    expect(uploadFile).toHaveBeenCalledTimes(1);
  });

  it('uploads the next file after one fails', async () => {
    uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
    const results = await Promise.allSettled([mediaStore.put(VIDEO, KEY), mediaStore.put(VIDEO, OTHER_KEY)]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  it('cancels a queued upload without waiting for its turn', async () => {
    const controller = new AbortController();

    uploadFile.mockImplementation(createPendingPromise);
    mediaStore.put(VIDEO, KEY);
    const queuedUpload = mediaStore.put(VIDEO, OTHER_KEY, { signal: controller.signal });

    controller.abort();

    await expect(queuedUpload).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('getUrl', () => {
  it('signs 120 simultaneous keys in 3 calls', async () => {
    const keys = Array.from({ length: 120 }, (value, index) => `exercises/e${index}/poster.jpg`);

    expect(await Promise.all(keys.map(mediaStore.getUrl))).toEqual(keys.map((key) => `signed:${key}`));
    expect(callFunction).toHaveBeenCalledTimes(3);
  });

  it('rejects only the refused key of a batch', async () => {
    callFunction.mockResolvedValue([null, 'signed-url']);

    expect(await Promise.allSettled([KEY, OTHER_KEY].map(mediaStore.getUrl))).toMatchObject([
      { reason: { code: 'refused' } },
      { value: 'signed-url' },
    ]);
  });

  it('leaves a malformed key out of the batch', async () => {
    await Promise.allSettled(['not a key', KEY].map(mediaStore.getUrl));

    expect(callFunction).toHaveBeenCalledWith('signMediaDownloads', { keys: [KEY] });
  });

  it('reuses a URL after 9 minutes', async () => {
    await mediaStore.getUrl(KEY);
    clock.advanceTime(9 * MINUTE_MS);
    await mediaStore.getUrl(KEY);

    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['10 minutes pass', () => clock.advanceTime(10 * MINUTE_MS)],
    ['the clock is set back', () => clock.advanceTime(-MINUTE_MS)],
    ['another user signs in', () => userId.setValue('helen')],
    ['the file is removed', () => mediaStore.remove(KEY)],
  ])('signs again after %s', async (description, applyChange) => {
    await mediaStore.getUrl(KEY);
    await applyChange();
    callFunction.mockResolvedValue(['new-url']);

    expect(await mediaStore.getUrl(KEY)).toBe('new-url');
  });

  it('does not cache a failure', async () => {
    callFunction.mockRejectedValueOnce(new Error('Connection reset'));
    await Promise.allSettled([mediaStore.getUrl(KEY)]);

    expect(await mediaStore.getUrl(KEY)).toBe(`signed:${KEY}`);
  });
});
