import { EMPTY_EXERCISE_LOG } from '@bendwell/domain/exercise-logs';

import { createRecordsSlice } from '@/store/create-records-slice';
import { queueRecord } from '@/store/queue-record';
import { selectUser } from '@/store/session-slice';

export const exerciseLogRecords = createRecordsSlice({
  name: 'exerciseLogs',
  compareRecords: (first, second) => (first.date < second.date ? 1 : -1),
});

export const { selectRecordsById: selectExerciseLogsByDate } = exerciseLogRecords;

export const selectExerciseLog = (state, patientId, date) =>
  selectExerciseLogsByDate(state, patientId)[date] ?? EMPTY_EXERCISE_LOG;

export const selectOwnExerciseLog = (state, date) => selectExerciseLog(state, selectUser(state)?.patientId, date);

/** Queues updateLog(currentLog) as the signed-in patient's log for `date`. */
export const queueExerciseLog = (date, updateLog) => (dispatch, getState) => {
  const previousRecord = selectExerciseLogsByDate(getState(), selectUser(getState()).patientId)[date];
  const { doneItemIds, setsDoneByItemId } = updateLog(previousRecord ?? EMPTY_EXERCISE_LOG);

  dispatch(
    queueRecord({ kind: 'exerciseLogs', id: date, values: { date, doneItemIds, setsDoneByItemId }, previousRecord }),
  );
};

/** As queueExerciseLog, and resolves once the log is stored on the phone. */
export const saveExerciseLog =
  (date, updateLog) =>
  (dispatch, getState, { flushStore }) => {
    dispatch(queueExerciseLog(date, updateLog));

    return flushStore();
  };
