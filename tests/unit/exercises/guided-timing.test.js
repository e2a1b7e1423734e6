import * as fc from 'fast-check';

import {
  advanceStep,
  calculateRoundDurationSec,
  createReadyStep,
  estimateRoundMinutes,
} from '@/exercises/guided-timing';
import { getSpokenCue } from '@/exercises/spoken-cues';

const prescriptions = fc.record({
  holdSec: fc.integer({ min: 0, max: 120 }),
  reps: fc.integer({ min: 1, max: 50 }),
  sets: fc.integer({ min: 1, max: 10 }),
});

/** Returns the step of each second, ending with the finished one. */
function listSteps(item, position = { repIndex: 0, setIndex: 0 }) {
  const steps = [createReadyStep(position, item)];

  while (steps.at(-1).phase !== 'finished') {
    steps.push(advanceStep(steps.at(-1), item));
  }

  return steps;
}

const listPhases = (item, position) =>
  listSteps(item, position)
    .map(({ phase }) => phase)
    .filter((phase, index, phases) => phase !== phases[index - 1])
    .join(' ');

const listCues = (item) => listSteps(item).flatMap((step) => getSpokenCue(step, item) ?? []);

describe('timing', () => {
  test('each rep is a movement, a hold and a return', () => {
    expect(listPhases({ sets: 1, reps: 2, holdSec: 5 })).toBe('ready move hold return move hold return finished');
  });

  test('a hold of 0 seconds is left out', () => {
    expect(listPhases({ sets: 1, reps: 1, holdSec: 0 })).toBe('ready move return finished');
  });

  test('a rest separates sets, and does not follow the last', () => {
    expect(listPhases({ sets: 2, reps: 1, holdSec: 0 })).toBe('ready move return rest move return finished');
  });

  test('a resumed round counts only the remaining reps', () => {
    const lastRep = { setIndex: 2, repIndex: 9 };

    expect(listPhases({ sets: 3, reps: 10, holdSec: 5 }, lastRep)).toBe('ready move hold return finished');
  });

  test('the calculated duration equals the counted seconds for any prescription', () => {
    fc.assert(
      fc.property(prescriptions, (item) => {
        expect(listSteps(item).length - 1).toBe(calculateRoundDurationSec(item));
      }),
      { numRuns: 25, seed: 1 },
    );
  });

  test.each([
    [{ sets: 3, reps: 10, holdSec: 5 }, 6],
    [{ sets: 1, reps: 1, holdSec: 0 }, 1],
  ])('%j is estimated at %i min', (item, expectedMinutes) => {
    expect(estimateRoundMinutes(item)).toBe(expectedMinutes);
  });
});

describe('spoken cues', () => {
  test('a rep is numbered and its hold is counted down', () => {
    expect(listCues({ name: 'Quad sets', sets: 1, reps: 1, holdSec: 3 })).toEqual([
      'Get ready. Set 1 of 1.',
      'Rep 1',
      'Hold',
      '2',
      '1',
      'And back',
      'Well done. You have finished Quad sets.',
    ]);
  });

  test('a long hold is spoken every 10 seconds until its last 5', () => {
    expect(listCues({ sets: 1, reps: 1, holdSec: 30 }).join()).toContain('Hold,20 seconds left,10 seconds left,5,4');
  });

  test('a rest ends with a warning of the next set', () => {
    expect(listCues({ sets: 2, reps: 1, holdSec: 0 }).join(' ')).toContain(
      'Set done. Rest for 20 seconds. Get ready. Set 2 of 2. Rep 1',
    );
  });
});
