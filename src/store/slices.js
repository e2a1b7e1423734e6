import { connectionSlice } from '@/store/connection-slice';
import { consultationsSlice } from '@/store/consultations-slice';
import { diaryRecords } from '@/store/diary-slice';
import { doneMarkSlice } from '@/store/done-mark-slice';
import { downloadProgressSlice, downloadsSlice } from '@/store/downloads-slice';
import { draftsSlice } from '@/store/drafts-slice';
import { exerciseLogRecords } from '@/store/exercise-logs-slice';
import { exercisesSlice } from '@/store/exercises-slice';
import { guidedSessionSlice } from '@/store/guided-session-slice';
import { messagesSlice } from '@/store/messages-slice';
import { notificationsSlice } from '@/store/notifications-slice';
import { outboxSlice } from '@/store/outbox-slice';
import { patientsSlice } from '@/store/patients-slice';
import { planRecords } from '@/store/plans-slice';
import { readCursorsSlice } from '@/store/read-cursors-slice';
import { resourcesSlice } from '@/store/resources-slice';
import { revisionsSlice } from '@/store/revisions-slice';
import { romRecords } from '@/store/rom-slice';
import { rosterSlice } from '@/store/roster-slice';
import { sessionSlice } from '@/store/session-slice';
import { studySlice } from '@/store/study-slice';
import { uploadsSlice } from '@/store/uploads-slice';

/** Persisted, and reset when the session ends. */
export const ACCOUNT_SLICES = [
  consultationsSlice,
  diaryRecords.slice,
  doneMarkSlice,
  downloadsSlice,
  exerciseLogRecords.slice,
  exercisesSlice,
  guidedSessionSlice,
  messagesSlice,
  patientsSlice,
  planRecords.slice,
  resourcesSlice,
  readCursorsSlice,
  romRecords.slice,
  revisionsSlice,
  rosterSlice,
  sessionSlice,
  studySlice,
];

/** Persisted, and kept after sign-out. Whatever belongs to a user in these carries that user's id. */
export const DEVICE_SLICES = [draftsSlice, notificationsSlice, outboxSlice];

export const UNPERSISTED_SLICES = [connectionSlice, downloadProgressSlice, uploadsSlice];
