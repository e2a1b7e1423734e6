import { Image } from 'expo-image';
import { Buffer } from 'node:buffer';
import { ReadableStream } from 'node:stream/web';

import { startMediaCleanup } from '@/media/media-cleanup';
import { startPosterDownloads } from '@/media/poster-downloads';
import { resolveMediaUri } from '@/media/resolve-media-uri';
import { STALL_TIMEOUT_MS } from '@/media/transfer';
import { startVideoDownloads } from '@/media/video-downloads';
import {
  downloadRemoved,
  downloadsRequested,
  selectDownloadProgress,
  selectDownloadSizesByKey,
  selectDownloadStatus,
} from '@/store/downloads-slice';
import { exercisesReceived } from '@/store/exercises-slice';
import { receivePatients } from '@/store/patients-slice';
import { planRecords } from '@/store/plans-slice';
import { endSession } from '@/store/session-thunks';

import { buildPlanItem, PATIENT_ID } from '../../support/sample-study';
import { advanceTime, startStore, stopStores } from '../../support/start-store';
import { createStubServices } from '../../support/stub-services';

const VIDEO_KEY = 'exercises/heel-slides/video.mp4';
const OTHER_VIDEO_KEY = 'exercises/quad-sets/video.mp4';
const POSTER_KEY = 'exercises/heel-slides/poster.jpg';

let services;
let stopFunctions;
let store;

async function launchStore() {
  ({ store } = await startStore(services));
  stopFunctions = [startMediaCleanup, startPosterDownloads, startVideoDownloads].map((startTask) =>
    startTask({ services, store }),
  );
  await advanceTime();
}

function stopTasks() {
  stopFunctions.forEach((stopTask) => stopTask());
  stopStores();
}

async function restartStore() {
  await advanceTime(100);
  stopTasks();
  await launchStore();
}

async function dispatchAction(action) {
  await store.dispatch(action);
  await advanceTime();
}

async function setOnline(isOnline) {
  services.networkMonitor.setOnline(isOnline);
  await advanceTime();
}

const receiveHeelSlides = (fields) =>
  dispatchAction(
    exercisesReceived([
      { id: 'heel-slides', name: 'Heel slides', posterKey: null, videoKey: VIDEO_KEY, ...fields },
      { id: 'quad-sets', name: 'Quad sets', posterKey: null, videoKey: OTHER_VIDEO_KEY },
    ]),
  );

const requestVideo = () => dispatchAction(downloadsRequested([VIDEO_KEY]));
const getStatus = (key = VIDEO_KEY) => selectDownloadStatus(store.getState(), key);
const listFileNames = () => services.fileSystem.listFileNames();

/** The next response sends 2 of its 5 bytes. */
function stallNextResponse() {
  const body = new ReadableStream({ start: (controller) => controller.enqueue(Buffer.from('vi')) });

  fetch.mockResolvedValueOnce(new Response(body, { headers: { 'Content-Length': '5' } }));
}

beforeEach(async () => {
  const plan = { id: 'plan-1', version: 1, syncedAt: 1, items: [buildPlanItem('Heel slides')] };

  services = createStubServices('patient');
  jest.spyOn(services.mediaStore, 'getUrl').mockImplementation(async (key) => `https://media.test/${key}`);
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response('video'));
  await launchStore();
  await dispatchAction(planRecords.slice.actions.recordsReceived({ patientId: PATIENT_ID, records: [plan] }));
  await receiveHeelSlides();
});

afterEach(() => {
  stopTasks();
  jest.restoreAllMocks();
});

