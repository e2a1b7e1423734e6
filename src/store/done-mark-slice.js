import { applyItemProgress, getItemProgress, setItemDone } from '@bendwell/domain/exercise-logs';
import { createSlice } from '@reduxjs/toolkit';

import { saveExerciseLog, selectOwnExerciseLog } from '@/store/exercise-logs-slice';

const DOUBLE_PRESS_INTERVAL_MS = 600;

/** Holds the latest "Mark as done", so that Undo can restore the sets that it replaced. */
export const doneMarkSlice = createSlice({
  name: 'doneMark',
  initialState: { itemId: null, logUpdatedAt: null, markedAt: 0, previousProgress: null },
  reducers: { itemMarked: (state, { payload: mark }) => mark },
});

/** Returns the item's progress before its mark, or null unless that mark is the latest edit of the day's log. */
export function selectProgressBeforeMark(state, date, item) {
  const { itemId, logUpdatedAt, previousProgress } = state.doneMark;

  return itemId === item.id && logUpdatedAt === selectOwnExerciseLog(state, date).updatedAt ? previousProgress : null;
}

/** Resolves with false for the second press of a double press, which lands on the exercise that has moved up. */
export const markItemDone =
  (date, item) =>
  async (dispatch, getState, { clock }) => {
    const markedAt = clock.getTime();

    if (Math.abs(markedAt - getState().doneMark.markedAt) < DOUBLE_PRESS_INTERVAL_MS) {
      return false;
    }

    const previousProgress = getItemProgress(selectOwnExerciseLog(getState(), date), item);
    const pendingSave = dispatch(saveExerciseLog(date, (log) => setItemDone(log, item, true)));
    const logUpdatedAt = selectOwnExerciseLog(getState(), date).updatedAt;

    dispatch(doneMarkSlice.actions.itemMarked({ itemId: item.id, logUpdatedAt, markedAt, previousProgress }));
    await pendingSave;

    return true;
  };

/** Without previousProgress, the item's sets are cleared. */
export const unmarkItem = (date, item, previousProgress) =>
  saveExerciseLog(date, (log) =>
    previousProgress ? applyItemProgress(log, { [item.id]: previousProgress }) : setItemDone(log, item, false),
  );
