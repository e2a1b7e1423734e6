// A step is { phase, setIndex, repIndex, remainingSec }. The phases run in this order:
// ready, then (move, hold, return) for each rep, with rest between sets, then finished.

export const MOVEMENT_SEC = 3;
export const READY_SEC = 5;
const REST_SEC = 20;

export const getPhaseDurationSec = (phase, { holdSec }) =>
  ({ finished: 0, hold: holdSec, move: MOVEMENT_SEC, ready: READY_SEC, rest: REST_SEC, return: MOVEMENT_SEC })[phase];

const createStep = (phase, { repIndex, setIndex }, item) => ({
  phase,
  remainingSec: getPhaseDurationSec(phase, item),
  repIndex,
  setIndex,
});

/** Returns the countdown that leads into the rep at `position`, which is { setIndex, repIndex }. */
export const createReadyStep = (position, item) => createStep('ready', position, item);

function getStepAfterRep({ repIndex, setIndex }, item) {
  if (repIndex + 1 < item.reps) {
    return createStep('move', { repIndex: repIndex + 1, setIndex }, item);
  }

  return createStep(setIndex + 1 < item.sets ? 'rest' : 'finished', { repIndex: 0, setIndex: setIndex + 1 }, item);
}

/** Returns the step one second later. Its setIndex is higher exactly when that second completed a set. */
export function advanceStep(step, item) {
  if (step.remainingSec > 1) {
    return { ...step, remainingSec: step.remainingSec - 1 };
  }

  switch (step.phase) {
    case 'ready':
    case 'rest':
      return createStep('move', step, item);
    case 'move':
      return createStep(item.holdSec > 0 ? 'hold' : 'return', step, item);
    case 'hold':
      return createStep('return', step, item);
    case 'return':
      return getStepAfterRep(step, item);
    default:
      return step;
  }
}

/** The duration of one round: all of the item's sets, once. */
export const calculateRoundDurationSec = ({ holdSec, reps, sets }) =>
  READY_SEC + sets * reps * (2 * MOVEMENT_SEC + holdSec) + (sets - 1) * REST_SEC;

export const estimateRoundMinutes = (item) => Math.max(1, Math.round(calculateRoundDurationSec(item) / 60));
