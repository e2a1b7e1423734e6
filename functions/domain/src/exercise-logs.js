import { compareNewestVersionFirst, findPlanActiveAt, getDailySetCount, PRESCRIPTION_RANGES } from './plans.js';

export const MAX_SETS_DONE = PRESCRIPTION_RANGES.sets.max * PRESCRIPTION_RANGES.timesPerDay.max;
export const EMPTY_EXERCISE_LOG = { doneItemIds: [], setsDoneByItemId: {} };

export const getSetsDone = (log, item) => log.setsDoneByItemId[item.id] ?? 0;

export const isItemDone = (log, item) => log.doneItemIds.includes(item.id);

export const countDoneItems = (log, items) => items.filter((item) => isItemDone(log, item)).length;

function replaceItem(log, item, { isDone, setsDone }) {
  const otherDoneItemIds = log.doneItemIds.filter((itemId) => itemId !== item.id);
  const setsEntries = Object.entries({ ...log.setsDoneByItemId, [item.id]: setsDone });

  return {
    doneItemIds: isDone ? [...otherDoneItemIds, item.id] : otherDoneItemIds,
    setsDoneByItemId: Object.fromEntries(setsEntries.filter(([, setCount]) => setCount > 0)),
  };
}

export const getItemProgress = (log, item) => ({ isDone: isItemDone(log, item), setsDone: getSetsDone(log, item) });

/** progressByItemId maps an item id to a getItemProgress result. Other items keep their progress. */
export const applyItemProgress = (log, progressByItemId) =>
  Object.entries(progressByItemId).reduce((nextLog, [id, progress]) => replaceItem(nextLog, { id }, progress), log);

/** Marking an item done fills in the day's full count, and clearing the mark removes its sets. */
export const setItemDone = (log, item, isDone) =>
  replaceItem(log, item, { isDone, setsDone: isDone ? Math.max(getDailySetCount(item), getSetsDone(log, item)) : 0 });

/** An item becomes done at the day's full count, and stays done until its count is lowered to 0. */
export function setSetsDone(log, item, setsDone) {
  const isDone = setsDone >= getDailySetCount(item) || (setsDone > 0 && isItemDone(log, item));

  return replaceItem(log, item, { isDone, setsDone: Math.min(setsDone, MAX_SETS_DONE) });
}

const findNewestItem = (plans, itemId) =>
  [...plans]
    .sort(compareNewestVersionFirst)
    .flatMap((plan) => plan.items)
    .find((item) => item.id === itemId);

/** Returns the items of the plan active at `dayEndAt`, then each item of another version that has sets in `log`. */
export function getItemsForDay({ plans, log, dayEndAt }) {
  const activeItems = findPlanActiveAt(plans, dayEndAt)?.items ?? [];
  const removedItems = Object.keys(log.setsDoneByItemId)
    .filter((itemId) => !activeItems.some((item) => item.id === itemId))
    .flatMap((itemId) => findNewestItem(plans, itemId) ?? []);

  return [...activeItems, ...removedItems];
}

/** Returns the share of prescribed sets that were done, or null when `items` is empty. Extra sets do not count. */
export function calculateAdherencePercent(log, items) {
  const prescribedCount = items.reduce((total, item) => total + getDailySetCount(item), 0);
  const doneCount = items.reduce((total, item) => total + Math.min(getSetsDone(log, item), getDailySetCount(item)), 0);

  return prescribedCount === 0 ? null : Math.round((100 * doneCount) / prescribedCount);
}
