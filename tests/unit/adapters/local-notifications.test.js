import notifee, { AlarmType, AndroidNotificationSetting, EventType, TriggerType } from '@notifee/react-native';

import { createLocalNotifications } from '@/adapters/local-notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTIFICATION = { id: 'callReminder-1', title: 'Title', body: 'Body', data: { kind: 'callReminder' } };

const emitEvent = (subscribe, type) => subscribe.mock.lastCall[0]({ type, detail: { notification: NOTIFICATION } });

it('gives Android a channel, a small icon and a press action', async () => {
  await createLocalNotifications().displayNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...NOTIFICATION,
    android: { channelId: 'calls', pressAction: { id: 'default' }, smallIcon: 'ic_notification' },
  });
});

it.each([
  [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('with isExact %s, schedules one alarm that can fire in Doze', async (isExact, expectedType) => {
  await createLocalNotifications().scheduleNotification({ ...NOTIFICATION, isExact, triggerAt: 5000 });

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 5000,
    alarmManager: { type: expectedType },
  });
});

it.each([
  ['ENABLED', true],
  ['NOT_SUPPORTED', true],
  ['DISABLED', false],
])('reads the alarm setting %s as %s', async (settingName, expectedResult) => {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm: AndroidNotificationSetting[settingName] } });

  expect(await createLocalNotifications().canScheduleExactAlarms()).toBe(expectedResult);
});

it('cancels a push that Android displayed by its tag', async () => {
  await createLocalNotifications().cancelNotification('newMessage-1');

  expect(notifee.cancelDisplayedNotification).toHaveBeenLastCalledWith('0', 'newMessage-1');
});

it('holds a tap that arrives before the app subscribes', async () => {
  const localNotifications = createLocalNotifications();
  const onTap = jest.fn();

  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
  localNotifications.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([[NOTIFICATION.data]]);
});

it('does not report a dismissal as a tap', async () => {
  const onTap = jest.fn();

  createLocalNotifications().subscribeToTaps(onTap);
  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(onTap).not.toHaveBeenCalled();
});

it('reports the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

  expect(await createLocalNotifications().getLaunchTap()).toEqual(NOTIFICATION.data);
});
