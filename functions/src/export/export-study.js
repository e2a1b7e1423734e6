import { createMediaKey } from '@bendwell/domain/media';
import { DAY_MS, HOUR_MS } from '@bendwell/domain/time';
import { randomUUID } from 'node:crypto';

import { writeAuditEvent } from '../audit/write-audit-event.js';
import { getObjectSize, putObject, removeObject } from '../media/object-store.js';
import { requireAdmin } from '../shared/authorization.js';
import { buildArchive } from './build-archive.js';

const ACTION = 'studyExported';
const EXPORT_LIFETIME_MS = HOUR_MS;
const REMOVAL_RETRY_PERIOD_MS = DAY_MS;

const getExportKey = (userId, eventId) =>
  createMediaKey({ scope: 'exports', contentType: 'application/zip', userId, fileId: eventId });

/** Stores the zip where only the caller can download it. Returns { key, patientCount }. */
export async function exportStudy({ callerId, database, now, urlSigner }) {
  const actor = await requireAdmin(database, callerId);
  const id = randomUUID();
  const key = getExportKey(callerId, id);

  // An unconfigured or unreachable store fails here, before the whole study has been read.
  await getObjectSize(urlSigner, key);

  const patients = await database.readDocuments({ collection: 'patients', orderBy: [['studyId', 'asc']] });
  const patientCount = patients.length;
  const archive = await buildArchive(database, patients);
  const changes = { newValues: { patientCount } };

  // The event comes first, because removeExpiredExports finds each stored zip through its event.
  await writeAuditEvent(database, { id, action: ACTION, actor, changes, createdAt: now });
  await putObject(urlSigner, key, archive);

  return { key, patientCount };
}

/** The app removes an export once it has downloaded it. This removes those that an interrupted app left. */
export async function removeExpiredExports({ database, now, urlSigner }) {
  const expiredAt = now - EXPORT_LIFETIME_MS;
  const events = await database.readDocuments({
    collection: 'auditEvents',
    where: [
      ['action', '==', ACTION],
      ['createdAt', '<', expiredAt],
      ['createdAt', '>', expiredAt - REMOVAL_RETRY_PERIOD_MS],
    ],
  });

  await Promise.all(events.map((event) => removeObject(urlSigner, getExportKey(event.actorId, event.id))));
}
