import { Vibration } from 'react-native';

import { createCuePlayer } from '@/rom/cue-player';

import { createFakeSpeechSynthesizer } from '../../../dev/fakes/fake-speech-synthesizer';

function playSteps(steps) {
  const speechSynthesizer = createFakeSpeechSynthesizer();
  const playCue = createCuePlayer(speechSynthesizer, 'flexion');
  const vibratedSteps = [];

  for (const step of steps) {
    jest.spyOn(Vibration, 'vibrate').mockImplementation(() => vibratedSteps.push(step));
    playCue(step);
  }

  return { spokenTexts: speechSynthesizer.getSpokenTexts(), vibratedSteps };
}

test('vibrates only between the zero and the hold', () => {
  expect(playSteps(['countdown', 'zero', 'move', 'hold', 'held']).vibratedSteps).toEqual(['move']);
});

test('does not repeat itself while a hold keeps breaking', () => {
  expect(playSteps(['hold', 'move', 'hold', 'move', 'hold']).spokenTexts).toEqual(['Hold still.']);
});

test('confirms a second, deeper hold', () => {
  expect(playSteps(['held', 'move', 'hold', 'held']).spokenTexts).toEqual([
    expect.stringMatching(/^Got it/),
    'Hold still.',
    expect.stringMatching(/^Got it/),
  ]);
});
