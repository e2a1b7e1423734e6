import { pushNotification } from '../notifications/push-notification.js';

/** Attendees are the patient, their family and the call's provider. The rest of the care team is not alerted. */
export async function pushToAttendees(context, call, kind) {
  const patient = await context.database.readDocument(`patients/${call.patientId}`);

  if (!patient) {
    return;
  }

  // The provider has just scheduled the call, and needs no notice of it.
  const providerUserIds = kind === 'callScheduled' ? [] : [call.providerUserId];
  const userIds = [patient.userId, ...patient.familyUserIds, ...providerUserIds];

  await pushNotification(context, { kind, consultationId: call.id, userIds });
}
