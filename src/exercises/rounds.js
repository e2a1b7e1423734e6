import { getSetsDone, isItemDone } from '@bendwell/domain/exercise-logs';
import { getDailySetCount } from '@bendwell/domain/plans';

/** A round is all of an item's sets, once. A day has timesPerDay rounds. */
export const countRoundsDone = (log, item) => Math.floor(getSetsDone(log, item) / item.sets);

export const listPendingItems = (log, items) => items.filter((item) => !isItemDone(log, item));

/** A checkpoint no longer applies once the item's sets were edited or its reps were lowered past it. */
const isCheckpointValid = (checkpoint, log, item) =>
  checkpoint?.itemId === item.id && checkpoint.setsDone === getSetsDone(log, item) && checkpoint.repIndex < item.reps;

/** `checkpoint` is the day's { itemId, setsDone, repIndex }, or null. */
export const getStartPosition = (log, item, checkpoint) => ({
  repIndex: isCheckpointValid(checkpoint, log, item) ? checkpoint.repIndex : 0,
  setIndex: getSetsDone(log, item) % item.sets,
});

export const isMidRound = ({ repIndex, setIndex }) => repIndex > 0 || setIndex > 0;

/** Returns the interrupted item, or else the first pending item with the fewest rounds. Null once all are done. */
export function findNextItem(log, items, checkpoint) {
  const pendingItems = listPendingItems(log, items);
  const minRoundCount = Math.min(...pendingItems.map((item) => countRoundsDone(log, item)));

  return (
    pendingItems.find((item) => isCheckpointValid(checkpoint, log, item)) ??
    pendingItems.find((item) => countRoundsDone(log, item) === minRoundCount) ??
    null
  );
}

/** Returns firstItem, then each pending item that is not a round ahead of it, continuing in plan order. */
export function listSessionItems(log, items, firstItem) {
  const firstIndex = items.indexOf(firstItem);
  const otherItems = [...items.slice(firstIndex + 1), ...items.slice(0, firstIndex)];
  const isDue = (item) => countRoundsDone(log, item) <= countRoundsDone(log, firstItem);

  return [firstItem, ...listPendingItems(log, otherItems).filter(isDue)];
}

/** Returns 0 to 1. Each item has an equal share, which its sets fill. */
export function calculateDayProgress(log, items) {
  const getFraction = (item) =>
    isItemDone(log, item) ? 1 : Math.min(getSetsDone(log, item) / getDailySetCount(item), 1);

  return items.reduce((total, item) => total + getFraction(item), 0) / items.length;
}
