import { findChanges, pickFields } from './changes.js';
import { getPatientSubject, writeAuditEvent } from './write-audit-event.js';

const DIARY_VALUE_NAMES = ['pain', 'walkMinutes', 'steps', 'functionScores', 'functionTotal'];

// Each revision of a record has its own updatedAt, so a repeated event has the same id and is skipped.
const writeRevision = (database, { action, changes, patientId, record, recordKind }) =>
  database.runTransaction(async (transaction) => {
    const revisionId = `${recordKind}-${record.id}-${record.updatedAt}`;
    const path = `patients/${patientId}/recordRevisions/${revisionId}`;
    const patient = await transaction.readDocument(`patients/${patientId}`);

    if (!patient || (await transaction.readDocument(path))) {
      return;
    }

    // The rules let nobody but the patient write a record.
    const actor = getPatientSubject(patient);
    const { id: recordId, syncedAt: createdAt, updatedAt: editedAt } = record;

    transaction.writeDocument(path, { ...changes, recordKind, recordId, actorId: actor.id, editedAt, createdAt });
    writeAuditEvent(transaction, {
      id: `${patientId}-${revisionId}`,
      action,
      actor,
      subject: actor,
      recordId,
      createdAt,
    });
  });

export async function auditDiaryEdit({ database }, { after, before, params: { patientId } }) {
  const changes = findChanges(before, pickFields(after, DIARY_VALUE_NAMES));

  if (changes) {
    await writeRevision(database, {
      action: 'diaryEntryEdited',
      changes,
      patientId,
      record: after,
      recordKind: 'diaryEntries',
    });
  }
}

/** A reading that was discarded offline arrives as one write, with no `before`. */
export async function auditReadingDiscard({ database }, { after, before, params: { patientId } }) {
  if (after?.discardedAt && !before?.discardedAt) {
    const changes = { previousValues: { isDiscarded: false }, newValues: { isDiscarded: true } };

    await writeRevision(database, {
      action: 'readingDiscarded',
      changes,
      patientId,
      record: after,
      recordKind: 'romReadings',
    });
  }
}
