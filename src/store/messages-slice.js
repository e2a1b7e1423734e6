import { createSelector, createSlice } from '@reduxjs/toolkit';

import { MESSAGE_PAGE_SIZE } from '@/api/messages-api';
import { captureFault } from '@/errors/capture-fault';
import {
  createQueuedItemsSelector,
  outboxItemAcknowledged,
  outboxItemRemoved,
  selectOwnOutboxItems,
} from '@/store/outbox-slice';
import { patientCachesRemoved } from '@/store/shared-actions';
import { indexById } from '@/utils/index-by-id';

// Both lists are newest first. acknowledgedMessages are on the server, and the listener has yet to deliver them.
const EMPTY_THREAD = { hasLoaded: false, newestPage: [], acknowledgedMessages: [], lastReadAtByUserId: {} };

/** True when newestPage omits no message that was sent after `instant`. */
export const isCompleteSince = (newestPage, instant) =>
  newestPage.length < MESSAGE_PAGE_SIZE || newestPage.at(-1).sentAt <= instant;

const compareNewestFirst = (first, second) => second.sentAt - first.sentAt || (first.id < second.id ? 1 : -1);

const omitDelivered = (messages, newestPage) =>
  messages.filter(
    ({ id, sentAt }) => isCompleteSince(newestPage, sentAt) && !newestPage.some((message) => message.id === id),
  );

function getThread(state, patientId) {
  state.threadsByPatientId[patientId] ??= { ...EMPTY_THREAD };

  return state.threadsByPatientId[patientId];
}

export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { threadsByPatientId: {} },
  reducers: {
    newestPageReceived(state, { payload: { patientId, messages } }) {
      const thread = getThread(state, patientId);
      // A message never changes, and keeping the stored object spares its row a render.
      const messagesById = indexById([...messages, ...thread.newestPage]);

      thread.hasLoaded = true;
      thread.newestPage = Object.values(messagesById).sort(compareNewestFirst).slice(0, MESSAGE_PAGE_SIZE);
      thread.acknowledgedMessages = omitDelivered(thread.acknowledgedMessages, thread.newestPage);
    },
    threadCursorsReceived(state, { payload: { patientId, cursors } }) {
      getThread(state, patientId).lastReadAtByUserId = Object.fromEntries(
        cursors.map(({ lastReadAt, userId }) => [userId, lastReadAt]),
      );
    },
  },
  extraReducers: (builder) => {
    builder.addCase(outboxItemAcknowledged, (state, { payload: { item, storedDocument } }) => {
      if (item.kind === 'messages') {
        const thread = getThread(state, item.patientId);

        thread.acknowledgedMessages = omitDelivered(
          [storedDocument, ...thread.acknowledgedMessages],
          thread.newestPage,
        );
      }
    });
    builder.addCase(patientCachesRemoved, (state, { payload: patientIds }) => {
      patientIds.forEach((patientId) => delete state.threadsByPatientId[patientId]);
    });
  },
  selectors: {
    selectNewestSentAt: (state, patientId) => state.threadsByPatientId[patientId]?.newestPage[0]?.sentAt ?? 0,
    selectThread: (state, patientId) => state.threadsByPatientId[patientId] ?? EMPTY_THREAD,
    selectThreadsByPatientId: (state) => state.threadsByPatientId,
  },
});

const { newestPageReceived } = messagesSlice.actions;

export const { threadCursorsReceived } = messagesSlice.actions;
export const { selectNewestSentAt, selectThread, selectThreadsByPatientId } = messagesSlice.selectors;

const selectQueuedItems = createQueuedItemsSelector('messages');

const createUnsentMessage = ({ error, fields, id, key, ownerId, status }) => ({
  ...fields,
  id,
  senderId: ownerId,
  sentAt: null,
  outboxKey: key,
  sendError: status === 'failed' ? error : null,
});

/** The signed-in user's queued messages in one thread, newest first. Only a failed one has a sendError. */
export const selectUnsentMessages = createSelector([selectQueuedItems], (items) =>
  items.map(createUnsentMessage).reverse(),
);

export const selectFailedMessageCount = (state, patientId) =>
  selectQueuedItems(state, patientId).filter((item) => item.status === 'failed').length;

/** A queued message that the listener delivers has been sent, even if each of its attempts appeared to fail. */
export const receiveNewestPage = (patientId, messages) => (dispatch, getState) => {
  const messagesById = indexById(messages);

  selectQueuedItems(getState(), patientId)
    .filter((item) => messagesById[item.id])
    .forEach((item) => dispatch(outboxItemAcknowledged({ item, storedDocument: messagesById[item.id] })));

  dispatch(newestPageReceived({ patientId, messages }));
};

/** Takes one of selectUnsentMessages. Returns false when it has been sent since. */
export const deleteUnsentMessage =
  ({ mediaKey, outboxKey }) =>
  (dispatch, getState, services) => {
    if (!selectOwnOutboxItems(getState()).some((item) => item.key === outboxKey)) {
      return false;
    }

    dispatch(outboxItemRemoved(outboxKey));

    // An attempt can have stored the file and then failed to write the message.
    if (mediaKey) {
      services.mediaStore.remove(mediaKey).catch((error) => captureFault(services, error, 'attachments'));
    }

    return true;
  };
