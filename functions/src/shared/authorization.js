// Access is read from documents, because an ID token's claims outlive a revocation by up to an hour.
// `reader` is the transaction that makes the change, or the database for a handler that changes nothing.
import { getMemberUserIds, isReadOnly } from '@bendwell/domain/patients';

import { createRefusal } from './refusals.js';

export const createAccessRefusal = (message) => createRefusal('permission-denied', message, 'common.notAllowed');

/** Refuses an ID token from a sign-in that preceded the caller's latest temporary password. */
export async function requireCurrentSession(reader, callerId, signedInAt) {
  const caller = await reader.readDocument(`users/${callerId}`);

  if (caller?.sessionsRevokedAt && signedInAt < caller.sessionsRevokedAt) {
    throw createRefusal('unauthenticated', `The session of user ${callerId} has been revoked.`, 'auth.signInAgain');
  }
}

/** Returns the caller's user document. */
export async function requireActiveUser(reader, callerId) {
  const caller = await reader.readDocument(`users/${callerId}`);

  if (!caller?.isActive) {
    throw createAccessRefusal(`User ${callerId} is not enrolled, or is deactivated.`);
  }

  return caller;
}

export async function requireAdmin(reader, callerId) {
  const caller = await requireActiveUser(reader, callerId);

  if (!caller.isAdmin) {
    throw createAccessRefusal(`User ${callerId} is not an admin.`);
  }

  return caller;
}

/** Returns { caller, patient }. Members are the patient, linked family and assigned providers. */
export async function requireMember(reader, callerId, patientId) {
  const caller = await requireActiveUser(reader, callerId);
  const patient = await reader.readDocument(`patients/${patientId}`);

  if (!patient || !getMemberUserIds(patient).includes(callerId)) {
    throw createAccessRefusal(`User ${callerId} is not a member of patient ${patientId}.`);
  }

  return { caller, patient };
}

/** Returns { caller, patient }. An admin needs an assignment too. */
export async function requireAssignedProvider(reader, callerId, patientId) {
  const { caller, patient } = await requireMember(reader, callerId, patientId);

  if (!patient.providerUserIds.includes(callerId)) {
    throw createAccessRefusal(`User ${callerId} is not a provider of patient ${patientId}.`);
  }

  return { caller, patient };
}

export function requireWritablePatient(patient) {
  if (isReadOnly(patient)) {
    throw createRefusal('failed-precondition', `Patient ${patient.id} is ${patient.status}.`, 'common.readOnly');
  }
}
