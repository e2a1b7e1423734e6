import { isNetworkError, isRefusal } from '@/errors/error-codes';

const isExpected = (error) =>
  isNetworkError(error) || isRefusal(error) || error.code === 'cancelled' || String(error.code).startsWith('auth/');

/** Sends a fault to the crash reporter. A lost connection, a refusal and a failed sign-in are not faults. */
export function captureFault({ crashReporter }, error, source) {
  if (!isExpected(error)) {
    crashReporter.captureError(error, { source });
  }
}
