import { AppError } from '@/errors/app-error';

export const STALL_TIMEOUT_MS = 30_000;

// S3 reports an idle upload as 400. 409 and 412 mean that an earlier attempt stored the file, which a retry detects.
const TRANSIENT_STATUS_CODES = [400, 408, 409, 412, 429];

/** Settles like `promise`, or rejects with code "cancelled" as soon as `signal` aborts. */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new AppError('cancelled', 'The transfer was cancelled'));

    if (signal?.aborted) {
      handleAbort();
    }

    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

/**
 * Adds cancellation and a stall timeout to a transfer. startTransfer(reportProgress) returns { promise, abort }, and
 * calls reportProgress(transferredBytes, totalBytes). onProgress receives a fraction from 0 to 1.
 */
export async function runTransfer(startTransfer, { onProgress, signal } = {}) {
  let isRunning = true;
  let stallTimer;
  let transfer;

  const result = new Promise((resolve, reject) => {
    const handleStall = () => reject(new AppError('timeout', `No bytes were transferred for ${STALL_TIMEOUT_MS} ms`));

    const reportProgress = (transferredBytes, totalBytes) => {
      if (isRunning) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
        onProgress?.(totalBytes > 0 ? transferredBytes / totalBytes : 0);
      }
    };

    if (!signal?.aborted) {
      stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
      transfer = startTransfer(reportProgress);
      transfer.promise.then(resolve, reject);
    }
  });

  try {
    return await rejectOnAbort(result, signal);
  } catch (error) {
    transfer?.abort();
    throw error;
  } finally {
    isRunning = false;
    clearTimeout(stallTimer);
  }
}

/** Throws an AppError unless `status` is 2xx. */
export function requireSuccessStatus(status) {
  const message = `The object store responded with status ${status}`;

  if (status >= 500 || TRANSIENT_STATUS_CODES.includes(status)) {
    throw new AppError('unavailable', message, { reason: 'media.storeUnavailable' });
  }

  if (status < 200 || status >= 300) {
    throw new AppError('refused', message, { reason: status === 404 ? 'media.notFound' : 'media.storeRefused' });
  }
}
