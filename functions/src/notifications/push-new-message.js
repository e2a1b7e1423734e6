import { getMemberUserIds } from '@bendwell/domain/patients';

import { pushNotification } from './push-notification.js';

export async function pushNewMessage(context, { after: message, params: { patientId } }) {
  const patient = await context.database.readDocument(`patients/${patientId}`);

  if (!patient) {
    return;
  }

  const userIds = getMemberUserIds(patient).filter((userId) => userId !== message.senderId);

  await pushNotification(context, { kind: 'newMessage', patientId, userIds });
}
