import { createObservableValue } from './observable-value';

/** Runs at real speed, ahead of or behind real time by a settable offset. */
export function createFakeClock() {
  const offsetMs = createObservableValue(0);

  return {
    advanceTime: (durationMs) => offsetMs.setValue(offsetMs.getValue() + durationMs),
    getOffset: offsetMs.getValue,
    getTime: () => Date.now() + offsetMs.getValue(),
    setOffset: offsetMs.setValue,
    setTime: (epochMs) => offsetMs.setValue(epochMs - Date.now()),
    subscribeToOffset: offsetMs.subscribe,
  };
}
