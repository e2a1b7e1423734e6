import { createEventQueue } from '@/utils/create-event-queue';
import { createId } from '@/utils/create-id';

import { createObservableValue } from './observable-value';

/** Issues a token on first use. Like Firebase Messaging, it needs a connection to create or delete one. */
export function createFakePushMessaging(networkMonitor) {
  const token = createObservableValue(null);
  const foregroundPush = createObservableValue(null);
  const taps = createEventQueue();
  let handleBackgroundPush = null;
  let launchTap = null;

  function replaceToken(nextToken) {
    if (!networkMonitor.isOnline()) {
      throw Object.assign(new Error('The push token cannot change while offline.'), { code: 'network' });
    }

    token.setValue(nextToken);

    return nextToken;
  }

  return {
    deleteToken: async () => replaceToken(null),
    getLaunchTap: async () => launchTap,
    getToken: async () => token.getValue() ?? replaceToken(createId()),

    setBackgroundHandler(handlePush) {
      handleBackgroundPush = handlePush;
    },

    subscribeToPushes: foregroundPush.subscribe,
    subscribeToTaps: taps.subscribe,
    subscribeToTokenChanges: token.subscribe,

    deliverBackgroundPush: (push) => handleBackgroundPush(push),
    deliverForegroundPush: foregroundPush.setValue,
    getCurrentToken: token.getValue,
    getLastForegroundPush: foregroundPush.getValue,
    setToken: token.setValue,

    /** Reports the tap as an event, and again at every later launch, which is the worst that a phone does. */
    tapPush({ data }) {
      launchTap = data;
      taps.emitEvent(data);
    },
  };
}
