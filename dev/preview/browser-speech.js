/** Makes the fake speechSynthesizer also speak through the browser. */
export const addBrowserSpeech = (fakeSynthesizer) => ({
  ...fakeSynthesizer,

  speak(text) {
    fakeSynthesizer.speak(text);
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: 'en-GB' }));
  },

  stop() {
    fakeSynthesizer.stop();
    speechSynthesis.cancel();
  },
});
