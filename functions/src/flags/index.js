import { createCallable, createSchedule, createWriteTrigger } from '../shared/cloud-functions.js';
import { flagMissedDiaries } from './flag-missed-diaries.js';
import { markPainReviewed } from './mark-pain-reviewed.js';
import { summarizeDiary } from './summarize-diary.js';

export const createFlagFunctions = (dependencies) => ({
  flagMissedDiaries: createSchedule(dependencies, '0 * * * *', flagMissedDiaries),
  markPainReviewed: createCallable(dependencies, markPainReviewed),
  summarizeDiary: createWriteTrigger(dependencies, 'patients/{patientId}/diaryEntries/{date}', summarizeDiary),
});
