import * as Speech from 'expo-speech';

import { speechSynthesizer } from '@/adapters/speech-synthesizer';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

let utteranceQueue;

beforeEach(() => {
  utteranceQueue = [];
  Speech.speak.mockImplementation((text) => utteranceQueue.push(text));
  Speech.stop.mockImplementation(() => utteranceQueue.splice(0));
});

test('speaks in British English', () => {
  speechSynthesizer.speak('Hold still');

  expect(Speech.speak).toHaveBeenLastCalledWith('Hold still', expect.objectContaining({ language: 'en-GB' }));
});

test('replaces an unfinished utterance', () => {
  speechSynthesizer.speak('Hold still');
  speechSynthesizer.speak('Now bend your knee');

  expect(utteranceQueue).toEqual(['Now bend your knee']);
});

test('stops an utterance that has just been requested', () => {
  speechSynthesizer.speak('Hold still');
  speechSynthesizer.stop();

  expect(utteranceQueue).toEqual([]);
});
