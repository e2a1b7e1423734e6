import { AppError } from '@/errors/app-error';

/** An audioPlayer that plays through the browser. */
export function createBrowserAudioPlayer() {
  const audio = new Audio();
  let listeners = null;

  async function stopPlayback() {
    audio.pause();
    listeners?.onEnd();
    listeners = null;
  }

  audio.addEventListener('ended', stopPlayback);
  audio.addEventListener('timeupdate', () => listeners?.onProgress(audio.currentTime));

  return {
    async startPlayback(uri, nextListeners) {
      await stopPlayback();
      listeners = nextListeners;
      audio.src = uri;

      try {
        await audio.play();
      } catch (error) {
        // AbortError means that playback was stopped or replaced while it loaded.
        if (error.name !== 'AbortError') {
          await stopPlayback();
          throw new AppError('unavailable', error.message, { reason: 'messages.playbackFailed' });
        }
      }
    },

    pausePlayback: async () => audio.pause(),
    resumePlayback: () => audio.play(),
    stopPlayback,
  };
}
