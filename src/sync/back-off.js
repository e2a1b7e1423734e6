const MAX_DELAY_MS = 60_000;

/** Doubles initialDelayMs for each failure after the first, up to a minute. */
export const getBackOffDelay = (initialDelayMs, failureCount) =>
  Math.min(initialDelayMs * 2 ** (failureCount - 1), MAX_DELAY_MS);
