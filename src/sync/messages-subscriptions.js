import { createNewestMessagesQuery, createOwnCursorsQuery, createThreadCursorsQuery } from '@/api/messages-api';
import { receiveNewestPage, selectNewestSentAt, threadCursorsReceived } from '@/store/messages-slice';
import { ownCursorsReceived } from '@/store/read-cursors-slice';

export const createMessagesSubscription = (patientId) => ({
  key: `messages/${patientId}`,
  patientId,
  getQuery: (state) => createNewestMessagesQuery(patientId, selectNewestSentAt(state, patientId)),
  createAction: (messages) => receiveNewestPage(patientId, messages),
});

export const createOwnCursorsSubscription = (userId) => ({
  key: 'ownReadCursors',
  getQuery: () => createOwnCursorsQuery(userId),
  createAction: ownCursorsReceived,
});

/** What an open thread shows: its newest page, and how far each member has read. */
export const createThreadSubscriptions = (patientId) => [
  createMessagesSubscription(patientId),
  {
    key: `readCursors/${patientId}`,
    patientId,
    getQuery: () => createThreadCursorsQuery(patientId),
    createAction: (cursors) => threadCursorsReceived({ patientId, cursors }),
  },
];
