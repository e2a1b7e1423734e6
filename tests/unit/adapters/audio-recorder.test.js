import { unlink } from '@dr.pogodin/react-native-fs';
import { createSound } from 'react-native-nitro-sound';

import { createAudioRecorder } from '@/adapters/audio-recorder';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  stat: async () => ({ size: 48_000 }),
  unlink: jest.fn(),
}));

let onProgress;
let recorder;
let sound;

beforeEach(() => {
  sound = {
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(async (path) => `file://${path}`),
    stopRecorder: jest.fn(async () => 'file:///caches/voice-message.m4a'),
  };
  createSound.mockReturnValue(sound);
  onProgress = jest.fn();
  recorder = createAudioRecorder();
});

const emitProgress = (event) => sound.addRecordBackListener.mock.lastCall[0](event);

test('records mono at 44.1 kHz and 64 kbit/s to a plain .m4a path, with metering', async () => {
  await recorder.startRecording({ onProgress });

  expect(sound.startRecorder).toHaveBeenCalledWith(
    '/caches/voice-message.m4a',
    { AudioChannels: 1, AudioEncodingBitRate: 64_000, AudioSamplingRate: 44_100 },
    true,
  );
});

test.each([
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])('reports %d dB as the level %d', async (currentMetering, level) => {
  await recorder.startRecording({ onProgress });
  emitProgress({ currentMetering, currentPosition: 1500 });

  expect(onProgress).toHaveBeenCalledWith({ elapsedSec: 1.5, level });
});

test('stopping returns the file with its size and whole seconds', async () => {
  await recorder.startRecording({ onProgress });
  emitProgress({ currentPosition: 6900 });

  expect(await recorder.stopRecording()).toEqual({
    uri: 'file:///caches/voice-message.m4a',
    contentType: 'audio/mp4',
    size: 48_000,
    durationSec: 6,
  });
});

test('stopping when idle does not return the previous recording', async () => {
  await recorder.startRecording({ onProgress });
  await recorder.stopRecording();

  expect(await recorder.stopRecording()).toBeNull();
});

test('cancelling deletes the file, even when Android rejects an early stop', async () => {
  sound.stopRecorder.mockRejectedValue(new Error('stop failed.'));
  await recorder.startRecording({ onProgress });
  await recorder.cancelRecording();

  expect(unlink).toHaveBeenCalledWith('/caches/voice-message.m4a');
});

test('a microphone that is in use is refused with a reason', async () => {
  sound.startRecorder.mockRejectedValue(new Error('Failed to start recording after 3 attempts.'));

  await expect(recorder.startRecording({ onProgress })).rejects.toMatchObject({
    details: { reason: 'messages.recordingFailed' },
  });
});
