import { MINUTE_MS } from '@bendwell/domain/time';

import { notificationKindSwitched } from '@/store/notifications-slice';
import { selectUser } from '@/store/session-slice';
import { endSession, signIn } from '@/store/session-thunks';

import { getCallableInputs, startNotificationTasks } from '../../support/start-notification-tasks';
import { advanceTime, holdNextCall } from '../../support/start-store';
import { createError } from '../../support/stub-firebase';

const MESSAGES_OFF_ACTION = notificationKindSwitched({ userId: 'margaret', kind: 'newMessage', isOn: false });

const getRegistrations = (phone) => getCallableInputs(phone, 'registerDevice');

const signInAs = (phone, userId) => phone.dispatchAction(signIn({ email: `${userId}@example.test`, password: 'any' }));

function expectUnregistered(phone) {
  const [{ installationId }] = getRegistrations(phone);

  expect(phone.firebase.callFunction).toHaveBeenLastCalledWith('unregisterDevice', {
    installationId,
    userId: 'margaret',
  });
  expect(phone.pushMessaging.getCurrentToken()).toBeNull();
}

describe('registration', () => {
  test('sends the push token once', async () => {
    const phone = await startNotificationTasks('patient');

    expect(getRegistrations(phone)).toMatchObject([
      { userId: 'margaret', pushToken: phone.pushMessaging.getCurrentToken() },
    ]);
  });

  test('obtains no token before the permission is granted', async () => {
    const phone = await startNotificationTasks('patient', {}, ({ permissions }) =>
      permissions.setStatus('notifications', 'undetermined'),
    );

    expect(phone.pushMessaging.getCurrentToken()).toBeNull();
  });

  test('sends a renewed token', async () => {
    const phone = await startNotificationTasks('patient');

    phone.pushMessaging.setToken('renewed-token');
    await advanceTime();

    expect(getRegistrations(phone).at(-1).pushToken).toBe('renewed-token');
  });

  test('sends a switch that changed offline when the connection returns', async () => {
    const phone = await startNotificationTasks('patient');

    phone.networkMonitor.setOnline(false);
    await phone.dispatchAction(MESSAGES_OFF_ACTION);
    phone.networkMonitor.setOnline(true);
    await advanceTime();

    expect(getRegistrations(phone).at(-1).disabledKinds).toEqual(['newMessage']);
  });

  test.each([
    ['functions/internal', 2],
    ['functions/permission-denied', 1],
  ])('after the error %s, has made %i attempts', async (code, expectedAttemptCount) => {
    const phone = await startNotificationTasks('patient');

    phone.firebase.callFunction.mockClear().mockRejectedValueOnce(createError(code));
    await phone.dispatchAction(MESSAGES_OFF_ACTION);
    await advanceTime(MINUTE_MS);

    expect(getRegistrations(phone)).toHaveLength(expectedAttemptCount);
  });
});

describe('sign-out', () => {
  test('unregisters the device and deletes the token', async () => {
    const phone = await startNotificationTasks('patient');

    await phone.dispatchAction(endSession());

    expectUnregistered(phone);
  });

  test.each([
    ['the account is deleted', (firebase) => firebase.setDocument('users/margaret', null)],
    ['the session is revoked', (firebase) => firebase.setUserId(null)],
  ])('unregisters when %s', async (description, forceSignOut) => {
    const phone = await startNotificationTasks('patient');

    forceSignOut(phone.firebase);
    await advanceTime();

    expectUnregistered(phone);
  });

  test('made offline unregisters at the next launch with a connection', async () => {
    const phone = await startNotificationTasks('patient');

    phone.networkMonitor.setOnline(false);
    await phone.dispatchAction(endSession());
    await phone.restartApp(() => phone.networkMonitor.setOnline(true));

    expectUnregistered(phone);
  });

  test('ends the session and deletes the token while the server does not answer', async () => {
    const phone = await startNotificationTasks('patient');

    holdNextCall(phone.firebase.callFunction);
    await phone.dispatchAction(endSession());

    expect(selectUser(phone.store.getState())).toBeNull();
    expect(phone.pushMessaging.getCurrentToken()).toBeNull();
  });

  test('retries a token deletion that never settles', async () => {
    const phone = await startNotificationTasks('patient');

    jest.spyOn(phone.pushMessaging, 'deleteToken').mockReturnValueOnce(new Promise(() => {}));
    await phone.dispatchAction(endSession());
    await advanceTime(MINUTE_MS);

    expectUnregistered(phone);
  });

  test('undoes a registration that was still in flight', async () => {
    let releaseRegistration;
    const phone = await startNotificationTasks('patient', {}, ({ firebase }) => {
      releaseRegistration = holdNextCall(firebase.callFunction);
    });

    await phone.dispatchAction(endSession());
    releaseRegistration();
    await advanceTime();

    expectUnregistered(phone);
  });
});

describe('a shared phone', () => {
  test('registers the next user with the same installation and a new token', async () => {
    const phone = await startNotificationTasks('patient');
    const [{ installationId, pushToken }] = getRegistrations(phone);

    await phone.dispatchAction(endSession());
    await signInAs(phone, 'helen');

    expect(getRegistrations(phone).at(-1)).toMatchObject({ installationId, userId: 'helen' });
    expect(getRegistrations(phone).at(-1).pushToken).not.toBe(pushToken);
  });

  test.each([
    ['margaret', ['newMessage']],
    ['helen', []],
  ])('gives %s their own switches', async (userId, expectedKinds) => {
    const phone = await startNotificationTasks('patient');

    await phone.dispatchAction(MESSAGES_OFF_ACTION);
    await phone.dispatchAction(endSession());
    await signInAs(phone, userId);

    expect(phone.firebase.callFunction.mock.lastCall[1]).toMatchObject({ userId, disabledKinds: expectedKinds });
  });
});
