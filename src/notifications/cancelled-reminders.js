import { getNotificationId, MAX_CALL_REMINDER_COUNT } from '@bendwell/domain/notifications';

import { captureFault } from '@/errors/capture-fault';

// A push can start the app's JavaScript with no store, so these ids have a storage key of their own.
const STORAGE_KEY = 'bendwell:cancelledReminderIds';

export async function readCancelledReminderIds(keyValueStorage) {
  const text = await keyValueStorage.getItem(STORAGE_KEY);

  return text ? text.split(',') : [];
}

export const clearCancelledReminderIds = (keyValueStorage) => keyValueStorage.removeItem(STORAGE_KEY);

async function storeCancelledReminderId(keyValueStorage, id) {
  const ids = [id, ...(await readCancelledReminderIds(keyValueStorage))];

  await keyValueStorage.setItem(STORAGE_KEY, ids.slice(0, MAX_CALL_REMINDER_COUNT).join(','));
}

/**
 * Removes the reminder that a "callCancelled" push names, and ignores any other push. It stores the id too, because
 * the saved consultations still list the call, and an offline launch would schedule its reminder again.
 */
export async function removeCancelledReminder(services, { data: { consultationId, kind } }) {
  if (kind !== 'callCancelled') {
    return;
  }

  const id = getNotificationId({ kind: 'callReminder', consultationId });

  await storeCancelledReminderId(services.keyValueStorage, id)
    .finally(() => services.localNotifications.cancelNotification(id))
    .catch((error) => captureFault(services, error, 'cancelReminder'));
}
