import { onCall } from 'firebase-functions/v2/https';

import { createCallable, createCreateTrigger, createUpdateTrigger } from '../shared/cloud-functions.js';
import { registerDevice, removeRevokedDevices, unregisterDevice } from './devices.js';
import { pushNewMessage } from './push-new-message.js';

export const createNotificationFunctions = (dependencies) => ({
  pushNewMessage: createCreateTrigger(dependencies, 'patients/{patientId}/messages/{messageId}', pushNewMessage),
  registerDevice: createCallable(dependencies, registerDevice),
  removeRevokedDevices: createUpdateTrigger(dependencies, 'users/{userId}', removeRevokedDevices),
  // createCallable would refuse a phone that has signed out.
  unregisterDevice: onCall(({ data }) => unregisterDevice(dependencies, data)),
});
