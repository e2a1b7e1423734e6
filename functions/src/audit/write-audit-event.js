import { randomUUID } from 'node:crypto';

export const getPatientSubject = ({ displayName, id, userId }) => ({ id: userId, displayName, patientId: id });

/**
 * Appends an event in the transaction that makes the change. Every admin reads it, so it holds no clinical value.
 * `actor` and `subject` are users. An operator's command has no actor.
 */
export function writeAuditEvent(
  transaction,
  { action, actor, changes, createdAt, id = randomUUID(), reason, subject },
) {
  transaction.writeDocument(`auditEvents/${id}`, {
    action,
    actorId: actor?.id ?? null,
    actorName: actor?.displayName ?? null,
    subjectId: subject?.id ?? null,
    subjectName: subject?.displayName ?? null,
    patientId: subject?.patientId ?? null,
    reason: reason ?? null,
    previousValues: changes?.previousValues ?? {},
    newValues: changes?.newValues ?? {},
    createdAt,
  });
}
