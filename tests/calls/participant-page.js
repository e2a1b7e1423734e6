// The script of one participant's page: the release call service on Chromium's WebRTC, with the emulators behind it.
import { inMemoryPersistence } from 'firebase/auth';

import { createFirebaseClient } from '@/api/firebase-client';
import { createWebRtcCallService } from '@/call/webrtc-call-service';

import { connectEmulators } from '../../dev/connect-emulators';
import { ENVIRONMENTS } from '../../dev/environments';

const CONFIGURATIONS_BY_TRANSPORT = { direct: { iceServers: [] }, relay: { iceTransportPolicy: 'relay' } };

const connections = [];
const faults = [];
const localStreams = new Set();
const videosByStream = new Map();
let transport;
let state;

class ObservedPeerConnection {
  constructor(configuration) {
    const connection = new RTCPeerConnection({ ...configuration, ...CONFIGURATIONS_BY_TRANSPORT[transport] });

    connections.push(connection);

    return connection;
  }
}

const firebase = createFirebaseClient(
  connectEmulators({ authPersistence: inMemoryPersistence, ports: ENVIRONMENTS.e2e.ports }),
);
const callService = createWebRtcCallService({
  audioSession: { start() {}, stop() {} },
  crashReporter: { captureError: (error) => faults.push(String(error)) },
  firebase,
  mediaDevices: navigator.mediaDevices,
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
  RTCPeerConnection: ObservedPeerConnection,
});

// Chromium decodes audio only while an element plays it.
function playStream(stream) {
  if (stream && !videosByStream.has(stream)) {
    videosByStream.set(stream, Object.assign(document.createElement('video'), { autoplay: true, srcObject: stream }));
  }
}

callService.subscribeToCallState((nextState) => {
  state = nextState;
  state.participants.forEach(({ stream }) => playStream(stream));

  if (state.localStream) {
    localStreams.add(state.localStream);
  }
});

/** Returns the totals received from userId on the current connection, or null while there is none. */
async function readReception(userId) {
  const sender = state.participants.find((other) => other.userId === userId && other.status === 'connected');

  if (!sender) {
    return null;
  }

  const [track] = sender.stream.getTracks();
  const connection = connections.find((other) => other.getReceivers().some((receiver) => receiver.track === track));
  const report = await connection.getStats();
  const findStats = (type, kind) => [...report.values()].find((stats) => stats.type === type && stats.kind === kind);
  const candidatePair = report.get(findStats('transport').selectedCandidatePairId);

  return {
    audioEnergy: findStats('inbound-rtp', 'audio')?.totalAudioEnergy ?? 0,
    audioDurationSec: findStats('inbound-rtp', 'audio')?.totalSamplesDuration ?? 0,
    frameCount: findStats('inbound-rtp', 'video')?.framesDecoded ?? 0,
    isRelayed: report.get(candidatePair.localCandidateId).relayProtocol !== undefined,
  };
}

const readState = () => ({
  status: state.status,
  reason: state.error?.details?.reason,
  faults,
  mutedUserIds: state.participants.filter(({ isMuted }) => isMuted).map(({ userId }) => userId),
  userIds: state.participants.map(({ userId }) => userId),
  liveStreamCount: [...localStreams].filter((stream) => stream.active).length,
  openConnectionCount: connections.filter((connection) => connection.signalingState !== 'closed').length,
});

window.participant = {
  join: callService.join,
  leave: callService.leave,
  mute: callService.mute,
  readReception,
  readState,
  signIn: firebase.signIn,

  /** Imitates a change of network: the media ends, and the dead connection still accepts late candidates. */
  cutConnections() {
    for (const connection of connections) {
      connection.addIceCandidate = async () => {};

      connection.close();
    }
  },

  setTransport(nextTransport) {
    transport = nextTransport;
  },
};
