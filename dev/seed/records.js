import { getZonedMoment } from '@bendwell/domain/time';
import { createHash } from 'node:crypto';

const FIRST_RECORD_DAY = 2;
const MISSED_DAY_PROBABILITY = 0.12;
const RECOVERY_TIME_CONSTANT_DAYS = 28;

/** Returns a number in [0, 1) that depends only on `keys`, so that every run seeds the same values. */
export const getRandomFraction = (...keys) =>
  createHash('sha256').update(keys.join()).digest().readUInt32BE() / 2 ** 32;

/** Returns a whole number that moves from `start` towards `end` over the weeks, give or take `noise`. */
export function getRecoveryValue(patient, day, { end, noise, start }) {
  const progress = 1 - Math.exp(-day / RECOVERY_TIME_CONSTANT_DAYS);
  const deviation = noise * (2 * getRandomFraction(patient.userId, day, start, end) - 1);

  return Math.max(0, Math.round(start + (end - start) * progress + deviation));
}

/** Returns the days since surgery on which the patient used the app. */
export function listActiveDays({ lastDay, recentPain, userId }) {
  const dayCount = lastDay === null ? 0 : lastDay - FIRST_RECORD_DAY + 1;
  const days = Array.from({ length: dayCount }, (_, index) => FIRST_RECORD_DAY + index);

  return days.filter(
    (day) => day >= lastDay - recentPain.length || getRandomFraction(userId, day) > MISSED_DAY_PROBABILITY,
  );
}

/** Stores a record as if the patient's phone had synced it at savedAt. */
export const writeRecord = (database, patient, { fields, path, savedAt }) =>
  database.writeDocument(`patients/${patient.patientId}/${path}`, {
    ...fields,
    utcOffsetMinutes: getZonedMoment(savedAt, patient.timeZone).utcOffset(),
    createdAt: savedAt,
    updatedAt: savedAt,
    syncedAt: savedAt,
  });
