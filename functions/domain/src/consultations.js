import { z } from 'zod';

import { createIntegerSchema, createTextSchema, dateSchema, idSchema } from './schemas.js';
import { countDaysBetween, DAY_MS, MINUTE_MS } from './time.js';

// firestore.rules repeats these two, to open signalling for the same period.
export const JOIN_LEAD_MS = 10 * MINUTE_MS;
export const COMPLETION_DELAY_MS = 30 * MINUTE_MS;

export const MAX_ADVANCE_DAY_COUNT = 180;
export const MAX_OPEN_REQUEST_COUNT = 3;
export const OPEN_STATUSES = ['requested', 'scheduled'];

/** Local times in the patient's time zone. */
export const TIME_WINDOWS = {
  morning: { startTime: '09:00', endTime: '12:00' },
  midday: { startTime: '12:00', endTime: '14:00' },
  afternoon: { startTime: '14:00', endTime: '17:00' },
};

/** `roles` may ask for the transition. The server also cancels and completes calls by itself. */
export const TRANSITIONS = {
  schedule: { fromStatuses: ['requested'], toStatus: 'scheduled', roles: ['provider'] },
  decline: { fromStatuses: ['requested'], toStatus: 'declined', roles: ['provider'] },
  cancel: { fromStatuses: ['requested', 'scheduled'], toStatus: 'cancelled', roles: ['patient', 'provider'] },
  complete: { fromStatuses: ['scheduled'], toStatus: 'completed', roles: ['provider'] },
};

const DURATION_RANGE_MIN = { min: 15, max: 60 };
const MAX_TEXT_LENGTH = 500;

export const consultationReferenceSchema = z.object({ consultationId: idSchema });

export const requestConsultationSchema = consultationReferenceSchema.extend({
  patientId: idSchema,
  preferredDate: dateSchema,
  window: z.enum(Object.keys(TIME_WINDOWS)),
  reason: createTextSchema(MAX_TEXT_LENGTH),
});

export const scheduleConsultationSchema = consultationReferenceSchema.extend({
  patientId: idSchema,
  startAt: z.int(),
  durationMin: createIntegerSchema(DURATION_RANGE_MIN),
});

export const declineConsultationSchema = consultationReferenceSchema.extend({
  declineNote: createTextSchema(MAX_TEXT_LENGTH),
});

export const canTransition = (consultation, action) => TRANSITIONS[action].fromStatuses.includes(consultation.status);

export const canRoleTransition = (role, action) => TRANSITIONS[action].roles.includes(role);

/** Returns the fields that every transition changes. closedAt orders a patient's past calls. */
export function buildTransition(action, now) {
  const status = TRANSITIONS[action].toStatus;

  return { status, updatedAt: now, closedAt: OPEN_STATUSES.includes(status) ? null : now };
}

export const buildCallTimes = (startAt, durationMin) => ({
  startAt,
  durationMin,
  endAt: startAt + durationMin * MINUTE_MS,
});

/** Join opens, and the reminder is due, at this instant. */
export const getJoinTime = (call) => call.startAt - JOIN_LEAD_MS;

export const getCompletionTime = (call) => call.endAt + COMPLETION_DELAY_MS;

/** The status as the clock has it, which a phone shows before the server's schedule has stored it. */
export const getStatusAt = (consultation, now) =>
  consultation.status === 'scheduled' && now >= getCompletionTime(consultation) ? 'completed' : consultation.status;

export const canJoin = (consultation, now) =>
  getStatusAt(consultation, now) === 'scheduled' && now >= getJoinTime(consultation);

/** Back-to-back calls do not overlap. */
export const isOverlapping = (first, second) => first.startAt < second.endAt && second.startAt < first.endAt;

const TOO_FAR_AHEAD_REFUSAL = { reason: 'calls.tooFarAhead', dayCount: MAX_ADVANCE_DAY_COUNT };

/** Returns null, or { reason, ...values } for a start that is not in the future or is too far ahead. */
export function getStartRefusal(startAt, now) {
  if (startAt <= now) {
    return { reason: 'calls.startInPast' };
  }

  return startAt > now + MAX_ADVANCE_DAY_COUNT * DAY_MS ? TOO_FAR_AHEAD_REFUSAL : null;
}

/** Returns null, or { reason, ...values } for a date that has passed or is too far ahead. */
export function getPreferredDateRefusal(preferredDate, today) {
  if (preferredDate < today) {
    return { reason: 'calls.dateInPast' };
  }

  return countDaysBetween(today, preferredDate) > MAX_ADVANCE_DAY_COUNT ? TOO_FAR_AHEAD_REFUSAL : null;
}
