import { getSetsDone, setSetsDone } from '@bendwell/domain/exercise-logs';
import { createSlice } from '@reduxjs/toolkit';

import { saveExerciseLog, selectOwnExerciseLog } from '@/store/exercise-logs-slice';
import { selectCanRecord } from '@/store/patients-slice';
import { getLocalDate } from '@/utils/local-dates';

export const guidedSessionSlice = createSlice({
  name: 'guidedSession',
  initialState: { checkpoint: null, isMuted: false },
  reducers: {
    checkpointChanged(state, { payload: checkpoint }) {
      state.checkpoint = checkpoint;
    },
    muteToggled(state) {
      state.isMuted = !state.isMuted;
    },
  },
  selectors: {
    selectCheckpoint: ({ checkpoint }, date) => (checkpoint?.date === date ? checkpoint : null),
    selectIsMuted: (state) => state.isMuted,
  },
});

const { checkpointChanged } = guidedSessionSlice.actions;

export const { muteToggled } = guidedSessionSlice.actions;
export const { selectCheckpoint, selectIsMuted } = guidedSessionSlice.selectors;

/** Records the rep that led to nextStep: in the checkpoint, and in today's log when it completed a set. */
export const recordCompletedRep =
  (item, nextStep) =>
  async (dispatch, getState, { clock }) => {
    if (!selectCanRecord(getState())) {
      return;
    }

    const date = getLocalDate(clock.getTime());
    const addSet = (log) => setSetsDone(log, item, getSetsDone(log, item) + 1);
    const pendingSave = nextStep.repIndex === 0 ? dispatch(saveExerciseLog(date, addSet)) : null;
    const log = selectOwnExerciseLog(getState(), date);
    const checkpoint = { date, itemId: item.id, repIndex: nextStep.repIndex, setsDone: getSetsDone(log, item) };

    dispatch(checkpointChanged(nextStep.phase === 'finished' ? null : checkpoint));
    await pendingSave;
  };
