import { createObservableValue } from './observable-value';

export function createFakeSpeechSynthesizer() {
  const spokenTexts = createObservableValue([]);
  let stopCount = 0;

  return {
    speak: (text) => spokenTexts.setValue([...spokenTexts.getValue(), text]),

    stop() {
      stopCount += 1;
    },

    getSpokenTexts: spokenTexts.getValue,
    getStopCount: () => stopCount,
    subscribeToSpokenTexts: spokenTexts.subscribe,
  };
}
