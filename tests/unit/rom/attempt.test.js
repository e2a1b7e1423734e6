import * as fc from 'fast-check';

import { addSample, createAttempt, getAttemptResult } from '@/rom/attempt';

import { generateSamples } from '../../support/knee-samples';

const NO_READING = { outcome: 'noReading' };
const OUT_OF_RANGE = { outcome: 'outOfRange' };

const runAttempt = (motion, samples) => samples.reduce(addSample, createAttempt(motion, 0));
const measureSamples = (samples) => getAttemptResult(runAttempt('flexion', samples));
const measureFlexion = (anglesBySecond, options) => measureSamples(generateSamples(anglesBySecond, options));
const measureExtension = (anglesBySecond, options) =>
  getAttemptResult(runAttempt('extension', generateSamples(anglesBySecond, options)));
const isFlexionFinished = (anglesBySecond) => runAttempt('flexion', generateSamples(anglesBySecond)).isFinished;

const createBend = (angleDeg) => ({ 0: 0, 2: 0, 3: angleDeg, 6: angleDeg });
const createTransfer = (angleDeg) => ({ 0: 0, 2: 0, 2.5: 40, 3: angleDeg, 6: angleDeg });

describe('zero', () => {
  test('ignores how the phone lay during the countdown', () => {
    const samples = generateSamples({ 0: 50, 4: 50, 5: 0, 7: 0, 8: 90, 11: 90 });

    expect(getAttemptResult(samples.reduce(addSample, createAttempt('flexion')))).toEqual({ angleDeg: 90 });
  });

  test('waits for the first stable second', () => {
    const { angleDeg } = measureFlexion({ 0: 60, 1: 10, 2: 60, 2.5: 0, 5: 0, 6: 90, 9: 90 });

    expect(Math.abs(angleDeg - 90)).toBeLessThanOrEqual(1);
  });

  test.each([4, 6, 8])('waits while the phone is still being placed at %i° a second', (speedDegPerSec) => {
    const { angleDeg } = measureFlexion({ 0: 4 * speedDegPerSec, 4: 0, 6: 0, 7: 90, 10: 90 });

    expect(Math.abs(angleDeg - 90)).toBeLessThanOrEqual(1);
  });

  test('ignores the vibration that follows it', () => {
    expect(measureExtension({ 0: 0, 1.05: 0, 1.1: 15, 1.4: 15, 1.45: 0, 6: 0 })).toEqual(NO_READING);
  });
});

