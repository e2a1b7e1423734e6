import { Vibration } from 'react-native';

import { i18n } from '@/i18n';

/** Returns playCue(step), which speaks each change of step in one attempt. */
export function createCuePlayer(speechSynthesizer, motion) {
  let spokenStep = null;

  return function playCue(step) {
    // A tremor alternates between "move" and "hold", so "move" is spoken only after the zero.
    if (step === spokenStep || (step === 'move' && spokenStep !== 'zero')) {
      return;
    }

    spokenStep = step;
    speechSynthesizer.speak(i18n.t(`rom:steps.${step}.cue`, { context: motion }));

    // "zero", "hold" and "held" start inside a window, where the motor would disturb the accelerometer.
    if (step === 'move') {
      Vibration.vibrate();
    }
  };
}
