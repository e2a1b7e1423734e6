import { createSelector } from '@reduxjs/toolkit';

import { selectCaseload } from '@/store/caseload';

const getLastMessageAt = (row) => row.summary.lastMessageAt ?? 0;

/** The provider's caseload rows, with the most recent message first. */
export const selectInbox = createSelector([selectCaseload], (rows) =>
  [...rows].sort((first, second) => getLastMessageAt(second) - getLastMessageAt(first)),
);
