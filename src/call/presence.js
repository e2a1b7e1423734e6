import { createPresenceQuery, writePresence } from '@/api/signaling-api';
import { MAX_PARTICIPANT_COUNT } from '@/call/call-state';
import { AppError } from '@/errors/app-error';
import { isNetworkError } from '@/errors/error-codes';
import { createTaskQueue } from '@/utils/create-task-queue';

const HEARTBEAT_INTERVAL_MS = 10_000;
const PRESENCE_TIMEOUT_MS = 30_000;

const createRoomFullError = () =>
  new AppError('refused', `The call already has ${MAX_PARTICIPANT_COUNT} participants`, {
    reason: 'calls.full',
    maximum: MAX_PARTICIPANT_COUNT,
  });

const createReplacedError = () =>
  new AppError('refused', 'Another session of this user has joined the call', { reason: 'calls.joinedElsewhere' });

/** Calls onChange with the other participants, from the first snapshot that holds this session. Returns stop. */
function observeParticipants({ firebase, roomName, sessionId, userId }, { onChange, onError, onReplaced }) {
  const reportTimeout = () => onError(new AppError('timeout', `No presence snapshot within ${PRESENCE_TIMEOUT_MS} ms`));
  const joinTimer = setTimeout(reportTimeout, PRESENCE_TIMEOUT_MS);
  let hasJoined = false;

  function handleOwnSession(ownPresence, documents) {
    // Both times are the server's, so a phone with a wrong clock judges them correctly.
    const isPresent = (other) => other.sessionId && ownPresence.updatedAt - other.updatedAt < PRESENCE_TIMEOUT_MS;
    const participants = documents.filter((other) => other.id !== userId && isPresent(other));

    clearTimeout(joinTimer);

    if (!hasJoined && participants.length >= MAX_PARTICIPANT_COUNT) {
      onError(createRoomFullError());
    } else {
      hasJoined = true;
      onChange(participants);
    }
  }

  function handleDocuments(documents) {
    const ownPresence = documents.find(({ id }) => id === userId);

    if (ownPresence?.sessionId === sessionId) {
      handleOwnSession(ownPresence, documents);
    } else if (hasJoined && ownPresence?.sessionId) {
      onReplaced();
    }
  }

  const unsubscribe = firebase.subscribeToDocuments(createPresenceQuery(roomName), handleDocuments, onError);

  return () => {
    clearTimeout(joinTimer);
    unsubscribe();
  };
}

/** Publishes this session until stop(), which resolves once the others have been told. onError ends the call. */
export function startPresence(session, { isMuted, onError, onParticipantsChange }) {
  const { firebase, roomName, sessionId, userId } = session;
  const presence = { isMuted, roomName, sessionId, userId };
  // The next heartbeat repeats a write that the network has lost.
  const enqueueWrite = createTaskQueue((error) => !isNetworkError(error) && onError(error));
  const publishPresence = () => enqueueWrite(() => writePresence(firebase, presence));
  const stopObserving = observeParticipants(session, {
    onChange: onParticipantsChange,
    onError,
    onReplaced: handleReplaced,
  });
  let heartbeatTimer;
  let isReplaced = false;

  function handleReplaced() {
    isReplaced = true;
    onError(createReplacedError());
  }

  async function sendHeartbeat() {
    await publishPresence();

    if (presence.sessionId) {
      heartbeatTimer = setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    }
  }

  sendHeartbeat();

  return {
    setMuted(nextIsMuted) {
      presence.isMuted = nextIsMuted;
      publishPresence();
    },

    stop() {
      presence.sessionId = null;
      clearTimeout(heartbeatTimer);
      stopObserving();

      // After a replacement the document describes the user's other phone.
      return isReplaced ? null : publishPresence();
    },
  };
}
