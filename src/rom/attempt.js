import { isAngleInRange } from '@bendwell/domain/rom';

import { getKneeAngle, sumVectors } from '@/rom/angles';
import { HOLD_RULES } from '@/rom/hold-rules';
import { analyzeWindow, appendSample, areBinsDrifting, BIN_DURATION_MS } from '@/rom/sample-window';

export const COUNTDOWN_MS = 5000;
export const ZERO_DURATION_MS = 1000;

const ZERO_BIN_COUNT = ZERO_DURATION_MS / BIN_DURATION_MS;
const ATTEMPT_TIMEOUT_MS = 60_000;
// The phone vibrates once it is zeroed, so no window takes samples for this long.
const VIBRATION_BLANKING_MS = 500;
// Timestamps follow the wall clock. A longer interval is a clock adjustment, not elapsed time.
const MAX_SAMPLE_INTERVAL_MS = 2000;

/** Returns the state of one attempt, which addSample advances. elapsedMs is negative during the countdown. */
export const createAttempt = (motion, countdownMs = COUNTDOWN_MS) => ({
  motion,
  elapsedMs: -countdownMs,
  lastTimestampMs: null,
  blankingEndMs: 0,
  samples: [],
  zeroGravity: null,
  angleDeg: 0,
  holdMs: 0,
  heldAngleDeg: null,
  isFinished: false,

  // Flexion only
  lastGainAngleDeg: 0,
  plateauStartMs: null,
  releaseStartMs: null,

  // Extension only
  hasLeftZeroPose: false,
});

function advanceClock(attempt, timestampMs) {
  const intervalMs = timestampMs - (attempt.lastTimestampMs ?? timestampMs);
  const elapsedMs = attempt.elapsedMs + Math.min(Math.max(intervalMs, 0), MAX_SAMPLE_INTERVAL_MS);

  return { ...attempt, elapsedMs, isFinished: elapsedMs >= ATTEMPT_TIMEOUT_MS, lastTimestampMs: timestampMs };
}

function trackZeroPose(attempt, { stableBins, stableMs }) {
  const zeroBins = stableBins.slice(0, ZERO_BIN_COUNT);

  if (stableMs < ZERO_DURATION_MS) {
    return { ...attempt, holdMs: stableMs };
  }

  // The phone is still being placed.
  if (areBinsDrifting(zeroBins)) {
    return attempt;
  }

  const blankingEndMs = attempt.elapsedMs + VIBRATION_BLANKING_MS;

  return { ...attempt, blankingEndMs, holdMs: 0, samples: [], zeroGravity: sumVectors(zeroBins) };
}

function trackHold(previousAttempt, analysis) {
  const { motion, zeroGravity } = previousAttempt;
  const attempt = { ...previousAttempt, angleDeg: getKneeAngle(motion, zeroGravity, analysis.currentGravity) };

  return { ...attempt, ...HOLD_RULES[motion](attempt, analysis) };
}

const isValidSample = ({ timestampMs, x, y, z }) => [timestampMs, x, y, z].every(Number.isFinite);

/** Returns the attempt after one accelerometer sample. A sample with a non-finite value counts as missing. */
export function addSample(previousAttempt, sample) {
  if (previousAttempt.isFinished || !isValidSample(sample)) {
    return previousAttempt;
  }

  const attempt = advanceClock(previousAttempt, sample.timestampMs);

  if (attempt.isFinished || attempt.elapsedMs < attempt.blankingEndMs) {
    return attempt;
  }

  const samples = appendSample(attempt.samples, sample);
  const analysis = analyzeWindow(samples);
  const trackPhase = attempt.zeroGravity ? trackHold : trackZeroPose;

  return analysis
    ? trackPhase({ ...attempt, samples }, analysis)
    : { ...attempt, holdMs: 0, plateauStartMs: null, samples };
}

/** Returns { angleDeg } for the hold so far, or { outcome } with "noReading" or "outOfRange". */
export function getAttemptResult({ heldAngleDeg, motion }) {
  if (heldAngleDeg === null) {
    return { outcome: 'noReading' };
  }

  // Math.round(-0.2) is -0, which Firestore would store as a double and the rules would refuse.
  const angleDeg = Math.round(heldAngleDeg) || 0;

  return isAngleInRange(motion, angleDeg) ? { angleDeg } : { outcome: 'outOfRange' };
}
