import { MEASURED_KNEES, MOTIONS } from '@bendwell/domain/rom';
import { DATE_FORMAT } from '@bendwell/domain/time';
import moment from 'moment';

// A smaller difference between two readings can be measurement error alone.
const MIN_TREND_DEG = 10;

export const isOperatedKnee = (patient, knee) => [knee, 'both'].includes(patient.knee);

export const getDefaultKnee = (patient) => MEASURED_KNEES.find((knee) => isOperatedKnee(patient, knee));

export const hasReadings = (series) => series.readings.length > 0;

export const getSeriesKey = ({ knee, motion }) => `${knee}-${motion}`;

/** Returns takenAt in the zone of the patient's phone, so that every reader sees the same date and time. */
export const getReadingMoment = ({ takenAt, utcOffsetMinutes }) => moment.utc(takenAt).utcOffset(utcOffsetMinutes);

export const createPoint = (reading) => ({
  date: getReadingMoment(reading).format(DATE_FORMAT),
  value: reading.angleDeg,
});

/** Returns a chart point for the last reading of each day. `readings` and the result are oldest first. */
function createDailyPoints(readings) {
  const pointsByDate = new Map(readings.map(createPoint).map((point) => [point.date, point]));

  return [...pointsByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Returns { key, knee, motion, readings, points } for each knee and motion, by key. `allReadings` is oldest first. */
export function groupIntoSeries(allReadings) {
  const entries = MOTIONS.flatMap((motion) =>
    MEASURED_KNEES.map((knee) => {
      const key = getSeriesKey({ knee, motion });
      const readings = allReadings.filter((reading) => getSeriesKey(reading) === key);

      return [key, { key, knee, motion, readings, points: createDailyPoints(readings) }];
    }),
  );

  return Object.fromEntries(entries);
}

/** Compares the last point with the most recent one that differs by MIN_TREND_DEG. Returns null if none does. */
export function findTrend(motion, points) {
  const latestPoint = points.at(-1);
  const basePoint = points.findLast(({ value }) => Math.abs(latestPoint.value - value) >= MIN_TREND_DEG);

  if (!basePoint) {
    return null;
  }

  const changeDeg = latestPoint.value - basePoint.value;
  const hasImproved = motion === 'flexion' ? changeDeg > 0 : changeDeg < 0;

  return { changeDeg: Math.abs(changeDeg), direction: hasImproved ? 'better' : 'worse', sinceDate: basePoint.date };
}
