import { createDeltaFilters } from '@/api/delta-filters';
import { writeUnlessCurrent } from '@/api/write-unless-current';

export const MESSAGE_PAGE_SIZE = 50;

const getMessagesPath = (patientId) => `patients/${patientId}/messages`;

const getCursorsPath = (patientId) => `patients/${patientId}/readCursors`;

/** newestSentAt, when given, leaves out the messages that the phone has already stored. */
export const createNewestMessagesQuery = (patientId, newestSentAt) => ({
  collection: getMessagesPath(patientId),
  where: createDeltaFilters('sentAt', newestSentAt),
  orderBy: [
    ['sentAt', 'desc'],
    ['__name__', 'desc'],
  ],
  limit: MESSAGE_PAGE_SIZE,
});

export const createThreadCursorsQuery = (patientId) => ({ collection: getCursorsPath(patientId) });

export const createOwnCursorsQuery = (userId) => ({
  collectionGroup: 'readCursors',
  where: [['userId', '==', userId]],
});

export const readMessage = (firebase, { patientId, id }) =>
  firebase.readDocument(`${getMessagesPath(patientId)}/${id}`);

export const readMessagesBefore = (firebase, patientId, { id, sentAt }) =>
  firebase.readDocuments({ ...createNewestMessagesQuery(patientId), startAfter: [sentAt, id] });

export const countUnreadMessages = (firebase, userId, { lastReadAt, patientId }) =>
  firebase.countDocuments({
    collection: getMessagesPath(patientId),
    where: [
      ['sentAt', '>', lastReadAt],
      ['senderId', '!=', userId],
    ],
    // Selects the index that starts with sentAt, so that only messages after lastReadAt are scanned.
    orderBy: [['sentAt', 'asc']],
  });

/** Returns the stored message when an earlier attempt wrote it, and null otherwise. */
export const writeMessage = (firebase, { patientId, id, fields }, signal) =>
  writeUnlessCurrent(firebase, {
    path: `${getMessagesPath(patientId)}/${id}`,
    fields,
    isCurrent: (storedMessage) => storedMessage.senderId === fields.senderId,
    serverTimeField: 'sentAt',
    signal,
  });

export const writeReadCursor = ({ firebase }, { ownerId, patientId, fields: { lastReadAt } }, signal) =>
  writeUnlessCurrent(firebase, {
    path: `${getCursorsPath(patientId)}/${ownerId}`,
    fields: { userId: ownerId, patientId, lastReadAt },
    isCurrent: (storedCursor) => storedCursor.lastReadAt >= lastReadAt,
    signal,
  });
