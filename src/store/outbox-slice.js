import { createSelector, createSlice, nanoid } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectUserId } from '@/store/session-slice';

const getOutboxKey = ({ ownerId, kind, id }) => `${ownerId}/${kind}/${id}`;

const PENDING_FIELDS = { status: 'pending', attemptCount: 0, error: null };

// The result of an attempt applies only to the revision that it sent.
function findSameRevision(state, { key, revision }) {
  const item = state.itemsByKey[key];

  return item?.revision === revision ? item : null;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { itemsByKey: {} },
  reducers: {
    outboxItemQueued: {
      prepare: ({ ownerId, kind, id, patientId, fields }) => ({
        payload: { key: getOutboxKey({ ownerId, kind, id }), revision: nanoid(), ownerId, kind, id, patientId, fields },
      }),
      reducer(state, { payload: item }) {
        state.itemsByKey[item.key] = { ...item, ...PENDING_FIELDS };
      },
    },
    /** payload.storedDocument is what the item's sender returned. */
    outboxItemAcknowledged(state, { payload: { item } }) {
      if (findSameRevision(state, item)) {
        delete state.itemsByKey[item.key];
      }
    },
    outboxAttemptFailed(state, { payload: { item, error, isFinal } }) {
      const queuedItem = findSameRevision(state, item);

      if (queuedItem) {
        queuedItem.attemptCount += 1;
        queuedItem.error = error;
        queuedItem.status = isFinal ? 'failed' : 'pending';
      }
    },
    outboxItemRetried(state, { payload: key }) {
      if (state.itemsByKey[key]?.status === 'failed') {
        Object.assign(state.itemsByKey[key], PENDING_FIELDS);
      }
    },
    outboxItemRemoved(state, { payload: key }) {
      delete state.itemsByKey[key];
    },
  },
});

export const { outboxAttemptFailed, outboxItemAcknowledged, outboxItemQueued, outboxItemRemoved, outboxItemRetried } =
  outboxSlice.actions;

/** The signed-in user's items, in the order that they were first queued. */
export const selectOwnOutboxItems = createSelector(
  [(state) => state.outbox.itemsByKey, selectUserId],
  (itemsByKey, userId) => Object.values(itemsByKey).filter((item) => item.ownerId === userId),
);

/** Returns a selector of the user's items of `kind` for a patient. Its result is stable while other items change. */
export const createQueuedItemsSelector = (kind) =>
  createSelector(
    [(state) => selectOwnOutboxItems(state), (state, patientId) => patientId],
    (items, patientId) => items.filter((item) => item.kind === kind && item.patientId === patientId),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
