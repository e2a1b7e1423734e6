import { startMediaCleanup } from '@/media/media-cleanup';
import { startPosterDownloads } from '@/media/poster-downloads';
import { startExportCleanup } from '@/media/study-export';
import { startVideoDownloads } from '@/media/video-downloads';
import { startDeviceSync } from '@/notifications/device-sync';
import { startNotificationListeners } from '@/notifications/notification-listeners';
import { startReminderSync } from '@/notifications/reminder-sync';
import { startAttachmentCleanup } from '@/sync/attachment-cleanup';
import { startConnectivitySync } from '@/sync/connectivity-sync';
import { startDiaryDraftCleanup } from '@/sync/diary-draft-cleanup';
import { startOutboxRunner } from '@/sync/outbox-runner';
import { OUTBOX_SENDERS } from '@/sync/outbox-senders';
import { startSessionSync } from '@/sync/session-sync';
import { startUnreadCounter } from '@/sync/unread-counter';
import { startUnsentMessageCleanup } from '@/sync/unsent-message-cleanup';

// Each takes { services, store } and returns a function that stops it.
const BACKGROUND_TASKS = [
  startConnectivitySync,
  startSessionSync,
  startUnreadCounter,
  startUnsentMessageCleanup,
  startAttachmentCleanup,
  startDiaryDraftCleanup,
  startMediaCleanup,
  startPosterDownloads,
  startVideoDownloads,
  startNotificationListeners,
  startReminderSync,
  startDeviceSync,
  startExportCleanup,
  (context) => startOutboxRunner(context, OUTBOX_SENDERS),
];

export function startBackgroundTasks(context) {
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(context));

  return () => stopFunctions.forEach((stopTask) => stopTask());
}
