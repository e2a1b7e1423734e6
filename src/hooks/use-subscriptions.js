import { useContext, useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { selectIsSyncing } from '@/store/connection-slice';
import { selectUserId } from '@/store/session-slice';
import { SubscriptionRegistryContext } from '@/sync/subscription-registry';

/** Keeps the subscriptions open while mounted. Returns true while online and awaiting a first server snapshot. */
export function useSubscriptions(subscriptions) {
  const registry = useContext(SubscriptionRegistryContext);
  const userId = useSelector(selectUserId);
  const keys = subscriptions.map((subscription) => subscription.key);
  const joinedKeys = keys.join();
  const retainAll = useEffectEvent(() => subscriptions.map((subscription) => registry.retain(userId, subscription)));

  useEffect(() => {
    const releasers = retainAll();

    return () => releasers.forEach((release) => release());
  }, [joinedKeys, userId]);

  return useSelector((state) => selectIsSyncing(state, keys));
}
