import { SECOND_MS } from '@bendwell/domain/time';
import { CachesDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { createSound } from 'react-native-nitro-sound';

import { getFileSize } from '@/adapters/file-system';
import { AppError } from '@/errors/app-error';

const RECORDING_PATH = `${CachesDirectoryPath}/voice-message.m4a`;
// Both platforms default to AAC in an MPEG-4 container.
const AUDIO_SETTINGS = { AudioChannels: 1, AudioEncodingBitRate: 64_000, AudioSamplingRate: 44_100 };
const IS_METERING_ENABLED = true;
const PROGRESS_INTERVAL_SEC = 0.1;
// Metering is in dB below full scale, down to -160. A quiet room measures about this.
const SILENCE_DB = -50;

const convertToLevel = (decibels) => Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));

function rejectRecording(error) {
  throw new AppError('refused', `The recorder failed: ${error.message}`, { reason: 'messages.recordingFailed' });
}

export function createAudioRecorder() {
  let activeRecording = null;

  function releaseRecording() {
    const recording = activeRecording;

    activeRecording = null;
    recording?.sound.removeRecordBackListener();

    return recording;
  }

  return {
    /** onProgress receives { elapsedSec, level }, where level is 0 to 1. */
    async startRecording({ onProgress }) {
      const sound = createSound();
      const recording = { elapsedSec: 0, sound };

      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
      await sound.startRecorder(RECORDING_PATH, AUDIO_SETTINGS, IS_METERING_ENABLED).catch(rejectRecording);
      sound.addRecordBackListener(({ currentMetering = SILENCE_DB, currentPosition }) => {
        recording.elapsedSec = currentPosition / SECOND_MS;
        onProgress({ elapsedSec: recording.elapsedSec, level: convertToLevel(currentMetering) });
      });
      activeRecording = recording;
    },

    /** Returns a temporary file, or null when idle, where the library would return the previous recording. */
    async stopRecording() {
      const recording = releaseRecording();

      if (!recording) {
        return null;
      }

      const uri = await recording.sound.stopRecorder().catch(rejectRecording);
      const durationSec = Math.max(1, Math.floor(recording.elapsedSec));

      return { uri, contentType: 'audio/mp4', size: await getFileSize(uri), durationSec };
    },

    async cancelRecording() {
      const recording = releaseRecording();

      if (recording) {
        // Android rejects a stop that comes before any audio, and releases the microphone all the same.
        await Promise.allSettled([recording.sound.stopRecorder()]);
        await unlink(RECORDING_PATH);
      }
    },
  };
}
