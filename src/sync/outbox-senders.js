import { writeResourceView } from '@/api/library-api';
import { writeReadCursor } from '@/api/messages-api';
import { writeRecord } from '@/api/records-api';
import { sendMessage } from '@/sync/send-message';

/** Maps an outbox kind to its sender: see startOutboxRunner. isBookkeeping leaves a kind out of the sign-out warning. */
export const OUTBOX_SENDERS = {
  diaryEntries: { send: writeRecord },
  exerciseLogs: { send: writeRecord },
  messages: { send: sendMessage, maxAttemptCount: 3 },
  readCursors: { send: writeReadCursor, isBookkeeping: true },
  resourceViews: { send: writeResourceView, isBookkeeping: true },
  romReadings: { send: writeRecord },
};
