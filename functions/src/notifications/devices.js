import { registerDeviceSchema, unregisterDeviceSchema } from '@bendwell/domain/notifications';

import { createAccessRefusal } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';

const getDevicePath = (installationId) => `devices/${installationId}`;

const canReceivePushes = (user) => Boolean(user?.isActive) && !user.mustChangePassword;

export const readDevices = (reader, field, value) =>
  reader.readDocuments({ collection: 'devices', where: [[field, '==', value]] });

/** Deletes the device unless a later registration has changed `field` from `value`. */
export const deleteDeviceIfUnchanged = (database, installationId, field, value) =>
  database.runTransaction(async (transaction) => {
    const device = await transaction.readDocument(getDevicePath(installationId));

    if (device?.[field] === value) {
      transaction.deleteDocument(getDevicePath(installationId));
    }
  });

/** Gives the installation and its push token to the caller, in place of any earlier user. */
export async function registerDevice({ callerId, database, now }, input) {
  const { installationId, ...device } = parseInput(registerDeviceSchema, input);

  await database.runTransaction(async (transaction) => {
    if (device.userId !== callerId || !canReceivePushes(await transaction.readDocument(`users/${callerId}`))) {
      throw createAccessRefusal(`User ${callerId} may not register a device for user ${device.userId}.`);
    }

    const devicesWithToken = await readDevices(transaction, 'pushToken', device.pushToken);

    devicesWithToken
      .filter(({ id }) => id !== installationId)
      .forEach(({ id }) => transaction.deleteDocument(getDevicePath(id)));
    transaction.writeDocument(getDevicePath(installationId), { ...device, updatedAt: now });
  });
}

/**
 * Needs no ID token, because a phone calls it after its session has ended. The credential is installationId,
 * a random id that only that phone and the server know.
 */
export async function unregisterDevice({ database }, input) {
  const { installationId, userId } = parseInput(unregisterDeviceSchema, input);

  await deleteDeviceIfUnchanged(database, installationId, 'userId', userId);
}

/** Deletes the devices of a user whose sessions the server has ended, even if those phones never open the app. */
export async function removeRevokedDevices({ database }, { after, params: { userId } }) {
  if (canReceivePushes(after)) {
    return;
  }

  await database.runTransaction(async (transaction) => {
    // A late event must not delete a device that the user has registered since regaining access.
    if (!canReceivePushes(await transaction.readDocument(`users/${userId}`))) {
      const devices = await readDevices(transaction, 'userId', userId);

      devices.forEach(({ id }) => transaction.deleteDocument(getDevicePath(id)));
    }
  });
}
