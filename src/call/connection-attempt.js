import { createTaskQueue } from '@/utils/create-task-queue';

/**
 * Negotiates one RTCPeerConnection. A signal is { description } or { candidate }.
 * Nothing is reported after close(), when the library rejects whatever was still running.
 */
export function createConnectionAttempt(session, { onSignal, onStateChange, onStream }) {
  const { iceServers, localStream, reportFault, RTCPeerConnection } = session;
  const connection = new RTCPeerConnection({ bundlePolicy: 'max-bundle', iceServers });
  let isClosed = false;

  const ignoreAfterClose = (callback) => (value) => (isClosed ? undefined : callback(value));
  const enqueueTask = createTaskQueue(ignoreAfterClose(reportFault));
  const enqueueStep = (step) => enqueueTask(ignoreAfterClose(step));
  const addListener = (eventName, listener) => connection.addEventListener(eventName, ignoreAfterClose(listener));

  async function sendDescription({ sdp, type }) {
    await connection.setLocalDescription({ sdp, type });
    onSignal({ description: { sdp, type } });
  }

  async function applyDescription(description) {
    await connection.setRemoteDescription(description);

    if (description.type === 'offer') {
      await sendDescription(await connection.createAnswer());
    }
  }

  // The queue sends each candidate after its description, which the other side has to apply first.
  addListener('icecandidate', ({ candidate }) => candidate && enqueueStep(() => onSignal({ candidate })));
  addListener('connectionstatechange', () => onStateChange(connection.connectionState));
  addListener('track', ({ streams: [stream] }) => onStream(stream));
  localStream.getTracks().forEach((track) => connection.addTrack(track, localStream));

  return {
    applySignal: ({ candidate, description }) =>
      enqueueStep(() => (description ? applyDescription(description) : connection.addIceCandidate(candidate))),

    close() {
      isClosed = true;
      connection.close();
    },

    sendOffer: () => enqueueStep(async () => sendDescription(await connection.createOffer())),
  };
}
