import { writeSignalingMessage } from '@/api/signaling-api';
import { createTaskQueue } from '@/utils/create-task-queue';

/** Carries JSON messages, in order, between this session and the session of one presence document. */
export function createSignalingChannel(session, remotePresence, onMessage) {
  const enqueueWrite = createTaskQueue(session.reportFault);
  let sentCount = 0;
  let lastReceivedNumber = 0;

  return {
    /** `inbox` is every message to this session, from every sender, including those already delivered. */
    deliverMessages(inbox) {
      const newMessages = inbox
        .filter(({ senderId }) => senderId === remotePresence.id)
        .filter(({ senderSessionId }) => senderSessionId === remotePresence.sessionId)
        .filter(({ sequenceNumber }) => sequenceNumber > lastReceivedNumber)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);

      for (const { payload, sequenceNumber } of newMessages) {
        lastReceivedNumber = sequenceNumber;
        onMessage(JSON.parse(payload));
      }
    },

    sendMessage(content) {
      sentCount += 1;

      const message = {
        senderId: session.userId,
        senderSessionId: session.sessionId,
        recipientId: remotePresence.id,
        recipientSessionId: remotePresence.sessionId,
        sequenceNumber: sentCount,
        payload: JSON.stringify(content),
      };

      enqueueWrite(() => writeSignalingMessage(session.firebase, session.roomName, message));
    },
  };
}
