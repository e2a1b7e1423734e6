import { createContext } from 'react';

import { selectAuthUserId } from '@/store/connection-slice';
import { observeStore } from '@/store/observe-store';
import { selectUserId } from '@/store/session-slice';
import { openListener } from '@/sync/open-listener';

export const SubscriptionRegistryContext = createContext(null);

/** Keeps a listener open only while userId is both the session's user and Firebase's. Returns stop. */
function listenAsUser(context, userId, subscription) {
  const selectCanListen = (state) => selectUserId(state) === userId && selectAuthUserId(state) === userId;
  let closeListener = null;

  function updateListener(canListen) {
    closeListener?.();
    closeListener = canListen ? openListener(context, subscription) : null;
  }

  const stopObserving = observeStore(context.store, selectCanListen, updateListener);

  return () => {
    stopObserving();
    updateListener(false);
  };
}

/**
 * Shares one listener among the screens that need it. A subscription is
 * { key, getQuery(state), createAction(documents), patientId }, where patientId is set for a patient's data.
 */
export function createSubscriptionRegistry(context) {
  const entriesByKey = new Map();

  return {
    /** Returns release. */
    retain(userId, subscription) {
      const key = `${userId}/${subscription.key}`;
      const entry = entriesByKey.get(key) ?? { referenceCount: 0, stop: listenAsUser(context, userId, subscription) };

      entry.referenceCount += 1;
      entriesByKey.set(key, entry);

      return () => {
        entry.referenceCount -= 1;

        if (entry.referenceCount === 0) {
          entriesByKey.delete(key);
          entry.stop();
        }
      };
    },
  };
}
