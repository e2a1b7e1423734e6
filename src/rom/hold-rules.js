import { getAngleBetween, getKneeAngle } from '@/rom/angles';
import { HOLD_DURATION_MS } from '@/rom/sample-window';

// Each rule takes a zeroed attempt and analyzeWindow's result, and returns the fields of the attempt that change.

const MIN_FLEXION_HOLD_DEG = 10;
const MAX_RELEASE_DROP_DEG = 20;
// Noise keeps raising the largest hold by fractions of a degree, which must not extend the attempt.
const MIN_GAIN_DEG = 1;
const PLATEAU_DURATION_MS = 4000;
const MAX_HEEL_LIFT_DEG = 30;
const HEEL_LIFT_RELEASE_MS = 2000;
const MIN_TRANSFER_TILT_DEG = 6;

function recordFlexionHold({ elapsedMs, heldAngleDeg, lastGainAngleDeg, plateauStartMs }, holdAngleDeg) {
  const hasGained = holdAngleDeg >= lastGainAngleDeg + MIN_GAIN_DEG;
  const startMs = hasGained || plateauStartMs === null ? elapsedMs : plateauStartMs;

  return {
    heldAngleDeg: Math.max(heldAngleDeg ?? 0, holdAngleDeg),
    holdMs: HOLD_DURATION_MS,
    isFinished: elapsedMs - startMs >= PLATEAU_DURATION_MS,
    lastGainAngleDeg: hasGained ? holdAngleDeg : lastGainAngleDeg,
    plateauStartMs: startMs,
    releaseStartMs: null,
  };
}

// Flexion is unsigned, so a small hold can be the leg raised off the stool, and its release the start of the bend.
function recordRelease({ elapsedMs, heldAngleDeg, releaseStartMs }) {
  const startMs = releaseStartMs ?? elapsedMs;
  const isFinished = heldAngleDeg > MAX_HEEL_LIFT_DEG || elapsedMs - startMs >= HEEL_LIFT_RELEASE_MS;

  return { holdMs: 0, isFinished, plateauStartMs: null, releaseStartMs: startMs };
}

/** Keeps the largest hold, and finishes when the knee is released or stays still with no gain. */
function applyFlexionRule(attempt, { stableGravity, stableMs }) {
  const { angleDeg, heldAngleDeg, zeroGravity } = attempt;
  const holdAngleDeg = getKneeAngle('flexion', zeroGravity, stableGravity);
  const holdMs = holdAngleDeg >= MIN_FLEXION_HOLD_DEG ? stableMs : 0;

  if (heldAngleDeg !== null && heldAngleDeg - angleDeg >= Math.min(MAX_RELEASE_DROP_DEG, heldAngleDeg / 2)) {
    return recordRelease(attempt);
  }

  return holdMs < HOLD_DURATION_MS
    ? { holdMs, plateauStartMs: null, releaseStartMs: null }
    : recordFlexionHold(attempt, holdAngleDeg);
}

/** Takes the first hold that starts after the phone has left the thigh. */
function applyExtensionRule({ hasLeftZeroPose, zeroGravity }, { currentGravity, stableGravity, stableMs }) {
  if (!hasLeftZeroPose) {
    const hasTilted = getAngleBetween(zeroGravity, currentGravity) >= MIN_TRANSFER_TILT_DEG;

    return hasTilted ? { hasLeftZeroPose: true, samples: [] } : {};
  }

  return stableMs < HOLD_DURATION_MS
    ? { holdMs: stableMs }
    : { heldAngleDeg: getKneeAngle('extension', zeroGravity, stableGravity), isFinished: true };
}

export const HOLD_RULES = { extension: applyExtensionRule, flexion: applyFlexionRule };
