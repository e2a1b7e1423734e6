import { createSelector } from '@reduxjs/toolkit';

import { groupIntoSeries, isOperatedKnee } from '@/rom/series';
import { createRecordsSlice } from '@/store/create-records-slice';
import { selectActivePlan } from '@/store/plans-slice';
import { queueRecord } from '@/store/queue-record';

export const romRecords = createRecordsSlice({
  name: 'romReadings',
  compareRecords: (first, second) => first.takenAt - second.takenAt,
});

export const selectHasLoadedReadings = romRecords.selectHasLoaded;

export const selectReading = (state, patientId, id) => romRecords.selectRecordsById(state, patientId)[id] ?? null;

const selectKeptReadings = createSelector([romRecords.selectRecords], (readings) =>
  readings.filter((reading) => reading.discardedAt === null),
);

export const selectFailedReadings = createSelector([romRecords.selectRecords], (readings) =>
  readings.filter((reading) => reading.syncState === 'failed'),
);

export const selectLatestReading = (state, patientId) => selectKeptReadings(state, patientId).at(-1) ?? null;

export const selectSeriesByKey = createSelector([selectKeptReadings], groupIntoSeries);

/** The plan's goal applies to flexion of an operated knee. Returns null for any other series. */
export function selectGoalDeg(state, patient, { knee, motion }) {
  const hasGoal = motion === 'flexion' && isOperatedKnee(patient, knee);

  return hasGoal ? (selectActivePlan(state, patient.id)?.flexionGoalDeg ?? null) : null;
}

function queueReading({ id, knee, motion, angleDeg, takenAt, discardedAt = null }, previousRecord) {
  const values = { knee, motion, angleDeg, takenAt, discardedAt };

  return queueRecord({ kind: 'romReadings', id, values, previousRecord });
}

/** Resolves once the reading is stored on the phone. A retry with the same reading.id does not queue it again. */
export const saveReading =
  (patientId, reading) =>
  (dispatch, getState, { flushStore }) => {
    if (!selectReading(getState(), patientId, reading.id)) {
      dispatch(queueReading(reading));
    }

    return flushStore();
  };

export const discardReading =
  (reading) =>
  (dispatch, getState, { clock, flushStore }) => {
    dispatch(queueReading({ ...reading, discardedAt: clock.getTime() }, reading));

    return flushStore();
  };
