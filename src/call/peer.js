import { createConnectionAttempt } from '@/call/connection-attempt';
import { createSignalingChannel } from '@/call/signaling-channel';

const IDLE_PEER_STATE = { status: 'idle', stream: null };
const RETRY_INTERVAL_MS = 15_000;
// 45 s outlasts presence, so someone whose phone has died leaves the call and does not make it fail.
const FAILURE_RETRY_COUNT = 3;

/**
 * The link to one other session. Of each pair the lower user id sends the offer, and repeats it on a new connection
 * for as long as the two are not connected. That recovers from a lost message and from a change of network.
 */
export function createPeer(session, remotePresence, onChange) {
  const isOfferer = session.userId < remotePresence.id;
  const channel = createSignalingChannel(session, remotePresence, handleMessage);
  let state = IDLE_PEER_STATE;
  let attempt = null;
  let attemptNumber = 0;
  let retryTimer;

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange();
  }

  function startAttempt(nextAttemptNumber) {
    attempt?.close();
    attemptNumber = nextAttemptNumber;
    attempt = createConnectionAttempt(session, {
      onSignal: (signal) => channel.sendMessage({ ...signal, attemptNumber: nextAttemptNumber }),
      onStateChange: (connectionState) => (connectionState === 'connected' ? markConnected() : markDisconnected()),
      onStream: (stream) => updateState({ stream }),
    });
  }

  function offerConnection() {
    if (isOfferer) {
      startAttempt(attemptNumber + 1);
      attempt.sendOffer();
    }
  }

  function scheduleRetry(retryCount) {
    retryTimer = setTimeout(() => {
      offerConnection();
      scheduleRetry(retryCount + 1);

      if (retryCount === FAILURE_RETRY_COUNT) {
        updateState({ status: 'failed' });
      }
    }, RETRY_INTERVAL_MS);
  }

  function markConnected() {
    clearTimeout(retryTimer);
    updateState({ status: 'connected' });
  }

  function markDisconnected() {
    if (state.status === 'connected') {
      scheduleRetry(1);
      updateState({ status: 'reconnecting' });
    }
  }

  function handleMessage(message) {
    if (message.description?.type === 'offer' && message.attemptNumber > attemptNumber) {
      startAttempt(message.attemptNumber);
      markDisconnected();
    }

    if (message.attemptNumber === attemptNumber) {
      attempt?.applySignal(message);
    }
  }

  return {
    deliverMessages: channel.deliverMessages,
    getState: () => state,

    connect() {
      if (state.status === 'idle') {
        state = { ...state, status: 'connecting' };
        offerConnection();
        scheduleRetry(1);
      }
    },

    disconnect() {
      state = IDLE_PEER_STATE;
      clearTimeout(retryTimer);
      attempt?.close();
      attempt = null;
    },
  };
}
