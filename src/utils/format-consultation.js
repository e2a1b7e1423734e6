import { TIME_WINDOWS } from '@bendwell/domain/consultations';
import { countDaysBetween, getZonedMoment } from '@bendwell/domain/time';
import moment from 'moment';

import { i18n } from '@/i18n';
import { formatDay, formatTime } from '@/utils/format-dates';
import { getLocalDate } from '@/utils/local-dates';
import { getFirstName } from '@/utils/names';

const formatTimeRange = (start, end) =>
  i18n.t('calls:timeRange', { startTime: formatTime(start), endTime: formatTime(end) });

/** A call's date on this phone, or the date that a request asks for. */
export const getConsultationDate = ({ preferredDate, startAt }) => (startAt ? getLocalDate(startAt) : preferredDate);

/** "10:00 to 10:30" */
export const formatCallHours = ({ endAt, startAt }) => formatTimeRange(startAt, endAt);

/** "Today, 10:00 to 10:30" for today and tomorrow, and the hours alone for other days. */
export function formatCallTime(call, today) {
  const date = getConsultationDate(call);
  const time = formatCallHours(call);

  return [0, 1].includes(countDaysBetween(today, date))
    ? i18n.t('calls:dayAndTime', { day: formatDay(date, today), time })
    : time;
}

/** "9:00 to 12:00" */
export function formatWindowHours(windowName) {
  const { endTime, startTime } = TIME_WINDOWS[windowName];

  return formatTimeRange(moment(startTime, 'HH:mm'), moment(endTime, 'HH:mm'));
}

/** "Thu 5:00 for Margaret", or null when the patient's clock shows the same time as this phone's. */
export function formatPatientTime(instant, patient) {
  const patientMoment = getZonedMoment(instant, patient.timeZone);

  if (patientMoment.utcOffset() === moment(instant).utcOffset()) {
    return null;
  }

  const time = patientMoment.format(`${i18n.t('dates.formats.weekday')} ${i18n.t('dates.formats.time')}`);

  return i18n.t('calls:patientTime', { name: getFirstName(patient.displayName), time });
}

/** A provider who has since left the patient's team is shown as "Care team". */
export const getMember = (patient, userId) =>
  patient.membersByUserId[userId] ?? { displayName: i18n.t('roles.provider'), jobTitle: null, role: 'provider' };

/** "Priya Nair, Physiotherapist" */
export function formatProvider(patient, userId) {
  const { displayName, jobTitle } = getMember(patient, userId);

  return jobTitle ? i18n.t('calls:providerWithJob', { jobTitle, name: displayName }) : displayName;
}
