import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { countUnreadMessages } from '@/api/messages-api';
import { bindToAccount } from '@/store/bind-to-account';
import { isCompleteSince, selectThread, selectThreadsByPatientId } from '@/store/messages-slice';
import { selectPatients, selectSummariesById } from '@/store/patients-slice';
import {
  readCursorsSlice,
  selectHasLoadedCursors,
  selectLastReadAt,
  serverCountsReceived,
} from '@/store/read-cursors-slice';
import { selectUserId } from '@/store/session-slice';

const listUnread = (messages, userId, lastReadAt) =>
  messages.filter((message) => message.sentAt > lastReadAt && message.senderId !== userId);

/** Counts from newestPage when it holds every unread message, and otherwise uses the server's latest count. */
function resolveCount({ lastMessageAt, lastReadAt }, { newestPage, serverCount, userId }) {
  if (newestPage[0]?.sentAt === lastMessageAt && isCompleteSince(newestPage, lastReadAt)) {
    return { count: listUnread(newestPage, userId, lastReadAt).length, isStale: false };
  }

  return serverCount?.lastReadAt === lastReadAt
    ? { count: serverCount.count, isStale: serverCount.lastMessageAt !== lastMessageAt }
    : { count: 0, isStale: true };
}

/** Lists { patientId, lastReadAt, lastMessageAt, count, isStale } for each thread with a message after its cursor. */
const selectUnreadRanges = createSelector(
  [selectPatients, selectSummariesById, selectThreadsByPatientId, readCursorsSlice.selectSlice, selectUserId],
  (patients, summariesById, threadsByPatientId, cursors, userId) =>
    (cursors.hasLoaded ? patients : []).flatMap(({ id: patientId }) => {
      const newestPage = threadsByPatientId[patientId]?.newestPage ?? [];
      const serverCount = cursors.serverCountsByPatientId[patientId];
      const range = {
        patientId,
        lastReadAt: cursors.lastReadAtByPatientId[patientId] ?? 0,
        lastMessageAt: Math.max(summariesById[patientId]?.lastMessageAt ?? 0, newestPage[0]?.sentAt ?? 0),
      };

      return range.lastMessageAt > range.lastReadAt
        ? [{ ...range, ...resolveCount(range, { newestPage, serverCount, userId }) }]
        : [];
    }),
);

export const selectStaleUnreadRanges = createSelector([selectUnreadRanges], (ranges) =>
  ranges.filter((range) => range.isStale),
);

export const selectUnreadCountsByPatientId = createSelector(
  [selectUnreadRanges],
  (ranges) => Object.fromEntries(ranges.map(({ count, patientId }) => [patientId, count])),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectUnreadCount = (state, patientId) => selectUnreadCountsByPatientId(state)[patientId] ?? 0;

export const selectTotalUnreadCount = createSelector([selectUnreadRanges], (ranges) =>
  ranges.reduce((total, { count }) => total + count, 0),
);

/** The unread messages of the thread's newest page, newest first. */
export const selectUnreadMessages = createSelector(
  [selectThread, selectUserId, selectLastReadAt, selectHasLoadedCursors],
  ({ newestPage }, userId, lastReadAt, hasLoaded) => (hasLoaded ? listUnread(newestPage, userId, lastReadAt) : []),
);

export const refreshUnreadCounts = () =>
  bindToAccount(async (dispatch, getState, { firebase }) => {
    const userId = selectUserId(getState());
    const countRange = async (range) => ({ ...range, count: await countUnreadMessages(firebase, userId, range) });

    dispatch(serverCountsReceived(await Promise.all(selectStaleUnreadRanges(getState()).map(countRange))));
  });
