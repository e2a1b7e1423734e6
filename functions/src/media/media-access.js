// Access to a key follows the document that the key names.
import { parseMediaKey } from '@bendwell/domain/media';
import { AUDIENCES_BY_ROLE } from '@bendwell/domain/resources';

import {
  createAccessRefusal,
  requireActiveUser,
  requireAdmin,
  requireMember,
  requireWritablePatient,
} from '../shared/authorization.js';
import { createRefusal } from '../shared/refusals.js';

async function requireUnsentMessageOwner(database, callerId, { patientId, senderId, messageId }) {
  const { patient } = await requireMember(database, callerId, patientId);

  if (senderId !== callerId) {
    throw createAccessRefusal(`User ${callerId} is not the sender of message ${messageId}.`);
  }

  if (await database.readDocument(`patients/${patientId}/messages/${messageId}`)) {
    throw createRefusal('failed-precondition', `Message ${messageId} has been sent.`, 'media.alreadySent');
  }

  return patient;
}

async function requireMessageUploader(database, callerId, parsedKey) {
  requireWritablePatient(await requireUnsentMessageOwner(database, callerId, parsedKey));
}

async function requireResourceReader(database, callerId, { resourceId }) {
  const { role } = await requireActiveUser(database, callerId);

  if (role === 'provider') {
    return;
  }

  const resource = await database.readDocument(`resources/${resourceId}`);

  if (!resource?.isPublished || !AUDIENCES_BY_ROLE[role].includes(resource.audience)) {
    throw createAccessRefusal(`Resource ${resourceId} is not published to role ${role}.`);
  }
}

async function requireExportRequester(database, callerId, { userId }) {
  await requireAdmin(database, callerId);

  if (userId !== callerId) {
    throw createAccessRefusal(`User ${callerId} did not request this export.`);
  }
}

async function refuseExportUpload() {
  throw createAccessRefusal('Only the server writes exports.');
}

const CHECKS_BY_SCOPE = {
  exercises: { download: requireActiveUser, upload: requireAdmin, remove: requireAdmin },
  exports: { download: requireExportRequester, upload: refuseExportUpload, remove: requireExportRequester },
  patients: {
    download: (database, callerId, { patientId }) => requireMember(database, callerId, patientId),
    upload: requireMessageUploader,
    remove: requireUnsentMessageOwner,
  },
  resources: { download: requireResourceReader, upload: requireAdmin, remove: requireAdmin },
};

/** Throws a refusal unless the caller may apply `operation` ("download", "upload" or "remove") to `key`. */
export async function requireMediaAccess({ database, callerId }, operation, key) {
  const parsedKey = parseMediaKey(key);

  await CHECKS_BY_SCOPE[parsedKey.scope][operation](database, callerId, parsedKey);
}
