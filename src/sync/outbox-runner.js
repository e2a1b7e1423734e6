import { captureFault } from '@/errors/capture-fault';
import { isRefusal } from '@/errors/error-codes';
import { selectAuthUserId, selectIsOnline } from '@/store/connection-slice';
import { observeStore } from '@/store/observe-store';
import { outboxAttemptFailed, outboxItemAcknowledged, selectOwnOutboxItems } from '@/store/outbox-slice';
import { getBackOffDelay } from '@/sync/back-off';
import { reconnectListeners } from '@/sync/connectivity-sync';
import { subscribeToForeground } from '@/utils/subscribe-to-foreground';

const INITIAL_RETRY_DELAY_MS = 5000;

// Nothing is sent until Firebase has restored the item's owner, so no attempt is made without their token.
const selectSendableItems = (state) =>
  selectOwnOutboxItems(state).filter((item) => item.status === 'pending' && item.ownerId === selectAuthUserId(state));

/**
 * Sends the signed-in user's queued items, each independently of the others. Returns stop.
 *
 * sendersByKind maps a kind to { send(services, item, signal), maxAttemptCount }. `send` must be idempotent, and
 * resolves with the stored document. With maxAttemptCount, attempts count offline too; without it, the item waits
 * for a connection and retries without limit. `signal` aborts when the item is removed or the account changes.
 */
export function startOutboxRunner({ services, store }, sendersByKind) {
  const controllersByKey = new Map();
  const retryTimersByRevision = new Map();
  let isStopped = false;

  function scheduleRetry(item) {
    const retry = () => {
      retryTimersByRevision.delete(item.revision);
      sendDueItems();
    };

    retryTimersByRevision.set(
      item.revision,
      setTimeout(retry, getBackOffDelay(INITIAL_RETRY_DELAY_MS, item.attemptCount + 1)),
    );
  }

  function handleSuccess(item, storedDocument) {
    store.dispatch(outboxItemAcknowledged({ item, storedDocument }));

    if (item.attemptCount > 0) {
      reconnectListeners(services);
    }
  }

  function handleFailure(item, error) {
    const { maxAttemptCount = Infinity } = sendersByKind[item.kind];
    const isFinal = isRefusal(error) || item.attemptCount + 1 >= maxAttemptCount;

    if (!isFinal) {
      scheduleRetry(item);
    }

    captureFault(services, error, 'outbox');
    store.dispatch(outboxAttemptFailed({ item, error: { code: error.code, details: error.details }, isFinal }));
  }

  async function sendItem(item) {
    const controller = new AbortController();

    controllersByKey.set(item.key, controller);

    try {
      const storedDocument = await sendersByKind[item.kind].send({ ...services, store }, item, controller.signal);

      if (!controller.signal.aborted) {
        handleSuccess(item, storedDocument);
      }
    } catch (error) {
      if (!controller.signal.aborted) {
        handleFailure(item, error);
      }
    }

    controllersByKey.delete(item.key);
    sendDueItems();
  }

  function isDue(item) {
    const canAttempt = selectIsOnline(store.getState()) || Boolean(sendersByKind[item.kind].maxAttemptCount);

    return canAttempt && !controllersByKey.has(item.key) && !retryTimersByRevision.has(item.revision);
  }

  function sendDueItems() {
    const items = isStopped ? [] : selectSendableItems(store.getState());

    controllersByKey.forEach((controller, key) => {
      if (!items.some((item) => item.key === key)) {
        controller.abort();
      }
    });

    for (const item of items) {
      if (isDue(item)) {
        sendItem(item);
      }
    }
  }

  function skipRetryDelays() {
    retryTimersByRevision.forEach((timer) => clearTimeout(timer));
    retryTimersByRevision.clear();
    sendDueItems();
  }

  const unsubscribers = [
    store.subscribe(sendDueItems),
    observeStore(store, selectIsOnline, (isOnline) => (isOnline ? skipRetryDelays() : sendDueItems())),
    subscribeToForeground(skipRetryDelays),
  ];

  return () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    skipRetryDelays();
  };
}
