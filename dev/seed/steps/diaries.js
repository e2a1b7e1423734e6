import { FUNCTION_SCORE_RANGE, sumFunctionScores } from '@bendwell/domain/diary';
import { HIGH_PAIN_THRESHOLD } from '@bendwell/domain/flags';

import { summarizeDiary } from '../../../functions/src/flags/summarize-diary.js';
import { getRecoveryValue, listActiveDays, writeRecord } from '../records.js';

const PAIN_CURVE = { start: 6.5, end: 1, noise: 0.9 };
const WALK_MINUTES_CURVE = { start: 2, end: 55, noise: 5 };
const STEPS_CURVE = { start: 300, end: 5200, noise: 350 };
const FUNCTION_CURVES = [1.5, 1.2, 0.2, 1, 1.4].map((start) => ({ start, end: 4, noise: 0.5 }));
const FIRST_STEP_COUNT_DAY = 8;

function buildEntry(patient, day) {
  const getValue = (curve) => getRecoveryValue(patient, day, curve);
  const recentPain = patient.recentPain.at(day - patient.lastDay - 1);
  const functionScores = FUNCTION_CURVES.map((curve) => Math.min(getValue(curve), FUNCTION_SCORE_RANGE.max));

  return {
    date: patient.getDate(day),
    pain: recentPain ?? Math.min(getValue(PAIN_CURVE), HIGH_PAIN_THRESHOLD - 1),
    walkMinutes: getValue(WALK_MINUTES_CURVE),
    steps: day < FIRST_STEP_COUNT_DAY ? null : getValue(STEPS_CURVE),
    functionScores,
    functionTotal: sumFunctionScores(functionScores),
  };
}

const writeEntry = (database, patient, day) =>
  writeRecord(database, patient, {
    path: `diaryEntries/${patient.getDate(day)}`,
    fields: buildEntry(patient, day),
    savedAt: patient.getPastInstant(day, '19:10'),
  });

export async function seedDiaries(context, { patients }) {
  for (const patient of patients.filter(({ lastDay }) => lastDay !== null)) {
    await Promise.all(listActiveDays(patient).map((day) => writeEntry(context.database, patient, day)));
    await summarizeDiary(context, { params: { patientId: patient.patientId, date: patient.getDate(patient.lastDay) } });
  }
}
