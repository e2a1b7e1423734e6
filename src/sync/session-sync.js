import { selectAuthUserId } from '@/store/connection-slice';
import { observeStore } from '@/store/observe-store';
import { handleAuthUserChange } from '@/store/session-thunks';
import { openListener } from '@/sync/open-listener';
import { createUserSubscription } from '@/sync/subscriptions';

/** Makes the session follow Firebase's signed-in account and that account's users document. */
export function startSessionSync({ services, store }) {
  let closeUserListener = null;

  function listenToUser(userId) {
    closeUserListener?.();
    closeUserListener = userId ? openListener({ services, store }, createUserSubscription(userId)) : null;
  }

  const stopObserving = observeStore(store, selectAuthUserId, listenToUser);
  const unsubscribe = services.firebase.subscribeToUserId((userId) => store.dispatch(handleAuthUserChange(userId)));

  return () => {
    unsubscribe();
    stopObserving();
    listenToUser(null);
  };
}
