import { createEventQueue } from '@/utils/create-event-queue';

import { createObservableValue } from './observable-value';

const removeById = (list, id) => list.setValue(list.getValue().filter((notification) => notification.id !== id));

function addOrReplace(list, notification) {
  removeById(list, notification.id);
  list.setValue([...list.getValue(), notification]);
}

/** Holds displayed and scheduled notifications. Exact alarms start as allowed. */
export function createFakeLocalNotifications(clock) {
  const displayed = createObservableValue([]);
  const scheduled = createObservableValue([]);
  const areExactAlarmsAllowed = createObservableValue(true);
  const taps = createEventQueue();

  return {
    canScheduleExactAlarms: async () => areExactAlarmsAllowed.getValue(),
    cancelAllNotifications: async () => [displayed, scheduled].forEach((list) => list.setValue([])),
    cancelNotification: async (id) => [displayed, scheduled].forEach((list) => removeById(list, id)),
    createChannels: async () => {},
    displayNotification: async (notification) => addOrReplace(displayed, notification),
    getLaunchTap: async () => null,
    getScheduledIds: async () => scheduled.getValue().map(({ id }) => id),

    /** As on Android, a past triggerAt is an error, and an exact alarm without permission is silently dropped. */
    async scheduleNotification(notification) {
      if (notification.triggerAt <= clock.getTime()) {
        throw new Error(`triggerAt ${notification.triggerAt} is not in the future.`);
      }

      if (!notification.isExact || areExactAlarmsAllowed.getValue()) {
        addOrReplace(scheduled, notification);
      }
    },

    subscribeToTaps: taps.subscribe,

    areExactAlarmsAllowed: areExactAlarmsAllowed.getValue,
    getDisplayedNotifications: displayed.getValue,
    getScheduledNotifications: scheduled.getValue,
    setExactAlarmsAllowed: areExactAlarmsAllowed.setValue,
    subscribeToDisplayed: displayed.subscribe,
    subscribeToExactAlarms: areExactAlarmsAllowed.subscribe,
    subscribeToScheduled: scheduled.subscribe,

    /** Displays each scheduled notification whose time has come. */
    deliverDueNotifications() {
      for (const notification of scheduled.getValue().filter(({ triggerAt }) => triggerAt <= clock.getTime())) {
        removeById(scheduled, notification.id);
        addOrReplace(displayed, notification);
      }
    },

    tapNotification({ data, id }) {
      [displayed, scheduled].forEach((list) => removeById(list, id));
      taps.emitEvent(data);
    },
  };
}
