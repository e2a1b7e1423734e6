import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { useDispatch } from 'react-redux';

import { describeError } from '@/errors/describe-error';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';
import { saveReading } from '@/store/rom-slice';
import { createId } from '@/utils/create-id';
import { formatSpokenAngle } from '@/utils/format-angles';

/** Takes a reading from set-up to storage. `stage` is "setup", "attempt", "review" or a failed attempt's outcome. */
export function useMeasurement({ knee, motion, patientId, onSaved }) {
  const { t } = useTranslation('rom');
  const { clock, speechSynthesizer } = useServices();
  const dispatch = useDispatch();
  const [stage, setStage] = useState('setup');
  const [reading, setReading] = useState(null);
  const saveAction = useAsyncAction(storeReading, {
    onError: (error) => speechSynthesizer.speak(describeError(error)),
  });

  useSensorCheck(setStage);
  // Losing focus returns to set-up, which stops the sensor and lets the screen sleep.
  useFocusEffect(useCallback(() => () => setStage((current) => (current === 'attempt' ? 'setup' : current)), []));

  async function storeReading(newReading) {
    await dispatch(saveReading(patientId, newReading));
    speechSynthesizer.speak(t('result.cue', { angle: formatSpokenAngle(newReading) }));
    onSaved(newReading.id);
  }

  function finishAttempt({ angleDeg, outcome }) {
    Vibration.vibrate();
    setStage(outcome ?? 'review');

    if (outcome) {
      speechSynthesizer.speak(t(`failures.${outcome}.title`));

      return;
    }

    const newReading = { id: createId(), knee, motion, angleDeg, takenAt: clock.getTime() };

    setReading(newReading);

    if (motion === 'flexion') {
      saveAction.run(newReading);
    } else {
      speechSynthesizer.speak(t('review.cue'));
    }
  }

  return {
    finishAttempt,
    reading,
    saveAction,
    showSetup: () => setStage('setup'),
    stage,
    startAttempt: () => setStage('attempt'),
  };
}

// Waits for one sample, so that a patient learns of a missing sensor before getting into position.
function useSensorCheck(setStage) {
  const { motionSensor } = useServices();

  useEffect(() => {
    const unsubscribe = motionSensor.subscribe({
      onSample: () => unsubscribe(),
      onUnavailable: () => setStage('unavailable'),
    });

    return unsubscribe;
  }, [motionSensor, setStage]);
}
