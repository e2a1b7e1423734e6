import { pushNotification } from '../notifications/push-notification.js';
import { getConsultationPath } from './build-consultation.js';
import { pushToAttendees } from './push-to-attendees.js';

const SIGNALING_COLLECTION_NAMES = ['participants', 'signalingMessages'];

// Signalling messages hold the network addresses of the participants' phones.
async function deleteSignalingDocuments(database, consultationId) {
  for (const collectionName of SIGNALING_COLLECTION_NAMES) {
    const collection = `${getConsultationPath(consultationId)}/${collectionName}`;
    const documents = await database.readDocuments({ collection });

    await Promise.all(documents.map(({ id }) => database.deleteDocument(`${collection}/${id}`)));
  }
}

async function announceScheduledCall(context, consultationId) {
  // A late event must not announce a call that has since been cancelled.
  const call = await context.database.readDocument(getConsultationPath(consultationId));

  if (call?.status === 'scheduled') {
    await pushToAttendees(context, call, 'callScheduled');
  }
}

/** Removes the local reminder of everyone when the call is cancelled, and otherwise of those who have left its team. */
async function removeStaleReminders(context, { after, before }) {
  const remainingUserIds = after.status === 'cancelled' ? [] : after.memberUserIds;
  const userIds = before.memberUserIds.filter((userId) => !remainingUserIds.includes(userId));

  await pushNotification(context, { kind: 'callCancelled', consultationId: before.id, userIds });
}

/** Reacts when a consultation enters or leaves the scheduled status, whichever function changed it. */
export async function handleConsultationChange(context, { after, before }) {
  const wasScheduled = before?.status === 'scheduled';
  const isScheduled = after?.status === 'scheduled';

  if (isScheduled && !wasScheduled) {
    await announceScheduledCall(context, after.id);
  }

  if (wasScheduled && after) {
    await removeStaleReminders(context, { after, before });
  }

  if (wasScheduled && !isScheduled) {
    await deleteSignalingDocuments(context.database, before.id);
  }
}
