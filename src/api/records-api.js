import { mapFields } from '@bendwell/domain/documents';
import { MINUTE_MS } from '@bendwell/domain/time';

import { createDeltaFilters } from '@/api/delta-filters';
import { AppError } from '@/errors/app-error';

// A token's issue time is rounded to seconds and arrives late, so a smaller difference is not clock skew.
const CLOCK_TOLERANCE_MS = MINUTE_MS;

const getCollectionPath = (patientId, collectionName) => `patients/${patientId}/${collectionName}`;

export const createRecordsQuery = ({ patientId, collectionName, syncCursor }) => ({
  collection: getCollectionPath(patientId, collectionName),
  where: createDeltaFilters('syncedAt', syncCursor),
});

/** Moves each instant that is ahead of serverTime back by the phone's skew, and to no later than serverTime. */
function correctClockSkew(fields, { phoneTime, serverTime }) {
  const skewMs = Math.max(0, phoneTime - serverTime);
  const isAhead = (name, value) => name.endsWith('At') && value > serverTime + CLOCK_TOLERANCE_MS;
  const correctedFields = mapFields(fields, (name, value) =>
    isAhead(name, value) ? Math.min(value - skewMs, serverTime) : value,
  );

  return { ...correctedFields, updatedAt: Math.max(correctedFields.createdAt, correctedFields.updatedAt) };
}

async function writeUnlessStale({ firebase, path, id, fields, editedAt, signal }) {
  const storedRecord = await firebase.readDocument(path);

  if (storedRecord && storedRecord.updatedAt >= editedAt) {
    return storedRecord;
  }

  if (signal.aborted) {
    throw new AppError('cancelled', 'The account changed before the write');
  }

  const writtenFields = storedRecord
    ? {
        ...fields,
        createdAt: storedRecord.createdAt,
        updatedAt: Math.max(fields.updatedAt, storedRecord.updatedAt + 1),
      }
    : fields;

  await firebase.writeDocument(path, writtenFields, { serverTimeField: 'syncedAt' });

  return { ...writtenFields, id };
}

/** Writes an outbox item to patients/{patientId}/{kind}/{id} unless the server's is as new. Returns the server's. */
export async function writeRecord({ clock, firebase }, { patientId, kind, id, fields }, signal) {
  const request = {
    firebase,
    path: `${getCollectionPath(patientId, kind)}/${id}`,
    id,
    editedAt: fields.updatedAt,
    signal,
  };

  try {
    return await writeUnlessStale({ ...request, fields });
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }

    // A stale token, a concurrent newer write and a clock that is ahead are each denied, and each passes when repeated.
    const serverTime = await firebase.refreshToken();

    return writeUnlessStale({
      ...request,
      fields: correctClockSkew(fields, { phoneTime: clock.getTime(), serverTime }),
    });
  }
}
