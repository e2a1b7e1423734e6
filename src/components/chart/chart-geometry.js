import { addDays, countDaysBetween } from '@bendwell/domain/time';

const MIN_DAY_SPAN = 6;
const MAX_DATE_INTERVAL_COUNT = 3;

/** Splits points, sorted by date, wherever neighbours are more than maxGapDays apart. */
export function splitAtGaps(points, maxGapDays) {
  const segments = [];

  points.forEach((point, index) => {
    if (index === 0 || countDaysBetween(points[index - 1].date, point.date) > maxGapDays) {
      segments.push([]);
    }

    segments.at(-1).push(point);
  });

  return segments;
}

/** The axis ends on `today` or the last point, spans at least a week, and has evenly spaced ticks counted back from its end. */
export function createDateAxis(points, today, { left, right }) {
  const endDate = points.at(-1).date > today ? points.at(-1).date : today;
  const daySpan = Math.max(countDaysBetween(points[0].date, endDate), MIN_DAY_SPAN);
  const tickStepDays = Math.floor(daySpan / MAX_DATE_INTERVAL_COUNT);

  return {
    daySpan,
    getX: (date) => right - (countDaysBetween(date, endDate) / daySpan) * (right - left),
    tickDates: Array.from({ length: MAX_DATE_INTERVAL_COUNT + 1 }, (_, index) =>
      addDays(endDate, -index * tickStepDays),
    ),
  };
}

/** Returns getY for an axis that spans all `values`. */
export function createValueScale(values, { top, bottom }) {
  const minValue = Math.min(...values);
  const valueSpan = Math.max(...values) - minValue || 1;

  return (value) => bottom - ((value - minValue) / valueSpan) * (bottom - top);
}

/** Returns three to six round ticks that enclose `values`. */
export function createValueTicks(values) {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const step = [5, 10, 20, 50, 100].find((candidate) => (maxValue - minValue) / candidate <= 4) ?? 200;
  const firstIndex = Math.floor(minValue / step);
  const intervalCount = Math.max(Math.ceil(maxValue / step) - firstIndex, 2);

  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
}

export const createLinePath = (coordinates) =>
  `M${coordinates.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

export const createAreaPath = (coordinates, baselineY) =>
  `${createLinePath(coordinates)}V${baselineY}H${coordinates[0].x.toFixed(1)}Z`;
