import { getJoinTime } from '@bendwell/domain/consultations';
import { getNotificationId, MAX_CALL_REMINDER_COUNT, MAX_DIARY_REMINDER_COUNT } from '@bendwell/domain/notifications';
import { addDays } from '@bendwell/domain/time';
import moment from 'moment';

import { i18n } from '@/i18n';
import { selectOwnScheduledCalls } from '@/store/consultations-slice';
import { selectIsDiaryDue } from '@/store/diary-slice';
import { selectIsNotificationEnabled } from '@/store/notifications-slice';
import { formatDate, formatTime } from '@/utils/format-dates';
import { getLocalDate } from '@/utils/local-dates';

/** In the phone's time zone. */
export const DIARY_REMINDER_TIME = '19:00';

const buildReminder = (data, triggerAt, textValues) => ({
  id: getNotificationId(data),
  title: i18n.t(`notifications:reminders.${data.kind}.title`, textValues),
  body: i18n.t(`notifications:reminders.${data.kind}.body`, textValues),
  data,
  triggerAt,
});

// One reminder for each date, because a repeating trigger cannot skip a day and drifts over daylight saving.
export function buildDiaryReminders(state, now) {
  if (!selectIsNotificationEnabled(state, 'diaryReminder')) {
    return [];
  }

  return Array.from({ length: MAX_DIARY_REMINDER_COUNT }, (_, dayIndex) => addDays(getLocalDate(now), dayIndex))
    .filter((date) => selectIsDiaryDue(state, date))
    .map((date) =>
      buildReminder({ kind: 'diaryReminder', date }, moment(`${date}T${DIARY_REMINDER_TIME}`).valueOf(), {
        date: formatDate(date, 'weekdayDayMonthLong'),
      }),
    )
    .filter(({ triggerAt }) => triggerAt > now);
}

export function buildCallReminders(state, now) {
  if (!selectIsNotificationEnabled(state, 'callReminder')) {
    return [];
  }

  return selectOwnScheduledCalls(state)
    .filter((call) => getJoinTime(call) > now)
    .slice(0, MAX_CALL_REMINDER_COUNT)
    .map((call) =>
      buildReminder({ kind: 'callReminder', consultationId: call.id }, getJoinTime(call), {
        time: formatTime(call.startAt),
      }),
    );
}
