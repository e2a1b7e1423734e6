import { DATE_FORMAT, DAY_MS, MINUTE_MS } from '@bendwell/domain/time';
import moment from 'moment';

// These convert between instants and dates in the phone's time zone.

export const getLocalDate = (instant) => moment(instant).format(DATE_FORMAT);

/** A record's utcOffsetMinutes, when given, stands in for the phone's zone, so that every reader gets the same instant. */
export const getEndOfDate = (date, utcOffsetMinutes = moment(date).endOf('day').utcOffset()) =>
  Date.parse(date) + DAY_MS - utcOffsetMinutes * MINUTE_MS - 1;
