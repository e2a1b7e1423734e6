import { summarizeMessage } from '@bendwell/domain/messages';
import { MINUTE_MS } from '@bendwell/domain/time';

import { BASE_DOCUMENTS, buildSummary, NOW, PATIENT_ID, PATIENT_PATH } from './sample-study';

const getSenderFields = (senderId) => {
  const { displayName, role } = BASE_DOCUMENTS[`users/${senderId}`];

  return { senderId, senderName: displayName, senderRole: role };
};

/**
 * Returns the documents of `messages`, which are oldest first, with the summary that the trigger would write.
 * By default they are texts from Priya, a minute apart and ending at 9:00, with the ids message-1, message-2 and so on.
 */
export function buildThread(messages) {
  const documents = messages.map(({ senderId = 'priya', ...fields }, index) => ({
    id: `message-${index + 1}`,
    ...getSenderFields(senderId),
    kind: 'text',
    body: null,
    mediaKey: null,
    durationSec: null,
    sentAt: NOW - (60 + messages.length - 1 - index) * MINUTE_MS,
    ...fields,
  }));
  const lastMessage = documents.at(-1);

  return {
    ...Object.fromEntries(documents.map(({ id, ...fields }) => [`${PATIENT_PATH}/messages/${id}`, fields])),
    ...buildSummary({ lastMessageAt: lastMessage.sentAt, lastMessage: summarizeMessage(lastMessage) }),
  };
}

/** The bodies run from "Message 1", the oldest. */
export const buildNumberedThread = (messageCount) =>
  buildThread(Array.from({ length: messageCount }, (_, index) => ({ body: `Message ${index + 1}` })));

export const buildReadCursor = (userId, lastReadAt) => ({
  [`${PATIENT_PATH}/readCursors/${userId}`]: { userId, patientId: PATIENT_ID, lastReadAt },
});
