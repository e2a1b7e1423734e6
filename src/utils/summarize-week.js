import { addDays } from '@bendwell/domain/time';

const DAYS_PER_WEEK = 7;
const MIN_TREND_ENTRY_COUNT = 3;

const listWeek = (entriesByDate, field, endDate) =>
  Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDays(endDate, index + 1 - DAYS_PER_WEEK);

    return { date, value: entriesByDate[date]?.[field] ?? null };
  });

const listValues = (days) => days.map(({ value }) => value).filter((value) => value !== null);

const calculateMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

function compareWeeks(values, previousValues, minChange) {
  if (Math.min(values.length, previousValues.length) < MIN_TREND_ENTRY_COUNT) {
    return null;
  }

  const change = calculateMean(values) - calculateMean(previousValues);

  if (Math.abs(change) < minChange) {
    return 'level';
  }

  return change > 0 ? 'up' : 'down';
}

/**
 * Summarises one diary field over the seven days that end today. A day with no entry has the value null. `trend`
 * compares the mean with that of the week before: "up", "down", "level", or null when either has too few entries.
 */
export function summarizeWeek(entriesByDate, today, { field, minChange }) {
  const days = listWeek(entriesByDate, field, today);
  const previousDays = listWeek(entriesByDate, field, addDays(today, -DAYS_PER_WEEK));

  return {
    days,
    latestDay: days.findLast(({ value }) => value !== null) ?? null,
    trend: compareWeeks(listValues(days), listValues(previousDays), minChange),
  };
}