describe('flexion', () => {
  test.each([15, 90, 110, 150])('reads a hold at %i°', (angleDeg) => {
    expect(measureFlexion(createBend(angleDeg))).toEqual({ angleDeg });
  });

  test.each([
    ['upside down', { yawDeg: 180 }],
    ['face down', { rollDeg: 180 }],
    ['askew', { rollDeg: 35, yawDeg: 25 }],
  ])('is the same with the phone %s', (_, mounting) => {
    expect(measureFlexion(createBend(110), mounting)).toEqual({ angleDeg: 110 });
  });

  test('is the same for any mounting, leg slope and sample rate', () => {
    const optionsArbitrary = fc.record({
      intervalMs: fc.integer({ min: 10, max: 200 }),
      rollDeg: fc.integer({ min: -180, max: 180 }),
      slopeDeg: fc.integer({ min: -30, max: 30 }),
      yawDeg: fc.integer({ min: -180, max: 180 }),
    });

    fc.assert(
      fc.property(fc.integer({ min: 11, max: 150 }), optionsArbitrary, (angleDeg, options) => {
        expect(measureFlexion(createBend(angleDeg), options)).toEqual({ angleDeg });
      }),
      { numRuns: 50, seed: 1 },
    );
  });

  test('rounds 150.4° into range', () => {
    expect(measureFlexion(createBend(150.4))).toEqual({ angleDeg: 150 });
  });

  test.each([150.6, 170])('rejects %d°', (angleDeg) => {
    expect(measureFlexion(createBend(angleDeg))).toEqual(OUT_OF_RANGE);
  });

  test('ignores a hold under 10°', () => {
    expect(measureFlexion(createBend(9))).toEqual(NO_READING);
  });

  test('ignores a hold of 1.5 s', () => {
    expect(measureFlexion({ 0: 0, 2: 0, 3: 90, 4.5: 90, 5.5: 0 })).toEqual(NO_READING);
  });

  test('ignores a peak that is not held', () => {
    expect(measureFlexion({ 0: 0, 2: 0, 3: 120, 3.2: 95, 6: 95 })).toEqual({ angleDeg: 95 });
  });

  test('reads through a tremor', () => {
    expect(measureFlexion(createBend(85), { tremorDeg: 5 })).toEqual({ angleDeg: 85 });
  });

  test('keeps a deeper hold after a pause', () => {
    expect(measureFlexion({ ...createBend(60), 7: 100, 10: 100 })).toEqual({ angleDeg: 100 });
  });

  test('continues when the leg is raised off the stool and held before the bend', () => {
    expect(measureFlexion({ ...createBend(-15), 12: 90, 15: 90 })).toEqual({ angleDeg: 90 });
  });

  test('keeps the deepest hold when the knee eases off', () => {
    expect(measureFlexion({ ...createBend(100), 7: 90, 15: 90 })).toEqual({ angleDeg: 100 });
  });

  test.each([
    { heldDeg: 90, finalDeg: 71, isFinished: false },
    { heldDeg: 90, finalDeg: 69, isFinished: true },
    { heldDeg: 24, finalDeg: 13, isFinished: false },
    { heldDeg: 24, finalDeg: 11, isFinished: true },
  ])('a release from $heldDeg° to $finalDeg° finishes: $isFinished', ({ finalDeg, heldDeg, isFinished }) => {
    expect(isFlexionFinished({ ...createBend(heldDeg), 6.5: finalDeg, 9: finalDeg })).toBe(isFinished);
  });

  test('finishes 4 s after the hold when the knee stays still', () => {
    expect(isFlexionFinished({ ...createBend(90), 8.5: 90 })).toBe(false);
    expect(isFlexionFinished({ ...createBend(90), 9.5: 90 })).toBe(true);
  });

  test('continues while the knee keeps gaining slowly', () => {
    expect(measureFlexion({ 0: 0, 2: 0, 3: 80, 18: 95, 21: 95 })).toEqual({ angleDeg: 95 });
  });

  test('ignores a bend that starts after 60 s', () => {
    expect(measureFlexion({ 0: 0, 60: 0, 61: 90, 65: 90 }, { intervalMs: 100 })).toEqual(NO_READING);
  });
});

describe('extension', () => {
  test.each([-20, -5, 0, 8, 20])('reads %i° between thigh and shin', (angleDeg) => {
    expect(measureExtension(createTransfer(angleDeg), { slopeDeg: 10 })).toEqual({ angleDeg });
  });

  test.each([-22, 22])('rejects %i°', (angleDeg) => {
    expect(measureExtension(createTransfer(angleDeg))).toEqual(OUT_OF_RANGE);
  });

  test('is the same with the phone rolled to the side of the leg', () => {
    expect(measureExtension(createTransfer(8), { rollDeg: 40 })).toEqual({ angleDeg: 8 });
  });

  test('rounds a small negative angle to 0, not -0', () => {
    expect(measureExtension(createTransfer(-0.45)).angleDeg).toBe(0);
  });

  test('reads nothing while the phone stays on the thigh', () => {
    expect(measureExtension({ 0: 0, 10: 0 })).toEqual(NO_READING);
  });

  test('keeps the first hold', () => {
    expect(measureExtension({ ...createTransfer(5), 7: 15, 10: 15 })).toEqual({ angleDeg: 5 });
  });
});

describe('faulty samples', () => {
  const shiftTimestamps = (samples, fromMs, shiftMs) =>
    samples.map((sample) =>
      sample.timestampMs < fromMs ? sample : { ...sample, timestampMs: sample.timestampMs + shiftMs },
    );

  test('a gap restarts the hold', () => {
    const samples = generateSamples(createBend(90)).filter(({ timestampMs }) => Math.abs(timestampMs - 4500) > 200);

    expect(measureSamples(samples)).toEqual(NO_READING);
  });

  test.each([-3_600_000, 3_600_000])('a clock step of %i ms does not end the attempt', (shiftMs) => {
    expect(measureSamples(shiftTimestamps(generateSamples(createBend(90)), 2500, shiftMs))).toEqual({ angleDeg: 90 });
  });

  test('a non-finite sample is skipped', () => {
    const samples = generateSamples(createBend(90)).map((sample) =>
      sample.timestampMs === 4500 ? { ...sample, y: NaN } : sample,
    );

    expect(measureSamples(samples)).toEqual({ angleDeg: 90 });
  });
});
