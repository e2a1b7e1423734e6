import { findTrend, groupIntoSeries } from '@/rom/series';
import { summarizeWeek } from '@/utils/summarize-week';

describe('series', () => {
  const createReading = (time, fields) => ({
    knee: 'right',
    motion: 'flexion',
    angleDeg: 90,
    takenAt: Date.parse(time),
    utcOffsetMinutes: 0,
    ...fields,
  });

  test('each knee and motion has its own', () => {
    const seriesByKey = groupIntoSeries([
      createReading('2027-03-01T10:00Z', { angleDeg: 90 }),
      createReading('2027-03-01T10:01Z', { angleDeg: 70, knee: 'left' }),
      createReading('2027-03-01T10:02Z', { angleDeg: 5, motion: 'extension' }),
    ]);

    expect(seriesByKey).toMatchObject({
      'left-extension': { points: [] },
      'left-flexion': { points: [{ value: 70 }] },
      'right-extension': { points: [{ value: 5 }] },
      'right-flexion': { points: [{ value: 90 }] },
    });
  });

  test('a day is plotted as its last reading', () => {
    const readings = [createReading('2027-03-01T10:00Z'), createReading('2027-03-01T18:00Z', { angleDeg: 84 })];

    expect(groupIntoSeries(readings)['right-flexion'].points).toEqual([{ date: '2027-03-01', value: 84 }]);
  });

  test('a reading at 23:30 in UTC−8 keeps the patient’s date', () => {
    const readings = [createReading('2027-03-01T23:30-08:00', { utcOffsetMinutes: -480 })];

    expect(groupIntoSeries(readings)['right-flexion'].points[0].date).toBe('2027-03-01');
  });
});

describe('angle trend', () => {
  const createPoints = (values) => values.map((value, index) => ({ date: `2027-03-0${index + 1}`, value }));

  test('a change of 9° is not a trend', () => {
    expect(findTrend('flexion', createPoints([81, 85, 90]))).toBeNull();
  });

  test('starts at the most recent point that differs by 10°', () => {
    expect(findTrend('flexion', createPoints([60, 80, 85, 90]))).toEqual({
      changeDeg: 10,
      direction: 'better',
      sinceDate: '2027-03-02',
    });
  });

  test('a recent loss outranks an older gain', () => {
    expect(findTrend('flexion', createPoints([50, 100, 85]))).toMatchObject({ changeDeg: 15, direction: 'worse' });
  });

  test('a smaller extension angle is better', () => {
    expect(findTrend('extension', createPoints([14, 3]))).toMatchObject({ changeDeg: 11, direction: 'better' });
  });
});

describe('diary week', () => {
  function summarizePain(painByDay) {
    const entries = Object.entries(painByDay).map(([day, pain]) => [`2027-03-${day}`, { pain }]);

    return summarizeWeek(Object.fromEntries(entries), '2027-03-27', { field: 'pain', minChange: 1 });
  }

  test('a missing day is null and a 0 is a value', () => {
    const { days } = summarizePain({ 21: 4, 26: 0 });

    expect(days.map(({ value }) => value)).toEqual([4, null, null, null, null, 0, null]);
  });

  test.each([
    ['down', { 18: 6, 19: 6, 20: 6, 21: 5, 22: 5, 23: 5 }],
    ['level', { 18: 6, 19: 6, 20: 6, 21: 6, 22: 5, 23: 5 }],
    ['up', { 18: 3, 19: 3, 20: 3, 21: 5, 22: 5, 23: 5 }],
    [null, { 19: 9, 20: 9, 21: 1, 22: 1, 23: 1 }],
  ])('the trend is %s for %j', (trend, painByDay) => {
    expect(summarizePain(painByDay).trend).toBe(trend);
  });
});
