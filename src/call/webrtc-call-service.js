import { getCallCredentials } from '@/api/signaling-api';
import { getCallStatus, IDLE_CALL_STATE } from '@/call/call-state';
import { buildVideoConstraints, captureLocalStream } from '@/call/local-media';
import { openRoom } from '@/call/room';
import { AppError } from '@/errors/app-error';
import { captureFault } from '@/errors/capture-fault';
import { createId } from '@/utils/create-id';

/**
 * A CallService without its view. `dependencies` is { crashReporter, firebase, mediaDevices, RTCPeerConnection,
 * releaseStream(stream), audioSession: { start, stop } }. join never rejects: a failure becomes the status "failed".
 */
export function createWebRtcCallService(dependencies) {
  const { audioSession, firebase, releaseStream, RTCPeerConnection } = dependencies;
  const reportFault = (error) => captureFault(dependencies, error, 'call');
  const listeners = new Set();
  let state = IDLE_CALL_STATE;
  let activeSessionId = null;
  let room = null;
  let previousDeparture = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener(state));
  }

  /** Every way out of a call passes through here, so the camera and microphone are always released. */
  function endSession(finalState) {
    const { localStream } = state;

    activeSessionId = null;

    if (room) {
      previousDeparture = room.close();
      room = null;
      audioSession.stop();
    }

    if (localStream) {
      releaseStream(localStream);
    }

    updateState({ ...IDLE_CALL_STATE, ...finalState });
  }

  function failSession(sessionId, error) {
    if (sessionId === activeSessionId) {
      reportFault(error);
      endSession({ status: 'failed', error });
    }
  }

  function handleParticipants(participants) {
    const status = getCallStatus(participants);

    if (status === 'failed') {
      failSession(activeSessionId, new AppError('timeout', 'No peer connected', { reason: 'calls.unreachable' }));
    } else {
      updateState({ participants, status });
    }
  }

  async function startSession(roomName, sessionId) {
    const localStream = await captureLocalStream(dependencies);

    if (sessionId !== activeSessionId) {
      releaseStream(localStream);
      return;
    }

    updateState({ localStream });
    mute(state.isMuted);

    // The previous session's last write would overwrite this one's presence if it arrived later.
    const [credentials] = await Promise.all([getCallCredentials(firebase, roomName), previousDeparture]);

    if (sessionId === activeSessionId) {
      const session = { ...credentials, firebase, localStream, reportFault, roomName, RTCPeerConnection, sessionId };
      const onError = (error) => failSession(sessionId, error);

      room = openRoom(session, { isMuted: state.isMuted, onError, onParticipantsChange: handleParticipants });
      audioSession.start();
    }
  }

  function mute(isMuted) {
    state.localStream?.getAudioTracks().forEach((track) => {
      track.enabled = !isMuted;
    });
    room?.setMuted(isMuted);
    updateState({ isMuted });
  }

  return {
    async flipCamera() {
      const { isFrontCamera, localStream } = state;

      await localStream.getVideoTracks()[0].applyConstraints(buildVideoConstraints(!isFrontCamera));

      if (localStream === state.localStream) {
        updateState({ isFrontCamera: !isFrontCamera });
      }
    },

    async join(roomName) {
      const sessionId = createId();

      endSession({ status: 'connecting' });
      activeSessionId = sessionId;
      await startSession(roomName, sessionId).catch((error) => failSession(sessionId, error));
    },

    leave: () => endSession({ status: 'idle' }),
    mute,

    /** Calls `listener` with the current state and with each later one. Returns unsubscribe. */
    subscribeToCallState(listener) {
      listeners.add(listener);
      listener(state);

      return () => {
        listeners.delete(listener);
      };
    },
  };
}
