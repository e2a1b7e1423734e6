import { AppError } from '@/errors/app-error';

// Each phone encodes its picture once for every other participant, on what may be poor Wi-Fi.
const VIDEO_FORMAT = { width: 640, height: 480, frameRate: 24 };

// react-native-webrtc resets any constraint that applyConstraints omits, so a flip repeats the format.
export const buildVideoConstraints = (isFrontCamera) => ({
  ...VIDEO_FORMAT,
  facingMode: isFrontCamera ? 'user' : 'environment',
});

const createCaptureError = (message) => new AppError('refused', message, { reason: 'calls.devicesUnavailable' });

/** Resolves with a stream that has both a camera and a microphone track, or holds neither device. */
export async function captureLocalStream({ mediaDevices, releaseStream }) {
  const stream = await mediaDevices.getUserMedia({ audio: true, video: buildVideoConstraints(true) }).catch((error) => {
    throw createCaptureError(`getUserMedia failed with ${error.name}`);
  });

  // react-native-webrtc resolves with one track when the other's permission is denied.
  if (stream.getAudioTracks().length === 0 || stream.getVideoTracks().length === 0) {
    releaseStream(stream);
    throw createCaptureError('getUserMedia did not return both an audio and a video track');
  }

  return stream;
}
