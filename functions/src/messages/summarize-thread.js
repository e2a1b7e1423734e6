import { summarizeMessage } from '@bendwell/domain/messages';

// A thread is ordered by sentAt, then by id.
function isNewest(message, { lastMessage, lastMessageAt }) {
  if (!lastMessage) {
    return true;
  }

  return message.sentAt === lastMessageAt ? message.id > lastMessage.id : message.sentAt > lastMessageAt;
}

/** Keeps the newest message in the summary. A message never changes, so the event's copy cannot be stale. */
export const summarizeThread = ({ database }, { after: message, params: { patientId } }) =>
  database.runTransaction(async (transaction) => {
    const path = `patientSummaries/${patientId}`;
    const summary = await transaction.readDocument(path);

    if (summary && isNewest(message, summary)) {
      transaction.updateDocument(path, { lastMessageAt: message.sentAt, lastMessage: summarizeMessage(message) });
    }
  });
