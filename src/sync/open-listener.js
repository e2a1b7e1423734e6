import { captureFault } from '@/errors/capture-fault';
import { subscriptionStopped, subscriptionSynced } from '@/store/connection-slice';
import { recheckPatientAccess } from '@/store/session-thunks';
import { getBackOffDelay } from '@/sync/back-off';

const INITIAL_DELAY_MS = 1000;

/** Feeds a subscription's documents to the store, and re-subscribes with back-off after an error. Returns close. */
export function openListener({ services, store }, subscription) {
  let failureCount = 0;
  let retryTimer;
  let unsubscribe;

  function handleDocuments(documents) {
    failureCount = 0;
    store.dispatch(subscription.createAction(documents));
    store.dispatch(subscriptionSynced(subscription.key));
  }

  function handleError(error) {
    const report = (cause) => captureFault(services, cause, 'listener');

    failureCount += 1;
    retryTimer = setTimeout(subscribe, getBackOffDelay(INITIAL_DELAY_MS, failureCount));
    store.dispatch(subscriptionStopped(subscription.key));
    report(error);

    if (error.code === 'permission-denied' && subscription.patientId) {
      store.dispatch(recheckPatientAccess(subscription.patientId)).catch(report);
    }
  }

  function subscribe() {
    unsubscribe = services.firebase.subscribeToDocuments(
      subscription.getQuery(store.getState()),
      handleDocuments,
      handleError,
    );
  }

  subscribe();

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
    store.dispatch(subscriptionStopped(subscription.key));
  };
}
