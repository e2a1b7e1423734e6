import {
  buildTransition,
  canRoleTransition,
  consultationReferenceSchema,
  declineConsultationSchema,
  getJoinTime,
  TRANSITIONS,
} from '@bendwell/domain/consultations';

import { createAccessRefusal } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { getConsultationPath } from './build-consultation.js';
import { createNotOpenRefusal, requireCallMember, requireTransition } from './call-guards.js';

/** Repeating a transition succeeds and changes nothing, so a retry after a lost response is safe. */
const closeConsultation = ({ callerId, database, now }, { action, consultationId, fields }) =>
  database.runTransaction(async (transaction) => {
    const { caller, consultation } = await requireCallMember(transaction, callerId, consultationId);

    if (!canRoleTransition(caller.role, action)) {
      throw createAccessRefusal(`Role ${caller.role} may not ${action} a consultation.`);
    }

    // A colleague's decline has another note, and this caller's note must not be reported as sent.
    if (
      consultation.status === TRANSITIONS[action].toStatus &&
      consultation.declineNote === (fields.declineNote ?? null)
    ) {
      return;
    }

    requireTransition(consultation, action);

    if (action === 'complete' && now < getJoinTime(consultation)) {
      throw createNotOpenRefusal(consultation, now);
    }

    transaction.updateDocument(getConsultationPath(consultationId), { ...fields, ...buildTransition(action, now) });
  });

export async function declineConsultation(context, input) {
  const { consultationId, declineNote } = parseInput(declineConsultationSchema, input);
  const fields = { declineNote, providerUserId: context.callerId };

  await closeConsultation(context, { action: 'decline', consultationId, fields });
}

export async function cancelConsultation(context, input) {
  const { consultationId } = parseInput(consultationReferenceSchema, input);

  await closeConsultation(context, { action: 'cancel', consultationId, fields: { cancelledBy: context.callerId } });
}

/** Ends a call for everyone. */
export async function completeConsultation(context, input) {
  const { consultationId } = parseInput(consultationReferenceSchema, input);

  await closeConsultation(context, { action: 'complete', consultationId, fields: {} });
}
