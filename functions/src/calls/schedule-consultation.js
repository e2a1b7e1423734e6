import {
  buildCallTimes,
  buildTransition,
  getStartRefusal,
  isOverlapping,
  scheduleConsultationSchema,
} from '@bendwell/domain/consultations';

import { requireAssignedProvider, requireWritablePatient } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';
import { buildConsultation, getConsultationPath } from './build-consultation.js';
import { requireTransition, requireValidTime } from './call-guards.js';
import { readConsultationsByStatus, readPatientConsultation } from './read-consultations.js';

const isSameBooking = (consultation, booking) =>
  consultation?.status === 'scheduled' &&
  Object.entries(booking).every(([name, value]) => consultation[name] === value);

async function requireNoOverlap(transaction, call, fieldName, reason) {
  const calls = await readConsultationsByStatus(transaction, 'scheduled', [fieldName, '==', call[fieldName]]);
  const conflict = calls.find((otherCall) => isOverlapping(call, otherCall));

  if (conflict) {
    const message = `${fieldName} ${call[fieldName]} already has consultation ${conflict.id} at that time.`;

    throw createRefusal('failed-precondition', message, reason, { startAt: conflict.startAt, endAt: conflict.endAt });
  }
}

/**
 * Gives the caller a call: the request with this consultationId, or a new one when the id is unused.
 * A retry of the same booking stores nothing more.
 */
export async function scheduleConsultation(context, input) {
  const { callerId, database, now } = context;
  const { consultationId, durationMin, patientId, startAt } = parseInput(scheduleConsultationSchema, input);
  const booking = { ...buildCallTimes(startAt, durationMin), providerUserId: callerId };

  await database.runTransaction(async (transaction) => {
    const { patient } = await requireAssignedProvider(transaction, callerId, patientId);
    const storedConsultation = await readPatientConsultation(transaction, consultationId, patientId);

    if (isSameBooking(storedConsultation, booking)) {
      return;
    }

    const request = storedConsultation ?? buildConsultation(context, consultationId, patient);
    const call = { ...request, ...booking, ...buildTransition('schedule', now) };

    requireWritablePatient(patient);
    requireTransition(request, 'schedule');
    requireValidTime('startAt', getStartRefusal(startAt, now));
    await requireNoOverlap(transaction, call, 'providerUserId', 'calls.providerBusy');
    await requireNoOverlap(transaction, call, 'patientId', 'calls.patientBusy');
    transaction.writeDocument(getConsultationPath(consultationId), call);
  });
}