describe('video downloads', () => {
  test('a complete download is listed with its size after a restart', async () => {
    await requestVideo();
    await restartStore();

    expect(selectDownloadSizesByKey(store.getState())).toEqual({ [VIDEO_KEY]: 5 });
  });

  test('a 404 leaves no file and is not marked as downloaded', async () => {
    fetch.mockResolvedValueOnce(new Response('Not found', { status: 404 }));
    await requestVideo();

    expect(getStatus()).toBe('failed');
    expect(await listFileNames()).toEqual([]);
  });

  test('a stall leaves no file and is not marked as downloaded', async () => {
    stallNextResponse();
    await requestVideo();
    await advanceTime(STALL_TIMEOUT_MS);

    expect(getStatus()).toBe('failed');
    expect(await listFileNames()).toEqual([]);
  });

  test('a running download reports its progress', async () => {
    stallNextResponse();
    await requestVideo();

    expect(selectDownloadProgress(store.getState(), VIDEO_KEY)).toBe(0.4);
  });

  test('videos download one at a time', async () => {
    stallNextResponse();
    await dispatchAction(downloadsRequested([VIDEO_KEY, OTHER_VIDEO_KEY]));

    expect([getStatus(), getStatus(OTHER_VIDEO_KEY)]).toEqual(['running', 'queued']);
  });

  test('a failure does not block the next video', async () => {
    fetch.mockResolvedValueOnce(new Response('', { status: 403 }));
    await dispatchAction(downloadsRequested([VIDEO_KEY, OTHER_VIDEO_KEY]));

    expect([getStatus(), getStatus(OTHER_VIDEO_KEY)]).toEqual(['failed', 'complete']);
  });

  test('cancelling aborts the request', async () => {
    stallNextResponse();
    await requestVideo();
    await dispatchAction(downloadRemoved(VIDEO_KEY));

    expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
    expect(getStatus()).toBe('none');
  });

  test('a download that loses its connection completes after reconnection', async () => {
    stallNextResponse();
    await requestVideo();
    await setOnline(false);
    await setOnline(true);

    expect(getStatus()).toBe('complete');
  });

  test('a download that a restart interrupts completes after it', async () => {
    stallNextResponse();
    await requestVideo();
    await restartStore();

    expect(getStatus()).toBe('complete');
  });

  test('a file that is missing at launch is no longer marked as downloaded', async () => {
    await requestVideo();
    await services.fileSystem.removeFile(`downloads/${VIDEO_KEY}`);
    await restartStore();

    expect(getStatus()).toBe('none');
  });

  test('a replaced video is deleted and its replacement is downloaded', async () => {
    await requestVideo();
    await receiveHeelSlides({ videoKey: 'exercises/heel-slides/second.mp4' });

    expect(await listFileNames()).toEqual(['downloads/exercises/heel-slides/second.mp4']);
  });

  test('the replacement of a video that has left the plan is not downloaded', async () => {
    await dispatchAction(downloadsRequested([OTHER_VIDEO_KEY]));
    await dispatchAction(exercisesReceived([{ id: 'quad-sets', videoKey: 'exercises/quad-sets/second.mp4' }]));

    expect(await listFileNames()).toEqual([]);
  });

  test('a video that an admin removes is deleted', async () => {
    await requestVideo();
    await receiveHeelSlides({ videoKey: null });

    expect(await listFileNames()).toEqual([]);
  });
});

describe('pictures', () => {
  test('a poster of the plan resolves to a file while offline', async () => {
    await receiveHeelSlides({ posterKey: POSTER_KEY });

    expect(await resolveMediaUri(services, POSTER_KEY, { isOnline: false })).toMatch(/^file:.*poster\.jpg$/);
  });

  test('a replaced poster is deleted', async () => {
    await receiveHeelSlides({ posterKey: POSTER_KEY });
    await receiveHeelSlides({ posterKey: 'exercises/heel-slides/second.jpg' });

    expect(await listFileNames()).toEqual(['downloads/exercises/heel-slides/second.jpg']);
  });

  test('any other picture resolves to the image cache while offline', async () => {
    jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue('/cache/1a2b');

    expect(await resolveMediaUri(services, 'resources/ice/photo.jpg', { isOnline: false })).toBe('file:///cache/1a2b');
  });
});

describe('clean-up', () => {
  test('sign-out deletes videos and posters', async () => {
    await receiveHeelSlides({ posterKey: POSTER_KEY });
    await requestVideo();
    await dispatchAction(endSession());

    expect(await listFileNames()).toEqual([]);
  });

  test.each([
    ['sign-out', endSession()],
    ['losing access to a patient', receivePatients([])],
  ])('%s clears the image cache', async (description, action) => {
    await dispatchAction(receivePatients([{ id: PATIENT_ID }]));
    jest.spyOn(Image, 'clearDiskCache');
    await dispatchAction(action);

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
