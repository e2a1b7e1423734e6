import { SECOND_MS } from '@bendwell/domain/time';

const PROGRESS_INTERVAL_MS = 100;
const LEVELS = [0.2, 0.55, 0.8, 0.6, 0.3, 0.7, 0.95, 0.65, 0.4, 0.1, 0.05, 0.45, 0.75, 0.5, 0.85, 0.35, 0.15];

/** Times a recording by `clock`, so that advancing it reaches the limit. Each recording is the same real sample. */
export function createFakeAudioRecorder({ clock, fileBackend }) {
  // Loaded in advance, so that recording works with the network off.
  const sample = fileBackend.loadSample('voice.m4a');
  let startTime = null;
  let timer;

  const getElapsedSec = () => (clock.getTime() - startTime) / SECOND_MS;

  async function cancelRecording() {
    clearInterval(timer);
    startTime = null;
  }

  return {
    async startRecording({ onProgress }) {
      let tickCount = 0;

      startTime = clock.getTime();
      timer = setInterval(() => {
        tickCount += 1;
        onProgress({ elapsedSec: getElapsedSec(), level: LEVELS[tickCount % LEVELS.length] });
      }, PROGRESS_INTERVAL_MS);
    },

    async stopRecording() {
      if (startTime === null) {
        return null;
      }

      const durationSec = Math.max(1, Math.floor(getElapsedSec()));

      await cancelRecording();

      return { ...(await sample), contentType: 'audio/mp4', durationSec };
    },

    cancelRecording,
    isRecording: () => startTime !== null,
  };
}
