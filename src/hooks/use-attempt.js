import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { addSample, createAttempt, getAttemptResult } from '@/rom/attempt';
import { getAttemptStatus } from '@/rom/attempt-status';
import { createCuePlayer } from '@/rom/cue-player';
import { useServices } from '@/services/services-context';

const RENDER_INTERVAL_MS = 125;

/**
 * Runs one attempt while mounted. liveAngleDeg is a shared value that follows every sample; the other results update
 * every RENDER_INTERVAL_MS. onFinish receives getAttemptResult's value, or the outcome "interrupted" or "unavailable".
 */
export function useAttempt(motion, onFinish) {
  const { motionSensor, speechSynthesizer } = useServices();
  const liveAngleDeg = useSharedValue(0);
  const [renderedAttempt, setRenderedAttempt] = useState(() => createAttempt(motion));
  const reportResult = useEffectEvent(onFinish);

  useEffect(() => {
    const playCue = createCuePlayer(speechSynthesizer, motion);
    let attempt = createAttempt(motion);
    let nextRenderMs = attempt.elapsedMs;
    let hasEnded = false;

    function endAttempt(result) {
      if (!hasEnded) {
        hasEnded = true;
        reportResult(result);
      }
    }

    function showProgress() {
      liveAngleDeg.set(attempt.angleDeg);
      playCue(getAttemptStatus(attempt).step);

      if (attempt.elapsedMs >= nextRenderMs) {
        nextRenderMs = attempt.elapsedMs + RENDER_INTERVAL_MS;
        setRenderedAttempt(attempt);
      }
    }

    function handleSample(sample) {
      attempt = addSample(attempt, sample);

      if (attempt.isFinished) {
        endAttempt(getAttemptResult(attempt));
      } else if (!hasEnded) {
        showProgress();
      }
    }

    const unsubscribe = motionSensor.subscribe({
      onSample: handleSample,
      onUnavailable: () => endAttempt({ outcome: 'unavailable' }),
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        endAttempt({ outcome: 'interrupted' });
      }
    });

    return () => {
      unsubscribe();
      appStateSubscription.remove();

      // After the end, the speech is the announcement of the result.
      if (!hasEnded) {
        speechSynthesizer.stop();
      }
    };
  }, [liveAngleDeg, motion, motionSensor, speechSynthesizer]);

  return { angleDeg: Math.round(renderedAttempt.angleDeg), liveAngleDeg, status: getAttemptStatus(renderedAttempt) };
}
