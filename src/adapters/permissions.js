import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const createHandler = (permissionsByPlatform) => ({
  check: () => check(Platform.select(permissionsByPlatform)),
  request: () => request(Platform.select(permissionsByPlatform)),
});

const HANDLERS_BY_NAME = {
  camera: createHandler({ android: PERMISSIONS.ANDROID.CAMERA, ios: PERMISSIONS.IOS.CAMERA }),
  microphone: createHandler({ android: PERMISSIONS.ANDROID.RECORD_AUDIO, ios: PERMISSIONS.IOS.MICROPHONE }),
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () => (await requestNotifications(['alert', 'badge', 'sound'])).status,
  },
  // The system picker hands over only the chosen file, and needs no permission on either platform.
  photoLibrary: { check: async () => RESULTS.GRANTED, request: async () => RESULTS.GRANTED },
};

const isGranted = (result) => result === RESULTS.GRANTED || result === RESULTS.LIMITED;

/** Returns the `permissions` service. A status is "granted", "undetermined" (not asked yet) or "denied". */
export function createPermissions() {
  // Android's check reports RESULTS.DENIED both before the first request and after a refusal.
  const refusedNames = new Set();

  return {
    async checkPermission(name) {
      const result = await HANDLERS_BY_NAME[name].check();

      if (isGranted(result)) {
        refusedNames.delete(name);
        return 'granted';
      }

      return result === RESULTS.DENIED && !refusedNames.has(name) ? 'undetermined' : 'denied';
    },

    async requestPermission(name) {
      if (isGranted(await HANDLERS_BY_NAME[name].request())) {
        return 'granted';
      }

      refusedNames.add(name);
      return 'denied';
    },

    openSettings: () => openSettings('application'),
  };
}
