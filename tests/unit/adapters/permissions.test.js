import { Platform } from 'react-native';
import { check, checkNotifications, request } from 'react-native-permissions';

import { createPermissions } from '@/adapters/permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reports the check result %s as %s', async (result, expectedStatus) => {
  check.mockResolvedValue(result);

  expect(await createPermissions().checkPermission('camera')).toBe(expectedStatus);
});

it('stays denied after a refusal, although the Android check never returns blocked', async () => {
  const permissions = createPermissions();

  request.mockResolvedValue('blocked');
  check.mockResolvedValue('denied');
  await permissions.requestPermission('camera');

  expect(await permissions.checkPermission('camera')).toBe('denied');
});

it('reports a grant that was made in system settings after a refusal', async () => {
  const permissions = createPermissions();

  request.mockResolvedValue('blocked');
  check.mockResolvedValue('granted');
  await permissions.requestPermission('camera');

  expect(await permissions.checkPermission('camera')).toBe('granted');
});

it.each([
  ['android', 'android.permission.RECORD_AUDIO'],
  ['ios', 'ios.permission.MICROPHONE'],
])('requests the microphone on %s as %s', async (platform, expectedPermission) => {
  jest.spyOn(Platform, 'select').mockImplementationOnce((valuesByPlatform) => valuesByPlatform[platform]);
  await createPermissions().requestPermission('microphone');

  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

it('checks notifications with their own function', async () => {
  checkNotifications.mockResolvedValue({ status: 'blocked', settings: {} });

  expect(await createPermissions().checkPermission('notifications')).toBe('denied');
});

it('needs no system permission for the photo library', async () => {
  request.mockResolvedValue('blocked');

  expect(await createPermissions().requestPermission('photoLibrary')).toBe('granted');
});
