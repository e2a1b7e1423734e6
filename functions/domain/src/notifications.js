import { z } from 'zod';

import { idSchema } from './schemas.js';

/** The kinds that a user sees. Each has a switch. */
const NOTIFICATION_KINDS = ['newMessage', 'callScheduled', 'callReminder', 'diaryReminder'];

/** The Android channel of each kind. */
export const CHANNEL_IDS_BY_KIND = {
  newMessage: 'messages',
  callScheduled: 'calls',
  callReminder: 'calls',
  diaryReminder: 'diary',
};

// iOS keeps 64 scheduled notifications for an app, so these two must not add up to more.
export const MAX_CALL_REMINDER_COUNT = 30;
export const MAX_DIARY_REMINDER_COUNT = 30;

const MAX_PUSH_TOKEN_LENGTH = 1024;

/** A notification replaces an earlier one with the same id, so a thread has one however many messages arrive. */
export const getNotificationId = ({ consultationId, date, kind, patientId }) =>
  `${kind}-${consultationId ?? date ?? patientId}`;

export const registerDeviceSchema = z.object({
  installationId: z.uuid(),
  userId: idSchema,
  pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH),
  disabledKinds: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
  localReminderConsultationIds: z.array(idSchema).max(MAX_CALL_REMINDER_COUNT),
});

export const unregisterDeviceSchema = registerDeviceSchema.pick({ installationId: true, userId: true });
