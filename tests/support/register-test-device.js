import { randomUUID } from 'node:crypto';

import { registerDevice } from '../../functions/src/notifications/devices';

/** Registers a phone for context.callerId. Returns its fields, and functions that read what was pushed to it. */
export async function registerTestDevice(context, fields) {
  const device = {
    installationId: randomUUID(),
    userId: context.callerId,
    pushToken: randomUUID(),
    disabledKinds: [],
    localReminderConsultationIds: [],
    ...fields,
  };
  const readPushes = () => context.messaging.readSentMessages(device.pushToken);

  await registerDevice(context, device);

  return { ...device, readPushes, readPushedKinds: async () => (await readPushes()).map(({ data }) => data.kind) };
}
