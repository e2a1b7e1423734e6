import { captureFault } from '@/errors/capture-fault';
import { selectAuthUserId, selectIsOnline } from '@/store/connection-slice';
import { refreshUnreadCounts, selectStaleUnreadRanges } from '@/store/unread-messages';
import { getBackOffDelay } from '@/sync/back-off';

const INITIAL_RETRY_DELAY_MS = 1000;

const selectIsRefreshDue = (state) =>
  selectIsOnline(state) && selectAuthUserId(state) !== null && selectStaleUnreadRanges(state).length > 0;

/** Asks the server for the unread counts that the phone cannot derive, so that no thread needs a listener. Returns stop. */
export function startUnreadCounter({ services, store }) {
  let failureCount = 0;
  let isBusy = false;
  let isStopped = false;
  let timer;

  async function refreshIfDue() {
    if (isBusy || !selectIsRefreshDue(store.getState())) {
      return;
    }

    isBusy = true;

    try {
      await store.dispatch(refreshUnreadCounts());
      failureCount = 0;
      scheduleNextCheck(0);
    } catch (error) {
      failureCount += 1;
      captureFault(services, error, 'unread');
      scheduleNextCheck(getBackOffDelay(INITIAL_RETRY_DELAY_MS, failureCount));
    }
  }

  function scheduleNextCheck(delayMs) {
    if (!isStopped) {
      timer = setTimeout(() => {
        isBusy = false;
        refreshIfDue();
      }, delayMs);
    }
  }

  const unsubscribe = store.subscribe(refreshIfDue);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
