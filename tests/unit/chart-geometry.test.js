import { addDays } from '@bendwell/domain/time';
import * as fc from 'fast-check';

import { createDateAxis, createValueTicks, splitAtGaps } from '@/components/chart/chart-geometry';

const BOUNDS = { left: 0, right: 300 };

const createPoints = (dayOffsets) =>
  dayOffsets.map((dayOffset) => ({ date: addDays('2027-03-01', dayOffset), value: 1 }));

test('a missing day splits the line', () => {
  expect(splitAtGaps(createPoints([0, 1, 3]), 1)).toEqual([createPoints([0, 1]), createPoints([3])]);
});

test('points are spaced by date, not by index', () => {
  const points = createPoints([0, 1, 10]);
  const { getX } = createDateAxis(points, '2027-03-11', BOUNDS);

  expect(points.map(({ date }) => getX(date))).toEqual([0, 30, 300]);
});

test('one point gets an axis of a week', () => {
  expect(createDateAxis(createPoints([6]), '2027-03-07', BOUNDS).tickDates).toEqual([
    '2027-03-07',
    '2027-03-05',
    '2027-03-03',
    '2027-03-01',
  ]);
});

test('400 points get four date labels', () => {
  const points = createPoints([...Array(400).keys()]);

  expect(createDateAxis(points, points.at(-1).date, BOUNDS).tickDates).toHaveLength(4);
});

test('value ticks enclose any values', () => {
  const enclosesValues = (values) => {
    const ticks = createValueTicks(values);

    expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
  };

  fc.assert(fc.property(fc.array(fc.integer({ min: -20, max: 600 }), { minLength: 1 }), enclosesValues), { seed: 1 });
});
