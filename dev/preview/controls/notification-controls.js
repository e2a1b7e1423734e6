import moment from 'moment';
import { useSyncExternalStore } from 'react';

import { ButtonRow, ControlGroup } from './control-elements';

const LISTED_REMINDER_COUNT = 4;

export function NotificationControls({ services: { localNotifications, pushMessaging } }) {
  const { getDisplayedNotifications, subscribeToDisplayed, tapNotification } = localNotifications;
  const notifications = useSyncExternalStore(subscribeToDisplayed, getDisplayedNotifications);
  const lastPush = useSyncExternalStore(pushMessaging.subscribeToPushes, pushMessaging.getLastForegroundPush);
  const token = useSyncExternalStore(pushMessaging.subscribeToTokenChanges, pushMessaging.getCurrentToken);
  const hint = token
    ? `Click one to tap it. Last push from the functions: ${lastPush?.data.kind ?? 'none'}.`
    : 'This phone has no push token. Sign in and turn on notifications in the app.';

  return (
    <ControlGroup hint={hint} title="Notifications">
      {notifications.length === 0 ? <output>No notifications</output> : null}
      {notifications.map((notification) => (
        <button key={notification.id} type="button" onClick={() => tapNotification(notification)}>
          {notification.title}
        </button>
      ))}
    </ControlGroup>
  );
}

export function ReminderControls({ services: { localNotifications } }) {
  const { areExactAlarmsAllowed, getScheduledNotifications, tapNotification } = localNotifications;
  const reminders = useSyncExternalStore(localNotifications.subscribeToScheduled, getScheduledNotifications);
  const isExactAllowed = useSyncExternalStore(localNotifications.subscribeToExactAlarms, areExactAlarmsAllowed);
  const sortedReminders = reminders.toSorted((first, second) => first.triggerAt - second.triggerAt);

  const toggleExactAlarms = () => {
    localNotifications.setExactAlarmsAllowed(!isExactAllowed);
    // AppState reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  };

  return (
    <ControlGroup
      hint={`${reminders.length} scheduled. Click one to tap it now, or move the clock to its time.`}
      title="Scheduled reminders"
    >
      {sortedReminders.slice(0, LISTED_REMINDER_COUNT).map((reminder) => (
        <button key={reminder.id} type="button" onClick={() => tapNotification(reminder)}>
          {moment(reminder.triggerAt).format('ddd HH:mm')} · {reminder.title}
        </button>
      ))}
      <ButtonRow buttons={[{ label: 'Deny exact alarms', isSelected: !isExactAllowed, onClick: toggleExactAlarms }]} />
    </ControlGroup>
  );
}
