import { getAngleBetween, sumVectors } from '@/rom/angles';

// A window is a list of consecutive samples { timestampMs, x, y, z }, oldest first.

export const HOLD_DURATION_MS = 2000;
export const BIN_DURATION_MS = 250;

const STABILITY_TOLERANCE_DEG = 3;
const MAX_DRIFT_DEG_PER_SEC = 3;

/** Returns the window that ends with `sample`. It restarts after a gap longer than a bin or a step back in time. */
export function appendSample(samples, sample) {
  const intervalMs = samples.length > 0 ? sample.timestampMs - samples.at(-1).timestampMs : 0;

  if (intervalMs < 0 || intervalMs > BIN_DURATION_MS) {
    return [sample];
  }

  const expiredCount = samples.filter(({ timestampMs }) => timestampMs <= sample.timestampMs - HOLD_DURATION_MS).length;

  // The newest expired sample stays, so that the window spans a whole hold.
  return [...samples.slice(Math.max(expiredCount - 1, 0)), sample];
}

/** Returns the gravity vector of each complete bin, newest first. */
function splitIntoBins(samples) {
  const endMs = samples.at(-1).timestampMs;
  const getBinIndex = (sample) => Math.floor((endMs - sample.timestampMs) / BIN_DURATION_MS);
  const bins = Array.from({ length: getBinIndex(samples[0]) }, () => []);

  samples.forEach((sample) => bins[getBinIndex(sample)]?.push(sample));

  return bins.map(sumVectors);
}

function areBinsStable(bins) {
  const meanGravity = sumVectors(bins);

  return bins.every((bin) => getAngleBetween(bin, meanGravity) <= STABILITY_TOLERANCE_DEG);
}

/**
 * True when the halves of `bins`, an even number of them, show a rotation of more than MAX_DRIFT_DEG_PER_SEC.
 * Four bins pass as stable at up to 8° a second, because the outer two are only 375 ms from the middle.
 */
export function areBinsDrifting(bins) {
  const halfCount = bins.length / 2;
  const rotationDeg = getAngleBetween(sumVectors(bins.slice(0, halfCount)), sumVectors(bins.slice(halfCount)));

  return rotationDeg / ((halfCount * BIN_DURATION_MS) / 1000) > MAX_DRIFT_DEG_PER_SEC;
}

/**
 * Returns the newest bin as currentGravity, and the bins, duration and mean of the longest stable run that ends with it.
 * Returns null until the window spans one bin.
 */
export function analyzeWindow(samples) {
  const bins = splitIntoBins(samples);

  while (!areBinsStable(bins)) {
    bins.pop();
  }

  return bins.length > 0
    ? {
        currentGravity: bins[0],
        stableBins: bins,
        stableGravity: sumVectors(bins),
        stableMs: bins.length * BIN_DURATION_MS,
      }
    : null;
}
