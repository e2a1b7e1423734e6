import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Vibration } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { advanceStep, createReadyStep, READY_SEC } from '@/exercises/guided-timing';
import { getSpokenCue } from '@/exercises/spoken-cues';
import { useServices } from '@/services/services-context';
import { recordCompletedRep, selectIsMuted } from '@/store/guided-session-slice';
import { useErrorToast } from '@/toast/toast-provider';

const TICK_MS = 1000;
const VIBRATION_MS = 80;
const COUNTDOWN_PHASES = ['hold', 'ready', 'rest'];

/** Counts one round of `item` aloud and records it. `status` is "waiting", "running" or "paused". */
export function useGuidedExercise({ item, startPosition, onFinish }) {
  const { speechSynthesizer } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const isMuted = useSelector(selectIsMuted);
  const [status, setStatus] = useState('waiting');
  const [step, setStep] = useState(() => createReadyStep(startPosition, item));

  function enterStep(nextStep) {
    const cue = getSpokenCue(nextStep, item);

    setStep(nextStep);

    if (cue && !isMuted) {
      speechSynthesizer.speak(cue);
    }
  }

  // The patient relaxes during a pause, so counting restarts from the beginning of the interrupted rep.
  function startCounting() {
    setStatus('running');
    enterStep(createReadyStep(step, item));
  }

  function pauseCounting() {
    setStatus('paused');
    speechSynthesizer.stop();
  }

  const skipRest = () => enterStep({ ...step, remainingSec: READY_SEC });

  const handleInterruption = useEffectEvent(pauseCounting);

  const handleTick = useEffectEvent(() => {
    const nextStep = advanceStep(step, item);
    const endedPhase = nextStep.phase === step.phase ? null : step.phase;

    enterStep(nextStep);

    // The iOS silent switch can mute speech.
    if (COUNTDOWN_PHASES.includes(endedPhase)) {
      Vibration.vibrate(VIBRATION_MS);
    }

    if (endedPhase === 'return') {
      dispatch(recordCompletedRep(item, nextStep)).catch(showError);
    }

    if (nextStep.phase === 'finished') {
      onFinish();
    }
  });

  useEffect(() => {
    if (status !== 'running') {
      return undefined;
    }

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        handleInterruption();
      }
    });
    const removeBlurListener = navigation.addListener('blur', () => handleInterruption());

    return () => {
      appStateSubscription.remove();
      removeBlurListener();
    };
  }, [navigation, status]);

  // One timer for each rendered step, so that a stalled render can neither skip a second nor record a set twice.
  useEffect(() => {
    const timer = status === 'running' ? setTimeout(() => handleTick(), TICK_MS) : undefined;

    return () => clearTimeout(timer);
  }, [status, step]);

  return { pauseCounting, skipRest, startCounting, status, step };
}
