import { writeRecord } from '@/api/records-api';

/** Maps an outbox kind to its sender: see startOutboxRunner. isBookkeeping leaves a kind out of the sign-out warning. */
export const OUTBOX_SENDERS = {
  diaryEntries: { send: writeRecord },
  exerciseLogs: { send: writeRecord },
  romReadings: { send: writeRecord },
};
