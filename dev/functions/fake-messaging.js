import { randomUUID } from 'node:crypto';

const getQueuePath = (pushToken) => `fakePushTokens/${pushToken}/pushes`;

/** Stands in for Firebase Messaging. It queues each message in the Firestore emulator, for the preview to collect. */
export const createFakeMessaging = (database) => ({
  async send(message) {
    const messageId = randomUUID();

    await database.writeDocument(`${getQueuePath(message.token)}/${messageId}`, {
      json: JSON.stringify(message),
      sentAt: Date.now(),
    });

    return messageId;
  },

  /** Returns the messages sent to pushToken, oldest first. */
  async readSentMessages(pushToken) {
    const pushes = await database.readDocuments({ collection: getQueuePath(pushToken), orderBy: [['sentAt', 'asc']] });

    return pushes.map(({ json }) => JSON.parse(json));
  },
});
