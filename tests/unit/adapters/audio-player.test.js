import { createSound } from 'react-native-nitro-sound';

import { createAudioPlayer } from '@/adapters/audio-player';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

const URL = 'https://store.example.test/voice.m4a?signature=secret';

let listeners;
let player;

beforeEach(() => {
  listeners = { onEnd: jest.fn(), onProgress: jest.fn() };
  player = createAudioPlayer();
});

/** Returns the next native player. As on iOS, it plays once loadAudio resolves, whatever was called meanwhile. */
function prepareSound(loadAudio = async () => {}) {
  const sound = {
    isPlaying: false,
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    removePlayBackListener() {},
    removePlaybackEndListener() {},
    setSubscriptionDuration() {},
    startPlayer: () => loadAudio().then(sound.resumePlayer),
    pausePlayer: async () => Object.assign(sound, { isPlaying: false }),
    resumePlayer: async () => Object.assign(sound, { isPlaying: true }),
    stopPlayer: () => sound.pausePlayer(),
  };

  createSound.mockReturnValueOnce(sound);

  return sound;
}

test('reports the position in seconds', async () => {
  const sound = prepareSound();

  await player.startPlayback(URL, listeners);
  sound.addPlayBackListener.mock.lastCall[0]({ currentPosition: 2500, duration: 6000 });

  expect(listeners.onProgress).toHaveBeenCalledWith(2.5);
});

test('reports the end once', async () => {
  const sound = prepareSound();

  await player.startPlayback(URL, listeners);
  sound.addPlaybackEndListener.mock.lastCall[0]();
  await player.stopPlayback();

  expect(listeners.onEnd).toHaveBeenCalledTimes(1);
});

test('pauses and resumes', async () => {
  const sound = prepareSound();

  await player.startPlayback(URL, listeners);
  await player.pausePlayback();
  expect(sound.isPlaying).toBe(false);

  await player.resumePlayback();
  expect(sound.isPlaying).toBe(true);
});

test('a second recording ends the first', async () => {
  const sounds = [prepareSound(), prepareSound()];

  await player.startPlayback(URL, listeners);
  await player.startPlayback(URL, { onEnd() {}, onProgress() {} });

  expect(sounds.map((sound) => sound.isPlaying)).toEqual([false, true]);
  expect(listeners.onEnd).toHaveBeenCalledTimes(1);
});

test('a recording that is stopped while it loads does not play', async () => {
  const sound = prepareSound(() => player.stopPlayback());

  await player.startPlayback(URL, listeners);

  expect(sound.isPlaying).toBe(false);
});

test('a failure has a reason, and does not reveal the signed URL', async () => {
  prepareSound(() => Promise.reject(new Error(`Cannot open ${URL}`)));

  await expect(player.startPlayback(URL, listeners)).rejects.toMatchObject({
    message: expect.not.stringContaining('secret'),
    details: { reason: 'messages.playbackFailed' },
  });
});
