import { z } from 'zod';

import { PAIN_RANGE } from './diary.js';
import { isReadOnly } from './patients.js';
import { createIntegerSchema, dateSchema, idSchema } from './schemas.js';
import { countDaysBetween, getDateInTimeZone } from './time.js';

export const HIGH_PAIN_THRESHOLD = 7;
const MISSED_DAY_THRESHOLD = 3;

/** painByDate holds the dates and values that the provider saw. */
export const markPainReviewedSchema = z.object({
  patientId: idSchema,
  painByDate: z.record(dateSchema, createIntegerSchema(PAIN_RANGE)),
});

export const isHighPain = (pain) => pain >= HIGH_PAIN_THRESHOLD;

/** Returns { date: pain } for each high entry that is unreviewed, or was edited upwards after its review. */
export function findUnreviewedPain(entries, reviewedPainByDate) {
  const unreviewedEntries = entries.filter(
    ({ date, pain }) => isHighPain(pain) && pain > (reviewedPainByDate[date] ?? 0),
  );

  return Object.fromEntries(unreviewedEntries.map(({ date, pain }) => [date, pain]));
}

/** Counts the completed days in patient.timeZone after the latest of lastDiaryDate, enrolment and surgery. */
export function countMissedDiaryDays(patient, lastDiaryDate, now) {
  const startDates = [lastDiaryDate, getDateInTimeZone(patient.enrolledAt, patient.timeZone), patient.surgeryDate];
  const latestStartDate = startDates.filter(Boolean).sort().at(-1);

  return Math.max(0, countDaysBetween(latestStartDate, getDateInTimeZone(now, patient.timeZone)) - 1);
}

export const isDiaryMissed = (patient, lastDiaryDate, now) =>
  !isReadOnly(patient) && countMissedDiaryDays(patient, lastDiaryDate, now) >= MISSED_DAY_THRESHOLD;
