/** A silent player that a test moves with setPosition, and ends with stopPlayback. */
export function createFakeAudioPlayer() {
  let playback = null;

  async function stopPlayback() {
    playback?.onEnd();
    playback = null;
  }

  return {
    async startPlayback(uri, listeners) {
      await stopPlayback();
      playback = { ...listeners, isPaused: false, uri };
    },

    async pausePlayback() {
      playback.isPaused = true;
    },

    async resumePlayback() {
      playback.isPaused = false;
    },

    stopPlayback,
    getPlayingUri: () => (playback && !playback.isPaused ? playback.uri : null),
    setPosition: (positionSec) => playback.onProgress(positionSec),
  };
}
