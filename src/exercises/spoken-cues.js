import { getPhaseDurationSec, READY_SEC } from '@/exercises/guided-timing';
import { i18n } from '@/i18n';

const SPOKEN_COUNTDOWN_SEC = 5;
const LONG_HOLD_INTERVAL_SEC = 10;

function getCueName({ phase, remainingSec }, item) {
  if (remainingSec === getPhaseDurationSec(phase, item)) {
    return phase;
  }

  if (phase === 'hold' && remainingSec <= SPOKEN_COUNTDOWN_SEC) {
    return 'countdown';
  }

  if (phase === 'hold' && remainingSec % LONG_HOLD_INTERVAL_SEC === 0) {
    return 'longHold';
  }

  return phase === 'rest' && remainingSec === READY_SEC ? 'ready' : null;
}

/** Returns the text to speak as `step` begins, or null for a silent second. */
export function getSpokenCue(step, item) {
  const cueName = getCueName(step, item);
  const values = {
    name: item.name,
    remainingSec: step.remainingSec,
    repNumber: step.repIndex + 1,
    setNumber: step.setIndex + 1,
    sets: item.sets,
  };

  return cueName && i18n.t(`exercises:speech.${cueName}`, values);
}
