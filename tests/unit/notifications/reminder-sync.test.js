import { removeCancelledReminder } from '@/notifications/cancelled-reminders';
import { saveDiaryEntry } from '@/store/diary-slice';
import { notificationKindSwitched } from '@/store/notifications-slice';
import { endSession } from '@/store/session-thunks';

import { buildCall } from '../../support/sample-consultations';
import { buildDiaryEntry, buildPatient, TODAY, toInstant } from '../../support/sample-study';
import { getCallableInputs, startNotificationTasks } from '../../support/start-notification-tasks';
import { advanceTime } from '../../support/start-store';

const CALL_DOCUMENTS = buildCall('14:00', { id: 'call-1' });
const SCHEDULED_CALL = CALL_DOCUMENTS['consultations/call-1'];
const CANCELLATION_PUSH = { data: { kind: 'callCancelled', consultationId: 'call-1' } };
const DIARY_ANSWERS = { pain: 3, walkMinutes: 20, steps: null, functionScores: [2, 2, 2, 2, 2] };

const getReminders = ({ localNotifications }, kind) =>
  localNotifications.getScheduledNotifications().filter(({ data }) => data.kind === kind);

const getReportedIds = (phone) => getCallableInputs(phone, 'registerDevice').at(-1).localReminderConsultationIds;

const denyExactAlarms = ({ localNotifications }) => localNotifications.setExactAlarmsAllowed(false);

describe('diary reminders', () => {
  const getFirstDate = (phone) => getReminders(phone, 'diaryReminder')[0].data.date;

  test('are at 19:00 local time on each of the next 30 days', async () => {
    const reminders = getReminders(await startNotificationTasks('patient'), 'diaryReminder');

    expect(reminders).toHaveLength(30);
    expect(reminders[0].triggerAt).toBe(toInstant('2027-03-18T19:00'));
    expect(reminders[29].triggerAt).toBe(toInstant('2027-04-16T19:00'));
  });

  test('skip a day whose entry came from another phone', async () => {
    expect(getFirstDate(await startNotificationTasks('patient', buildDiaryEntry(TODAY)))).toBe('2027-03-19');
  });

  test('skip today once its entry is saved offline', async () => {
    const phone = await startNotificationTasks('patient');

    phone.networkMonitor.setOnline(false);
    await phone.dispatchAction(saveDiaryEntry({ date: TODAY, answers: DIARY_ANSWERS }));

    expect(getFirstDate(phone)).toBe('2027-03-19');
  });

  test('are no longer displayed once the entry is saved', async () => {
    const phone = await startNotificationTasks('patient');

    phone.clock.setTime(toInstant('2027-03-18T19:05'));
    phone.localNotifications.deliverDueNotifications();
    await phone.dispatchAction(saveDiaryEntry({ date: TODAY, answers: DIARY_ANSWERS }));

    expect(phone.localNotifications.getDisplayedNotifications()).toEqual([]);
  });

  test('start tomorrow when the app first opens at 19:00', async () => {
    const phone = await startNotificationTasks('patient', {}, ({ clock }) =>
      clock.setTime(toInstant(`${TODAY}T19:00`)),
    );

    expect(getFirstDate(phone)).toBe('2027-03-19');
  });

  test('start on the day of a future surgery', async () => {
    const phone = await startNotificationTasks('patient', buildPatient({ surgeryDate: '2027-03-21' }));

    expect(getFirstDate(phone)).toBe('2027-03-21');
  });

  test.each([
    ['family', 'active'],
    ['provider', 'active'],
    ['patient', 'withdrawn'],
  ])('are not scheduled for the %s role when the patient is %s', async (role, status) => {
    expect(getReminders(await startNotificationTasks(role, buildPatient({ status })), 'diaryReminder')).toEqual([]);
  });

  test('are scheduled again at launch after the system dropped them', async () => {
    const phone = await startNotificationTasks('patient');

    await phone.restartApp(phone.localNotifications.cancelAllNotifications);

    expect(getReminders(phone, 'diaryReminder')).toHaveLength(30);
  });
});

