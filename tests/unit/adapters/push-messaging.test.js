import { getApps } from '@react-native-firebase/app';
import * as messaging from '@react-native-firebase/messaging';

import { createPushMessaging } from '@/adapters/push-messaging';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/messaging', () => ({
  getInitialNotification: jest.fn(),
  getMessaging: jest.fn(),
  getToken: jest.fn(),
  onNotificationOpenedApp: jest.fn(),
}));

const PUSH = { messageId: '0:1', data: { kind: 'newMessage', patientId: 'patient-1' } };

beforeEach(() => {
  jest.resetAllMocks();
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
});

it("returns the library's token", async () => {
  messaging.getToken.mockResolvedValue('token-1');

  expect(await createPushMessaging().getToken()).toBe('token-1');
});

it("reports a tap as the push's data", () => {
  const onTap = jest.fn();

  createPushMessaging().subscribeToTaps(onTap);
  messaging.onNotificationOpenedApp.mock.lastCall[1](PUSH);

  expect(onTap).toHaveBeenCalledWith(PUSH.data);
});

it.each([
  ['a push', PUSH, PUSH.data],
  ['the app icon', null, null],
])('reports a launch from %s', async (description, initialNotification, expectedTap) => {
  messaging.getInitialNotification.mockResolvedValue(initialNotification);

  expect(await createPushMessaging().getLaunchTap()).toEqual(expectedTap);
});

describe('in a build without the push files', () => {
  it('has no token, and does not call getMessaging, which would throw', async () => {
    getApps.mockReturnValue([]);

    expect(await createPushMessaging().getToken()).toBeNull();
    expect(messaging.getMessaging).not.toHaveBeenCalled();
  });

  it('has every method of the service', () => {
    const expectedMethodNames = Object.keys(createPushMessaging());

    getApps.mockReturnValue([]);

    expect(Object.keys(createPushMessaging())).toEqual(expectedMethodNames);
  });
});
