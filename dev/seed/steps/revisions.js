import { MINUTE_MS } from '@bendwell/domain/time';

import { auditDiaryEdit } from '../../../functions/src/audit/record-revisions.js';

const EDIT_DELAY_MS = 40 * MINUTE_MS;

/** Marks the first patient's latest diary entry as edited from higher pain and a shorter walk. */
export async function seedRevisions(context, { patients: [{ getDate, lastDay, patientId }] }) {
  const path = `patients/${patientId}/diaryEntries/${getDate(lastDay)}`;
  const entry = await context.database.readDocument(path);
  const editedAt = entry.createdAt + EDIT_DELAY_MS;
  const before = { ...entry, pain: entry.pain + 1, walkMinutes: entry.walkMinutes - 10 };
  const after = { ...entry, syncedAt: editedAt, updatedAt: editedAt };

  await context.database.writeDocument(path, after);
  await auditDiaryEdit(context, { after, before, params: { patientId } });
}
