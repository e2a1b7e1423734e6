import { SECOND_MS } from '@bendwell/domain/time';
import { createSound } from 'react-native-nitro-sound';

import { AppError } from '@/errors/app-error';

const PROGRESS_INTERVAL_SEC = 0.1;

/** Plays one recording at a time. Each has its own native player, so that a late event cannot reach the next one. */
export function createAudioPlayer() {
  let activePlayback = null;

  /** Ends the active playback, if any, and makes nextPlayback the active one. */
  async function replacePlayback(nextPlayback) {
    const playback = activePlayback;

    activePlayback = nextPlayback;

    if (playback) {
      playback.sound.removePlayBackListener();
      playback.sound.removePlaybackEndListener();
      playback.onEnd();
      await playback.sound.stopPlayer();
    }
  }

  async function endIfActive(playback) {
    if (playback === activePlayback) {
      await replacePlayback(null);
    }
  }

  return {
    /** onProgress receives the position in seconds. onEnd is called when playback finishes, fails, stops or is replaced. */
    async startPlayback(uri, { onEnd, onProgress }) {
      const sound = createSound();
      const playback = { onEnd, sound };

      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
      sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition / SECOND_MS));
      sound.addPlaybackEndListener(() => endIfActive(playback));
      await replacePlayback(playback);

      const [{ status }] = await Promise.allSettled([sound.startPlayer(uri)]);

      if (playback !== activePlayback) {
        // iOS ignores a stop that comes while it is downloading, and then starts to play.
        await sound.stopPlayer();
      } else if (status === 'rejected') {
        await replacePlayback(null);
        // The library's message can contain the signed URL, so it is not passed on.
        throw new AppError('unavailable', 'startPlayer failed', { reason: 'messages.playbackFailed' });
      }
    },

    pausePlayback: async () => activePlayback?.sound.pausePlayer(),
    resumePlayback: async () => activePlayback?.sound.resumePlayer(),
    stopPlayback: () => replacePlayback(null),
  };
}
