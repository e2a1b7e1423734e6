import { EMPTY_EXERCISE_LOG, setSetsDone } from '@bendwell/domain/exercise-logs';
import { findPlanActiveAt, getDailySetCount } from '@bendwell/domain/plans';

import { getRandomFraction, listActiveDays, writeRecord } from '../records.js';

const DONE_TODAY_COUNT = 2;
// The share of an item's sets that is done on a past day, each equally likely.
const DONE_SHARES = [0, 0.5, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1];

function getDoneShare(patient, day, itemIndex) {
  if (day === patient.currentDay) {
    return itemIndex < DONE_TODAY_COUNT ? 1 : 0;
  }

  return DONE_SHARES[Math.floor(getRandomFraction(patient.userId, day, itemIndex) * DONE_SHARES.length)];
}

function writeLog(database, { day, patient, plans }) {
  const date = patient.getDate(day);
  const savedAt = patient.getPastInstant(day, '17:40');
  let log = EMPTY_EXERCISE_LOG;

  for (const [index, item] of findPlanActiveAt(plans, savedAt).items.entries()) {
    log = setSetsDone(log, item, Math.floor(getDailySetCount(item) * getDoneShare(patient, day, index)));
  }

  return writeRecord(database, patient, { path: `exerciseLogs/${date}`, fields: { ...log, date }, savedAt });
}

export async function seedExerciseLogs({ database }, { patients }) {
  for (const patient of patients) {
    const plans = await database.readDocuments({ collection: `patients/${patient.patientId}/plans` });
    const isDiaryDueToday = patient.lastDay === patient.currentDay - 1;
    const days = [...listActiveDays(patient), ...(isDiaryDueToday ? [patient.currentDay] : [])];

    await Promise.all(days.map((day) => writeLog(database, { day, patient, plans })));
  }
}
