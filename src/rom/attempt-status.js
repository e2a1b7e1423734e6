import { COUNTDOWN_MS, ZERO_DURATION_MS } from '@/rom/attempt';
import { HOLD_DURATION_MS } from '@/rom/sample-window';

// A moving leg passes as stable for one or two bins.
const MIN_VISIBLE_HOLD_MS = 750;
const MIN_DEEPER_BEND_DEG = 5;

const createTimer = (elapsedMs, durationMs) => ({
  progress: elapsedMs / durationMs,
  remainingSec: Math.ceil((durationMs - elapsedMs) / 1000),
});

/** Returns what the patient should do now: `step` (countdown, zero, move, hold or held) and its timer. */
export function getAttemptStatus({ angleDeg, elapsedMs, heldAngleDeg, holdMs, zeroGravity }) {
  if (elapsedMs < 0) {
    return { step: 'countdown', ...createTimer(COUNTDOWN_MS + elapsedMs, COUNTDOWN_MS) };
  }

  if (!zeroGravity) {
    return { step: 'zero', ...createTimer(holdMs, ZERO_DURATION_MS) };
  }

  if (heldAngleDeg !== null && angleDeg < heldAngleDeg + MIN_DEEPER_BEND_DEG) {
    return { step: 'held', ...createTimer(HOLD_DURATION_MS, HOLD_DURATION_MS) };
  }

  return holdMs < MIN_VISIBLE_HOLD_MS
    ? { step: 'move', ...createTimer(0, HOLD_DURATION_MS) }
    : { step: 'hold', ...createTimer(holdMs, HOLD_DURATION_MS) };
}
