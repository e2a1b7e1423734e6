import {
  getPreferredDateRefusal,
  MAX_OPEN_REQUEST_COUNT,
  requestConsultationSchema,
} from '@bendwell/domain/consultations';
import { getDateInTimeZone } from '@bendwell/domain/time';

import { createAccessRefusal, requireMember, requireWritablePatient } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';
import { buildConsultation, getConsultationPath } from './build-consultation.js';
import { requireValidTime } from './call-guards.js';
import { readConsultationsByStatus, readPatientConsultation } from './read-consultations.js';

async function requireRequestCapacity(transaction, patientId) {
  const requests = await readConsultationsByStatus(transaction, 'requested', ['patientId', '==', patientId]);

  if (requests.length >= MAX_OPEN_REQUEST_COUNT) {
    const message = `Patient ${patientId} has ${requests.length} open requests.`;

    throw createRefusal('failed-precondition', message, 'calls.tooManyRequests', { requestCount: requests.length });
  }
}

/** A retry with the same consultationId stores nothing more. */
export async function requestConsultation(context, input) {
  const { callerId, database, now } = context;
  const { consultationId, patientId, ...request } = parseInput(requestConsultationSchema, input);

  await database.runTransaction(async (transaction) => {
    const { patient } = await requireMember(transaction, callerId, patientId);

    if (patient.userId !== callerId) {
      throw createAccessRefusal(`User ${callerId} is not patient ${patientId}.`);
    }

    if (await readPatientConsultation(transaction, consultationId, patientId)) {
      return;
    }

    const today = getDateInTimeZone(now, patient.timeZone);

    requireWritablePatient(patient);
    requireValidTime('preferredDate', getPreferredDateRefusal(request.preferredDate, today));
    await requireRequestCapacity(transaction, patientId);
    transaction.writeDocument(getConsultationPath(consultationId), {
      ...buildConsultation(context, consultationId, patient),
      ...request,
    });
  });
}
