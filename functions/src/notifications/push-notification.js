import { logger } from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';

import { buildPushMessage } from './build-push-message.js';
import { deleteDeviceIfUnchanged, readDevices } from './devices.js';

const DEAD_TOKEN_CODES = ['messaging/invalid-registration-token', 'messaging/registration-token-not-registered'];

function shouldReceive(device, { consultationId, kind }) {
  const hasLocalReminder = kind === 'callReminder' && device.localReminderConsultationIds.includes(consultationId);

  return !hasLocalReminder && !device.disabledKinds.includes(kind);
}

async function pushToDevice({ database, messaging, now }, { id, pushToken, userId }, data) {
  const message = buildPushMessage({ data: { ...data, eventId: randomUUID(), userId }, now, pushToken });

  try {
    await messaging.send(message);
  } catch (error) {
    if (DEAD_TOKEN_CODES.includes(error.code)) {
      await deleteDeviceIfUnchanged(database, id, 'pushToken', pushToken);
    } else {
      // The SDK has already retried. Rethrowing would repeat the trigger, and alert every other device again.
      logger.warn(`The ${data.kind} push to user ${userId} failed with code ${error.code}.`);
    }
  }
}

/**
 * Pushes to each device of userIds that has `kind` switched on. `data` is { kind: 'newMessage', patientId } or
 * { kind: 'callScheduled' | 'callReminder' | 'callCancelled', consultationId }.
 */
export async function pushNotification(context, { userIds, ...data }) {
  const deviceLists = await Promise.all(userIds.map((userId) => readDevices(context.database, 'userId', userId)));
  const devices = deviceLists.flat().filter((device) => shouldReceive(device, data));

  await Promise.all(devices.map((device) => pushToDevice(context, device, data)));
}
