// The default entry adds 700 kB of zone history. This build covers five years on each side of its release.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

// An instant is epoch milliseconds. A date is a YYYY-MM-DD string, which has no time zone and sorts as text.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DATE_FORMAT = 'YYYY-MM-DD';

export const getZonedMoment = (instant, timeZone) => moment.tz(instant, timeZone);

export const getDateInTimeZone = (instant, timeZone) => getZonedMoment(instant, timeZone).format(DATE_FORMAT);

export const getTimeZoneNames = () => moment.tz.names();

export const addDays = (date, dayCount) => moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);

/** Negative when endDate is before startDate. Date.parse reads a date-only string as UTC. */
export const countDaysBetween = (startDate, endDate) => (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
