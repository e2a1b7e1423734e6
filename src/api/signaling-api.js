// A call's roomName is the id of its consultation.
const getParticipantsPath = (roomName) => `consultations/${roomName}/participants`;

const getMessagesPath = (roomName) => `consultations/${roomName}/signalingMessages`;

/** Returns { iceServers, userId }. */
export const getCallCredentials = (firebase, roomName) =>
  firebase.callFunction('getCallCredentials', { consultationId: roomName });

export const createPresenceQuery = (roomName) => ({ collection: getParticipantsPath(roomName) });

/** A sessionId of null means that the user has left. */
export const writePresence = (firebase, { isMuted, roomName, sessionId, userId }) =>
  firebase.writeDocument(
    `${getParticipantsPath(roomName)}/${userId}`,
    { isMuted, sessionId },
    { serverTimeField: 'updatedAt' },
  );

export const createInboxQuery = ({ roomName, sessionId, userId }) => ({
  collection: getMessagesPath(roomName),
  where: [
    ['recipientId', '==', userId],
    ['recipientSessionId', '==', sessionId],
  ],
});

export function writeSignalingMessage(firebase, roomName, message) {
  const messageId = [message.senderSessionId, message.recipientSessionId, message.sequenceNumber].join('_');

  return firebase.writeDocument(`${getMessagesPath(roomName)}/${messageId}`, message);
}
