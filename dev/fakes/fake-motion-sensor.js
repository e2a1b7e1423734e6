import { createObservableValue } from './observable-value';

const SAMPLE_INTERVAL_MS = 20;
const GRAVITY = 9.81;
const MAX_STEP_DEG = 2;
const TREMOR = { amplitudeDeg: 0.4, frequencyHz: 8 };

/**
 * Emits the raw accelerometer samples of a phone that lies screen up on a shin, top edge towards the hip. The shin
 * moves to setKneeAngle's value at 100° a second. After pause(), only emitSamples produces samples.
 */
export function createFakeMotionSensor() {
  const kneeAngleDeg = createObservableValue(0);
  const isAvailable = createObservableValue(true);
  const subscribers = new Set();
  let shinAngleDeg = 0;
  let timestampMs = 0;
  let isPaused = false;
  let timer = null;

  function emitSample() {
    timestampMs += SAMPLE_INTERVAL_MS;
    shinAngleDeg += Math.min(Math.max(kneeAngleDeg.getValue() - shinAngleDeg, -MAX_STEP_DEG), MAX_STEP_DEG);

    const tremorDeg = TREMOR.amplitudeDeg * Math.sin((2 * Math.PI * TREMOR.frequencyHz * timestampMs) / 1000);
    const pitch = ((shinAngleDeg + tremorDeg) * Math.PI) / 180;
    const sample = { timestampMs, x: 0, y: GRAVITY * Math.sin(pitch), z: GRAVITY * Math.cos(pitch) };

    [...subscribers].forEach(({ onSample }) => onSample(sample));
  }

  function updateEmission() {
    if (!isAvailable.getValue()) {
      [...subscribers].forEach(({ onUnavailable }) => onUnavailable());
      subscribers.clear();
    }

    clearInterval(timer);
    timer = subscribers.size > 0 && !isPaused ? setInterval(emitSample, SAMPLE_INTERVAL_MS) : null;
  }

  isAvailable.subscribe(updateEmission);

  return {
    subscribe(subscriber) {
      subscribers.add(subscriber);
      updateEmission();

      return () => {
        subscribers.delete(subscriber);
        updateEmission();
      };
    },

    /** Emits durationMs of samples at once. */
    emitSamples(durationMs) {
      for (let emittedMs = 0; emittedMs < durationMs; emittedMs += SAMPLE_INTERVAL_MS) {
        emitSample();
      }
    },

    pause() {
      isPaused = true;
      updateEmission();
    },

    getKneeAngle: kneeAngleDeg.getValue,
    isAvailable: isAvailable.getValue,
    isRunning: () => subscribers.size > 0,
    setAvailable: isAvailable.setValue,
    setKneeAngle: kneeAngleDeg.setValue,
    subscribeToAvailability: isAvailable.subscribe,
    subscribeToKneeAngle: kneeAngleDeg.subscribe,
  };
}
