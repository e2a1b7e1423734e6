import { CHANNEL_IDS_BY_KIND } from '@bendwell/domain/notifications';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';

import { LIGHT_COLORS } from '@/theme/colors';
import { createEventQueue } from '@/utils/create-event-queue';

// Android displays a background push under this id, with the notification's own id as its tag.
const ANDROID_PUSH_ID = '0';

const addPlatformOptions = (notification) => ({
  ...notification,
  android: {
    channelId: CHANNEL_IDS_BY_KIND[notification.data.kind],
    color: LIGHT_COLORS.primary,
    pressAction: { id: 'default' },
    smallIcon: 'ic_notification',
  },
  ios: { sound: 'default' },
});

/**
 * Returns the `localNotifications` service. A notification is { id, title, body, data }, and a tap gives its `data`.
 * Call it at module scope: Android reports a tap before the app has rendered.
 */
export function createLocalNotifications() {
  const taps = createEventQueue();

  async function handleEvent({ detail, type }) {
    if (type === EventType.PRESS) {
      taps.emitEvent(detail.notification.data);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    /** Android drops an exact alarm without this permission, and reports no error. Always true on iOS. */
    async canScheduleExactAlarms() {
      const { android } = await notifee.getNotificationSettings();

      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },

    /** Both cancel methods remove scheduled and displayed notifications. */
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    cancelNotification: (id) =>
      Promise.all([notifee.cancelNotification(id), notifee.cancelDisplayedNotification(ANDROID_PUSH_ID, id)]),

    createChannels: (channels) =>
      notifee.createChannels(
        channels.map(({ id, name }) => ({ id, name, importance: AndroidImportance.HIGH, sound: 'default' })),
      ),

    displayNotification: (notification) => notifee.displayNotification(addPlatformOptions(notification)),
    getLaunchTap: async () => (await notifee.getInitialNotification())?.notification.data ?? null,
    getScheduledIds: () => notifee.getTriggerNotificationIds(),

    /** Replaces a scheduled notification with the same id. triggerAt must be in the future. */
    scheduleNotification: ({ isExact, triggerAt, ...notification }) =>
      notifee.createTriggerNotification(addPlatformOptions(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
        alarmManager: { type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }),

    subscribeToTaps: taps.subscribe,
  };
}
