import { waitFor } from '@testing-library/react-native';

import { attachFile, openMessagesTab, sendText } from '../support/message-steps';
import { openApp, setAppState } from '../support/open-app';
import { buildThread } from '../support/sample-messages';
import { PATIENT_PATH } from '../support/sample-study';
import { createError } from '../support/stub-firebase';

const SIGNED_URL = 'https://store.example.test/file';
const VOICE_MESSAGE = { kind: 'voice', mediaKey: `${PATIENT_PATH}/priya/message-1.m4a`, durationSec: 24 };

afterEach(() => setAppState('active'));

async function openThread(documents) {
  const app = await openApp('patient', documents);

  jest.spyOn(app.services.mediaStore, 'put').mockResolvedValue();
  jest.spyOn(app.services.mediaStore, 'getUrl').mockResolvedValue(SIGNED_URL);
  await openMessagesTab(app);

  return app;
}

async function recordVoice(app, durationSec) {
  await app.pressControl('Record a voice message');
  await waitFor(() => expect(app.services.audioRecorder.isRecording()).toBe(true));
  app.services.clock.advanceTime(durationSec * 1000);
}

async function readSentMessages(app) {
  await app.findByText(/^Sent /);

  return app.services.firebase.readDocuments({ collection: `${PATIENT_PATH}/messages` });
}

describe('voice', () => {
  test('a recording stops at 2 minutes and can be sent', async () => {
    const app = await openThread();

    await recordVoice(app, 125);
    await app.pressControl('Send');

    expect(await readSentMessages(app)).toMatchObject([{ kind: 'voice', durationSec: 120 }]);
  });

  test('a recording that the background interrupts can be heard before sending', async () => {
    const app = await openThread();

    await recordVoice(app, 5);
    setAppState('background');
    await app.pressControl(/^Play voice message/);

    await waitFor(() => expect(app.services.audioPlayer.getPlayingUri()).toMatch(/^file:.*\.m4a$/));
  });

  test('a cancelled recording is not kept', async () => {
    const app = await openThread();

    await recordVoice(app, 5);
    await app.pressControl('Cancel');
    await waitFor(() => expect(app.services.audioRecorder.isRecording()).toBe(false));

    expect(await app.services.fileSystem.listFileNames()).toEqual([]);
  });

  test('a recorder that cannot start is explained', async () => {
    const app = await openThread();

    jest
      .spyOn(app.services.audioRecorder, 'startRecording')
      .mockRejectedValue(createError('refused', { reason: 'messages.recordingFailed' }));
    await app.pressControl('Record a voice message');

    expect(await app.findByText(/^We could not record/)).toBeOnTheScreen();
  });

  test('a received message plays with progress until the user leaves the thread', async () => {
    const app = await openThread(buildThread([VOICE_MESSAGE]));

    await app.pressControl('Play voice message, 24 seconds');
    await app.findByLabelText('Pause voice message');
    app.services.audioPlayer.setPosition(7);
    expect(await app.findByText('0:07')).toBeOnTheScreen();

    await app.pressControl('Home', 'tab');
    expect(app.services.audioPlayer.getPlayingUri()).toBeNull();
  });
});

describe('photo and video', () => {
  test('a video is sent with its note', async () => {
    const app = await openThread();

    await attachFile(app, 'Record a video');
    await app.findByText('Video · 0:06');
    await sendText(app, 'Walking today');

    expect(await readSentMessages(app)).toMatchObject([{ kind: 'video', body: 'Walking today', durationSec: 6 }]);
  });

  test('an upload shows its progress', async () => {
    const app = await openThread();

    app.services.mediaStore.put.mockImplementation((file, key, { onProgress }) => new Promise(() => onProgress(0.4)));
    await attachFile(app, 'Choose a photo');
    await app.pressControl('Send');

    expect(await app.findByText('Sending 40%')).toBeOnTheScreen();
  });

  test.each([
    ['tooLong', /60 seconds or less/],
    ['tooLarge', /100 MB or less/],
  ])('a video that is %s is refused with the limit', async (pickerResult, expectedText) => {
    const app = await openThread();

    app.services.mediaPicker.setResult(pickerResult);
    await attachFile(app, 'Choose a video');

    expect(await app.findByText(expectedText)).toBeOnTheScreen();
    expect(app.queryByLabelText('Send')).toBeNull();
  });

  test('a received photo opens full screen with zoom', async () => {
    const app = await openThread(buildThread([{ kind: 'photo', mediaKey: `${PATIENT_PATH}/priya/message-1.jpg` }]));

    await app.pressControl('Open photo');

    expect(await app.findByLabelText('Zoom in')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('a denied microphone links to the system settings instead of recording', async () => {
    const app = await openThread();

    app.services.permissions.setPromptAnswer('microphone', 'denied');
    await app.pressControl('Record a voice message');
    await app.pressControl('Open phone settings');

    expect(app.services.permissions.getSettingsOpenCount()).toBe(1);
    expect(app.services.audioRecorder.isRecording()).toBe(false);
  });

  test('a denied camera is checked again on return', async () => {
    const app = await openThread();

    app.services.permissions.setPromptAnswer('camera', 'denied');
    await attachFile(app, 'Take a photo');
    await app.findByText(/allow Bendwell to use the camera/);
    app.services.permissions.setStatus('camera', 'granted');
    setAppState('active');

    await waitFor(() => expect(app.queryByText('Open phone settings')).toBeNull());
  });

  test('a denied photo library still allows the camera', async () => {
    const app = await openThread();

    app.services.permissions.setPromptAnswer('photoLibrary', 'denied');
    await attachFile(app, 'Choose a photo');
    await app.findByText(/You can still use the camera/);
    await app.pressControl('Take a photo');

    expect(await app.findByText('Ready to send')).toBeOnTheScreen();
  });
});
