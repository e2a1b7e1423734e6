import { canTransition } from '@bendwell/domain/consultations';

import { requireMember } from '../shared/authorization.js';
import { createRefusal } from '../shared/refusals.js';
import { requireDocument } from '../shared/require-document.js';
import { getConsultationPath } from './build-consultation.js';

/** Returns { caller, consultation }. */
export async function requireCallMember(reader, callerId, consultationId) {
  const consultation = await requireDocument(reader, getConsultationPath(consultationId));
  const { caller } = await requireMember(reader, callerId, consultation.patientId);

  return { caller, consultation };
}

export function requireTransition(consultation, action) {
  const { id, status } = consultation;

  if (!canTransition(consultation, action)) {
    const message = `Cannot ${action} consultation ${id}, which is ${status}.`;

    // `context` selects the user's text for that status.
    throw createRefusal('failed-precondition', message, 'calls.statusChanged', { context: status });
  }
}

export const createNotOpenRefusal = ({ id }, now) =>
  createRefusal('failed-precondition', `Consultation ${id} is not open to join at ${now}.`, 'calls.notOpen');

/** `refusal` is the result of a domain check of fieldName: null, or { reason, ...values }. */
export function requireValidTime(fieldName, refusal) {
  if (refusal) {
    throw createRefusal('invalid-argument', `${fieldName} is outside the bookable period.`, refusal.reason, refusal);
  }
}
