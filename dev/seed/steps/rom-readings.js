import { getRecoveryValue, listActiveDays, writeRecord } from '../records.js';

const MOTIONS = [
  { motion: 'extension', intervalDays: 4, time: '10:20', curve: { start: 14, end: 0, noise: 1.2 } },
  { motion: 'flexion', intervalDays: 2, time: '10:25', curve: { start: 55, end: 123, noise: 2.5 } },
];
// The rates differ so that two operated knees draw two lines.
const RECOVERY_RATE_BY_KNEE = { left: 0.8, right: 1 };

function listReadings(patient, knee) {
  return MOTIONS.flatMap(({ curve, intervalDays, motion, time }) =>
    listActiveDays(patient)
      .filter((day) => (patient.lastDay - day) % intervalDays === 0)
      .map((day) => {
        const takenAt = patient.getPastInstant(day, time);
        const angleDeg = getRecoveryValue(patient, day * RECOVERY_RATE_BY_KNEE[knee], curve);

        return {
          path: `romReadings/${knee}-${motion}-day-${day}`,
          fields: { knee, motion, angleDeg, takenAt, discardedAt: null },
          savedAt: takenAt,
        };
      }),
  );
}

export async function seedRomReadings({ database }, { patients }) {
  for (const patient of patients) {
    const knees = patient.knee === 'both' ? ['left', 'right'] : [patient.knee];
    const readings = knees.flatMap((knee) => listReadings(patient, knee));

    await Promise.all(readings.map((reading) => writeRecord(database, patient, reading)));
  }
}
