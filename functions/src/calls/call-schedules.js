import { buildTransition, canTransition, COMPLETION_DELAY_MS, JOIN_LEAD_MS } from '@bendwell/domain/consultations';

import { getConsultationPath } from './build-consultation.js';
import { pushToAttendees } from './push-to-attendees.js';
import { readConsultationsByStatus } from './read-consultations.js';

/** Updates the call only if `predicate` still holds inside the transaction, and resolves with whether it did. */
const updateCallIf = (database, { id }, predicate, fields) =>
  database.runTransaction(async (transaction) => {
    const shouldUpdate = predicate(await transaction.readDocument(getConsultationPath(id)));

    if (shouldUpdate) {
      transaction.updateDocument(getConsultationPath(id), fields);
    }

    return shouldUpdate;
  });

/** Sends each call's reminder once, even when two runs overlap. */
export async function sendCallReminders(context) {
  const { database, now } = context;
  const isReminderDue = (call) => call.status === 'scheduled' && !call.remindedAt && call.startAt > now;
  const calls = await readConsultationsByStatus(database, 'scheduled', ['startAt', '<=', now + JOIN_LEAD_MS]);

  for (const call of calls.filter(isReminderDue)) {
    if (await updateCallIf(database, call, isReminderDue, { remindedAt: now })) {
      await pushToAttendees(context, call, 'callReminder');
    }
  }
}

export async function completeOverdueCalls({ database, now }) {
  const calls = await readConsultationsByStatus(database, 'scheduled', ['endAt', '<=', now - COMPLETION_DELAY_MS]);
  const canComplete = (call) => canTransition(call, 'complete');

  for (const call of calls) {
    await updateCallIf(database, call, canComplete, buildTransition('complete', now));
  }
}
