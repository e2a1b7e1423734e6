import { getApps } from '@react-native-firebase/app';
import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';

const subscribeToNothing = () => () => {};

const UNAVAILABLE_PUSH_MESSAGING = {
  deleteToken: async () => {},
  getLaunchTap: async () => null,
  getToken: async () => null,
  setBackgroundHandler: () => {},
  subscribeToPushes: subscribeToNothing,
  subscribeToTaps: subscribeToNothing,
  subscribeToTokenChanges: subscribeToNothing,
};

/**
 * Returns the `pushMessaging` service. A push is { data, notification }, and a tap gives its `data`.
 * In a build without the push files, getToken resolves null and nothing arrives.
 */
export function createPushMessaging() {
  if (getApps().length === 0) {
    return UNAVAILABLE_PUSH_MESSAGING;
  }

  const messaging = getMessaging();

  return {
    deleteToken: () => deleteToken(messaging),
    getLaunchTap: async () => (await getInitialNotification(messaging))?.data ?? null,
    getToken: () => getToken(messaging),
    setBackgroundHandler: (handlePush) => setBackgroundMessageHandler(messaging, handlePush),
    /** Receives the pushes that arrive in the foreground, which the system does not display. */
    subscribeToPushes: (onPush) => onMessage(messaging, onPush),
    subscribeToTaps: (onTap) => onNotificationOpenedApp(messaging, ({ data }) => onTap(data)),
    subscribeToTokenChanges: (onChange) => onTokenRefresh(messaging, onChange),
  };
}
