import { studySettingsSchema } from '@bendwell/domain/study-settings';

import { findChanges } from '../audit/changes.js';
import { writeAuditEvent } from '../audit/write-audit-event.js';
import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';

const SETTINGS_PATH = 'settings/study';

export async function saveStudySettings({ callerId, database, now }, input) {
  const settings = parseInput(studySettingsSchema, input);

  await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const changes = findChanges((await transaction.readDocument(SETTINGS_PATH)) ?? {}, settings);

    if (changes) {
      transaction.writeDocument(SETTINGS_PATH, settings);
      writeAuditEvent(transaction, { action: 'settingsChanged', actor, changes, createdAt: now });
    }
  });
}
