import { captureFault } from '@/errors/capture-fault';
import { isRefusal } from '@/errors/error-codes';
import { getBackOffDelay } from '@/sync/back-off';
import { createTaskQueue } from '@/utils/create-task-queue';

const INITIAL_RETRY_DELAY_MS = 1000;

/**
 * Runs `task` on request, never twice at once: requests made during a run cause one more run.
 * A failure is retried with back-off, unless it is a refusal. `source` labels the crash report.
 */
export function createTaskRunner({ services, source }, task) {
  const enqueueTask = createTaskQueue(handleFailure);
  let failureCount = 0;
  let isQueued = false;
  let isStopped = false;
  let retryTimer;

  function handleFailure(error) {
    failureCount += 1;

    if (failureCount === 1) {
      captureFault(services, error, source);
    }

    if (!isStopped && !isRefusal(error)) {
      retryTimer = setTimeout(requestRun, getBackOffDelay(INITIAL_RETRY_DELAY_MS, failureCount));
    }
  }

  async function runTask() {
    isQueued = false;
    clearTimeout(retryTimer);

    if (!isStopped) {
      await task();
      failureCount = 0;
    }
  }

  function requestRun() {
    if (!isQueued) {
      isQueued = true;
      enqueueTask(runTask);
    }
  }

  function stopRunner() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, stopRunner };
}
