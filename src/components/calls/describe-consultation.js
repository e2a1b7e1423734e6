import { canJoin, getJoinTime } from '@bendwell/domain/consultations';
import { MINUTE_MS } from '@bendwell/domain/time';

import { i18n } from '@/i18n';
import { isOwnCall } from '@/store/consultations-slice';
import {
  formatCallTime,
  formatPatientTime,
  formatProvider,
  formatWindowHours,
  getMember,
} from '@/utils/format-consultation';
import { formatTime } from '@/utils/format-dates';
import { getLocalDate } from '@/utils/local-dates';

const t = i18n.getFixedT(null, 'calls');

const CHIPS_BY_STATUS = {
  cancelled: { icon: 'calendar-remove-outline', tone: 'neutral' },
  completed: { icon: 'check-circle', tone: 'neutral' },
  declined: { icon: 'close-circle-outline', tone: 'danger' },
  requested: { icon: 'timer-sand', tone: 'accent' },
  scheduled: { icon: 'calendar-check', tone: 'primary' },
};

/** Returns the props of the consultation's StatusChip. */
function describeStatus(consultation, now) {
  if (!canJoin(consultation, now)) {
    return { ...CHIPS_BY_STATUS[consultation.status], label: t(`chips.${consultation.status}`) };
  }

  const count = Math.ceil((consultation.startAt - now) / MINUTE_MS);

  return { icon: 'video', label: count > 0 ? t('chips.startsSoon', { count }) : t('chips.started'), tone: 'success' };
}

/** Returns { title, details, chip } for a list of one patient's consultations. */
export function describeConsultation({ consultation, now, patient }) {
  const { providerUserId, reason, startAt, window: windowName } = consultation;
  const chip = describeStatus(consultation, now);

  if (!startAt) {
    const title = t('dayAndTime', { day: t(`windows.${windowName}`), time: formatWindowHours(windowName) });

    return { chip, details: [reason], title };
  }

  return {
    chip,
    details: [formatProvider(patient, providerUserId), formatPatientTime(startAt, patient)],
    title: formatCallTime(consultation, getLocalDate(now)),
  };
}

/** Returns { title, details, chip } for a provider's list of calls with all of their patients. */
export function describeCaseloadCall({ consultation: call, now, patient, user }) {
  const today = getLocalDate(now);
  const isLaterToday = getLocalDate(call.startAt) === today && !canJoin(call, now);
  const joinLabel = t('chips.joinOpens', { time: formatTime(getJoinTime(call)) });
  const providerName = getMember(patient, call.providerUserId).displayName;

  return {
    chip: isLaterToday ? { icon: 'clock-outline', label: joinLabel, tone: 'primary' } : describeStatus(call, now),
    details: [
      formatCallTime(call, today),
      formatPatientTime(call.startAt, patient),
      isOwnCall(call, user) ? null : t('withProvider', { name: providerName }),
    ],
    title: patient.displayName,
  };
}
