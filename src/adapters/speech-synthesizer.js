import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const SPEECH_OPTIONS = {
  // On Android, expo-speech passes this to Locale(language), which does not parse a region.
  language: Platform.select({ android: 'en', ios: 'en-GB' }),
  // With its own iOS audio session, speech does not depend on the category that a player or recorder left active.
  useApplicationAudioSession: false,
};

export const speechSynthesizer = {
  /** Interrupts the current utterance, because a queued cue would be spoken late. */
  speak(text) {
    Speech.stop();
    Speech.speak(text, SPEECH_OPTIONS);
  },

  stop() {
    Speech.stop();
  },
};
