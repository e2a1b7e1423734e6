const createTrack = (kind) => ({ kind, enabled: true, applyConstraints: jest.fn(async () => {}), stop: jest.fn() });

/** A stream with the methods of react-native-webrtc's MediaStream that the app uses. */
export function createStubStream(kinds = ['audio', 'video']) {
  const tracks = kinds.map(createTrack);

  return {
    getAudioTracks: () => tracks.filter(({ kind }) => kind === 'audio'),
    getTracks: () => tracks,
    getVideoTracks: () => tracks.filter(({ kind }) => kind === 'video'),
    release: jest.fn(),
    toURL: () => 'stream-url',
  };
}

/** An RTCPeerConnection that carries no media. Its state changes only through setConnectionState. */
export function createStubConnection() {
  const listenersByEvent = {};

  const connection = {
    addEventListener: (eventName, listener) => Object.assign(listenersByEvent, { [eventName]: listener }),
    addTrack: jest.fn(),
    close: jest.fn(),
    createAnswer: async () => ({ type: 'answer', sdp: 'answer-sdp' }),
    createOffer: async () => ({ type: 'offer', sdp: 'offer-sdp' }),
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),

    setConnectionState(connectionState) {
      connection.connectionState = connectionState;
      listenersByEvent.connectionstatechange();
    },
  };

  return connection;
}
