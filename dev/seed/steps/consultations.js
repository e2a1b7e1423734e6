import { getZonedMoment, MINUTE_MS } from '@bendwell/domain/time';

import { completeConsultation, declineConsultation } from '../../../functions/src/calls/close-consultation.js';
import { requestConsultation } from '../../../functions/src/calls/request-consultation.js';
import { scheduleConsultation } from '../../../functions/src/calls/schedule-consultation.js';
import { LOGINS } from '../logins.js';
import { STAFF } from '../people.js';

const FIVE_MINUTES_MS = 5 * MINUTE_MS;

// dayOffset counts from today. A call without `time` starts within ten minutes, so that Join is already open.
const CALLS = [
  { userId: LOGINS.patient.userId, dayOffset: -7, time: '10:00' },
  { userId: LOGINS.patient.userId, dayOffset: 0 },
  { userId: LOGINS.patient.userId, dayOffset: 7, time: '10:00' },
  { userId: 'raymond-pike', dayOffset: 1, time: '10:00' },
  { userId: 'usha-patel', dayOffset: 2, time: '14:30', provider: STAFF.nurse },
];

const REQUESTS = [
  { userId: 'dennis-hartley', dayOffset: 0, window: 'midday', reason: 'My knee is much more sore today' },
  { userId: LOGINS.patient.userId, dayOffset: 4, window: 'morning', reason: 'Moving from two sticks to one' },
  {
    userId: 'raymond-pike',
    dayOffset: 2,
    window: 'afternoon',
    reason: 'When can I drive again?',
    declineNote: 'We can cover driving in the call that is already booked, so there is no need for a second one.',
  },
];

async function seedCall(context, patient, { dayOffset, provider = STAFF.physiotherapist, time }) {
  const { currentDay, getDate, getPastInstant, patientId, timeZone, userId } = patient;
  const day = currentDay + dayOffset;
  const consultationId = `call-${userId}-day-${day}`;
  const getContext = (now) => ({ ...context, callerId: provider.userId, now });
  const startAt = time
    ? getZonedMoment(`${getDate(day)}T${time}`, timeZone).valueOf()
    : context.now - (context.now % FIVE_MINUTES_MS) + 2 * FIVE_MINUTES_MS;
  const bookedAt = getPastInstant(day - 8, '09:15');

  await scheduleConsultation(getContext(bookedAt), { consultationId, durationMin: 30, patientId, startAt });

  if (dayOffset < 0) {
    await completeConsultation(getContext(startAt + 25 * MINUTE_MS), { consultationId });
  }
}

async function seedRequest(context, patient, { dayOffset, declineNote, ...request }) {
  const { currentDay, getDate, patientId, userId } = patient;
  const consultationId = `request-${userId}`;
  const preferredDate = getDate(currentDay + dayOffset);

  await requestConsultation({ ...context, callerId: userId }, { ...request, consultationId, patientId, preferredDate });

  if (declineNote) {
    await declineConsultation({ ...context, callerId: STAFF.physiotherapist.userId }, { consultationId, declineNote });
  }
}

export async function seedConsultations(context, { patients }) {
  const findPatient = ({ userId }) => patients.find((patient) => patient.userId === userId);

  for (const call of CALLS) {
    await seedCall(context, findPatient(call), call);
  }

  for (const request of REQUESTS) {
    await seedRequest(context, findPatient(request), request);
  }
}
