import { AppError } from '@/errors/app-error';

/** Rejects with code "timeout" unless `promise` settles within timeoutMs. */
export function applyTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new AppError('timeout', `No response within ${timeoutMs} ms`)), timeoutMs);
  });

  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
