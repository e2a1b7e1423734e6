import { DAY_MS } from '@bendwell/domain/time';
import { act, waitFor } from '@testing-library/react-native';

import { openMessagesTab } from '../support/message-steps';
import { openApp, setAppState } from '../support/open-app';
import { renderApp } from '../support/render-app';
import { buildCall } from '../support/sample-consultations';
import { buildThread } from '../support/sample-messages';
import { PATIENT_ID, TODAY, USER_IDS } from '../support/sample-study';
import { createStubServices } from '../support/stub-services';

const PROMPT_TITLE = 'Would you like reminders?';

const buildPush = (role, fields) => ({
  notification: { title: 'You have a new message', body: 'Tap to open it.' },
  data: { eventId: 'event-1', kind: 'newMessage', patientId: PATIENT_ID, userId: USER_IDS[role], ...fields },
});

const tapPush = (app, push) => act(async () => app.services.pushMessaging.tapPush(push));

const tapDiaryReminder = (app, date) =>
  app.services.localNotifications.tapNotification(buildPush('patient', { kind: 'diaryReminder', date }));

const findComposer = (app) => app.findByLabelText('Write a message');

const waitUntilRemoved = (app, text) => waitFor(() => expect(app.queryByText(text)).not.toBeOnTheScreen());

describe('the prompt', () => {
  test('asks for the permission, and reminders follow', async () => {
    const app = await openApp('patient');

    expect(app.services.permissions.getStatus('notifications')).toBe('undetermined');

    await app.pressControl('Turn on reminders');

    await waitFor(() => expect(app.services.localNotifications.getScheduledNotifications()).toHaveLength(30));
  });

  test('returns three days after "Not now"', async () => {
    const app = await openApp('patient');

    await app.pressControl('Not now');
    await waitUntilRemoved(app, PROMPT_TITLE);
    app.services.clock.advanceTime(3 * DAY_MS);
    setAppState('active');

    expect(await app.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function openSettings(role, permissionStatus = 'granted') {
    const services = createStubServices(role);

    services.permissions.setStatus('notifications', permissionStatus);

    const app = renderApp(services);

    await app.pressControl('Settings');
    await app.findByText('Notifications');

    return app;
  }

  test.each([
    ['patient', ['New messages', 'Call scheduled', 'Call reminder', 'Diary reminder']],
    ['family', ['New messages', 'Call scheduled', 'Call reminder']],
    ['provider', ['New messages', 'Call reminder']],
  ])('has the switches of the %s role, all on', async (role, expectedLabels) => {
    const app = await openSettings(role);

    expect(app.getAllByRole('switch', { checked: true }).map(({ props }) => props.accessibilityLabel)).toEqual(
      expectedLabels,
    );
  });

  test('sends a switch to the server', async () => {
    const app = await openSettings('provider');

    await app.pressControl('New messages', 'switch');

    await waitFor(() =>
      expect(app.services.firebase.callFunction).toHaveBeenCalledWith(
        'registerDevice',
        expect.objectContaining({ disabledKinds: ['newMessage'] }),
      ),
    );
  });

  test('links to system settings when the permission is denied', async () => {
    const app = await openSettings('provider', 'denied');

    await app.pressControl('Open phone settings');

    expect(app.services.permissions.getSettingsOpenCount()).toBe(1);
  });

  test('turns the switches on when the user returns with the permission granted', async () => {
    const app = await openSettings('provider', 'denied');

    expect(app.getByLabelText('New messages')).not.toBeChecked();

    app.services.permissions.setStatus('notifications', 'granted');
    setAppState('active');

    await waitFor(() => expect(app.getByLabelText('New messages')).toBeChecked());
  });
});

describe('a tapped notification', () => {
  function launchByTap(role, push) {
    const services = createStubServices(role);

    services.pushMessaging.tapPush(push);

    return renderApp(services);
  }

  async function signInAs(app, role) {
    await app.enterText('Email address', `${USER_IDS[role]}@example.test`);
    await app.enterText('Password', 'any-password');
    await app.pressControl('Sign in');
    await app.findByLabelText('Settings');
  }

  test.each(['patient', 'provider'])("opens the thread from a %s's closed app", async (role) => {
    expect(await findComposer(launchByTap(role, buildPush(role)))).toBeOnTheScreen();
  });

  test('opens its screen after sign-in', async () => {
    const app = launchByTap(null, buildPush('patient'));

    await signInAs(app, 'patient');

    expect(await findComposer(app)).toBeOnTheScreen();
  });

  test('is ignored when it is for another account', async () => {
    const app = await openApp('family');

    await tapPush(app, buildPush('patient'));

    expect(app.queryByLabelText('Write a message')).not.toBeOnTheScreen();
  });

  test('opens its screen once when the system reports it again', async () => {
    const app = launchByTap('patient', buildPush('patient'));

    await findComposer(app);
    await app.pressControl('Home', 'tab');
    await tapPush(app, buildPush('patient'));

    expect(app.queryByLabelText('Write a message')).not.toBeOnTheScreen();
  });

  test.each([
    ['family', 'callScheduled'],
    ['provider', 'callReminder'],
  ])('opens Calls for the %s role from a %s push', async (role, kind) => {
    const app = launchByTap(role, buildPush(role, { kind }));

    expect(await app.findByRole('heading', { name: 'Calls' })).toBeOnTheScreen();
  });

  test.each([
    [TODAY, 'Thursday 18 March'],
    ['2027-03-17', 'Wednesday 17 March'],
    ['2027-03-10', 'Thursday 18 March'],
  ])('for the diary of %s opens the form of %s', async (date, expectedDate) => {
    const app = await openApp('patient');

    tapDiaryReminder(app, date);
    await app.findByLabelText('Minutes walked');

    expect(app.getByText(expectedDate)).toBeOnTheScreen();
  });

  test("opens today's form when yesterday's was left open", async () => {
    const app = await openApp('patient');

    await app.pressControl('Diary, Due');
    await app.findByLabelText('Minutes walked');
    app.services.clock.advanceTime(DAY_MS);
    tapDiaryReminder(app, '2027-03-19');
    await app.findByText('Friday 19 March');

    expect(app.getByLabelText('Minutes walked')).toBeOnTheScreen();
  });

  test('does not hang up a call', async () => {
    const app = await openApp('patient', buildCall('10:05'));

    await app.pressControl('Join call');
    await app.findByLabelText('Mute');
    await tapPush(app, buildPush('patient'));

    expect(app.getByLabelText('Mute')).toBeOnTheScreen();
  });
});

describe('a push in the foreground', () => {
  async function deliverPush({ services }, push) {
    await act(async () => services.pushMessaging.deliverForegroundPush(push));

    return services.localNotifications.getDisplayedNotifications();
  }

  test('is displayed', async () => {
    const push = buildPush('provider');

    expect(await deliverPush(await openApp('provider'), push)).toMatchObject([push.notification]);
  });

  test('is removed when its thread is read', async () => {
    const app = await openApp('patient');

    await deliverPush(app, buildPush('patient'));
    app.services.firebase.setDocuments(buildThread([{ body: 'How is the swelling?' }]));
    await openMessagesTab(app);

    await waitFor(() => expect(app.services.localNotifications.getDisplayedNotifications()).toEqual([]));
  });

  test('is not displayed when it is for another account', async () => {
    expect(await deliverPush(await openApp('provider'), buildPush('admin'))).toEqual([]);
  });

  test('is not displayed while its thread is open', async () => {
    const app = await openApp('provider');

    await tapPush(app, buildPush('provider'));
    await findComposer(app);

    expect(await deliverPush(app, buildPush('provider', { eventId: 'event-2' }))).toEqual([]);
  });
});
