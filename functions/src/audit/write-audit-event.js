import { randomUUID } from 'node:crypto';

export const getPatientSubject = ({ displayName, id, userId }) => ({ id: userId, displayName, patientId: id });

/**
 * Appends an event, in the transaction that makes the change. Every admin reads it, so it holds no clinical value.
 * event.actor and event.subject are users. An operator's command has no actor.
 */
export const writeAuditEvent = (writer, { action, actor, changes, createdAt, id, reason, recordId, subject }) =>
  writer.writeDocument(`auditEvents/${id ?? randomUUID()}`, {
    action,
    actorId: actor?.id ?? null,
    actorName: actor?.displayName ?? null,
    subjectId: subject?.id ?? null,
    subjectName: subject?.displayName ?? null,
    patientId: subject?.patientId ?? null,
    recordId: recordId ?? null,
    reason: reason ?? null,
    previousValues: changes?.previousValues ?? {},
    newValues: changes?.newValues ?? {},
    createdAt,
  });