describe('a call reminder', () => {
  test.each(['patient', 'family', 'provider'])('is 10 minutes before the start for the %s role', async (role) => {
    const phone = await startNotificationTasks(role, CALL_DOCUMENTS);

    expect(getReminders(phone, 'callReminder')).toMatchObject([
      { title: 'Your video call starts at 14:00', triggerAt: toInstant('2027-03-18T13:50'), isExact: true },
    ]);
  });

  test("is not scheduled for a colleague's call", async () => {
    expect(getReminders(await startNotificationTasks('admin', CALL_DOCUMENTS), 'callReminder')).toEqual([]);
  });

  test('is reported to the server', async () => {
    expect(getReportedIds(await startNotificationTasks('patient', CALL_DOCUMENTS))).toEqual(['call-1']);
  });

  test('stays reported after it is displayed, so that the server sends no second one', async () => {
    const phone = await startNotificationTasks('patient', CALL_DOCUMENTS);

    await phone.restartApp(() => phone.clock.setTime(toInstant('2027-03-18T13:50:20')));

    expect(getReportedIds(phone)).toEqual(['call-1']);
  });

  test('is left to the server once exact alarms are denied', async () => {
    const phone = await startNotificationTasks('patient', CALL_DOCUMENTS);

    await phone.restartApp(() => denyExactAlarms(phone));

    expect(getReminders(phone, 'callReminder')).toEqual([]);
    expect(getReportedIds(phone)).toEqual([]);
  });

  test('is inexact on a phone with neither exact alarms nor a push token', async () => {
    const phone = await startNotificationTasks('patient', CALL_DOCUMENTS, (services) => {
      denyExactAlarms(services);
      jest.spyOn(services.pushMessaging, 'getToken').mockResolvedValue(null);
    });

    expect(getReminders(phone, 'callReminder')).toMatchObject([{ isExact: false }]);
  });

  test('is rebuilt from the saved consultations at an offline launch', async () => {
    const phone = await startNotificationTasks('patient', CALL_DOCUMENTS);

    phone.firebase.setStalled(true);
    await phone.restartApp(phone.localNotifications.cancelAllNotifications);

    expect(getReminders(phone, 'callReminder')).toHaveLength(1);
  });

  test('is removed at the next launch when the call was cancelled while the app was closed', async () => {
    const phone = await startNotificationTasks('patient', CALL_DOCUMENTS);

    await phone.restartApp(() =>
      phone.firebase.setDocument('consultations/call-1', { ...SCHEDULED_CALL, status: 'cancelled' }),
    );

    expect(getReminders(phone, 'callReminder')).toEqual([]);
  });

  test('is removed by the cancellation push', async () => {
    const phone = await startNotificationTasks('patient', CALL_DOCUMENTS);

    await removeCancelledReminder(phone, CANCELLATION_PUSH);

    expect(getReminders(phone, 'callReminder')).toEqual([]);
  });

  test('does not return at an offline launch after the cancellation push', async () => {
    const phone = await startNotificationTasks('patient', CALL_DOCUMENTS);

    phone.firebase.setStalled(true);
    await phone.restartApp(() => removeCancelledReminder(phone, CANCELLATION_PUSH));

    expect(getReminders(phone, 'callReminder')).toEqual([]);
  });

  test('is the only reminder scheduled when a call is added', async () => {
    const phone = await startNotificationTasks('patient');
    const scheduleNotification = jest.spyOn(phone.localNotifications, 'scheduleNotification');

    phone.firebase.setDocument('consultations/call-1', SCHEDULED_CALL);
    await advanceTime();

    expect(scheduleNotification.mock.calls).toMatchObject([[{ id: 'callReminder-call-1' }]]);
  });
});

test('keeps the diary reminders when exact alarms are denied', async () => {
  expect(getReminders(await startNotificationTasks('patient', {}, denyExactAlarms), 'diaryReminder')).toHaveLength(30);
});

test.each(['callReminder', 'diaryReminder'])('removes every %s when its switch is turned off', async (kind) => {
  const phone = await startNotificationTasks('patient', CALL_DOCUMENTS);

  await phone.dispatchAction(notificationKindSwitched({ userId: 'margaret', kind, isOn: false }));

  expect(getReminders(phone, kind)).toEqual([]);
});

test('removes scheduled and displayed notifications at sign-out', async () => {
  const phone = await startNotificationTasks('patient', CALL_DOCUMENTS);

  await phone.localNotifications.displayNotification({ id: 'newMessage-1' });
  await phone.dispatchAction(endSession());

  expect(phone.localNotifications.getScheduledNotifications()).toEqual([]);
  expect(phone.localNotifications.getDisplayedNotifications()).toEqual([]);
});
