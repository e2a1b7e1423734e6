import { countDaysBetween } from '@bendwell/domain/time';
import moment from 'moment';

import { i18n } from '@/i18n';

const DAY_NAME_KEYS_BY_OFFSET = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

/** `value` is a date or an instant. formatName is a key of dates.formats in common.json. */
export const formatDate = (value, formatName) => moment(value).format(i18n.t(`dates.formats.${formatName}`));

export const formatTime = (instant) => formatDate(instant, 'time');

/** Returns "Today", "Yesterday" or "Tomorrow", and any other date in formatName. */
export function formatDay(date, today, formatName = 'dayMonth') {
  const dayNameKey = DAY_NAME_KEYS_BY_OFFSET[countDaysBetween(today, date)];

  return dayNameKey ? i18n.t(dayNameKey) : formatDate(date, formatName);
}

/** As formatDay, for use inside a sentence: "today" or "on 18 Mar". */
export function formatDayInSentence(date, today) {
  const dayNameKey = DAY_NAME_KEYS_BY_OFFSET[countDaysBetween(today, date)];

  return dayNameKey
    ? i18n.t(dayNameKey, { context: 'sentence' })
    : i18n.t('dates.onDate', { date: formatDate(date, 'dayMonth') });
}

/** Returns "Today", "Yesterday" or "4 days ago". */
export function formatDaysAgo(date, today) {
  const dayCount = countDaysBetween(date, today);

  return dayCount > 1 ? i18n.t('dates.daysAgo', { count: dayCount }) : formatDay(date, today);
}
