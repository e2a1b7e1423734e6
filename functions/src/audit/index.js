import { createUpdateTrigger, createWriteTrigger } from '../shared/cloud-functions.js';
import { auditDiaryEdit, auditReadingDiscard } from './record-revisions.js';

export const createAuditFunctions = (dependencies) => ({
  auditDiaryEdit: createUpdateTrigger(dependencies, 'patients/{patientId}/diaryEntries/{date}', auditDiaryEdit),
  auditReadingDiscard: createWriteTrigger(dependencies, 'patients/{patientId}/romReadings/{id}', auditReadingDiscard),
});
