import { describeError } from '@/errors/describe-error';
import { applyTimeout } from '@/utils/apply-timeout';
import { containsSearchWords } from '@/utils/contains-search-words';
import { getEndOfDate } from '@/utils/local-dates';

test.each(['zoe', ' OBRIEN ', "o'brien zoë", 'bw014', 'BW 014'])(
  'searching for %j finds Zoë O’Brien, BW-014',
  (searchText) => {
    expect(containsSearchWords(['Zoë O’Brien', 'BW-014'], searchText)).toBe(true);
  },
);

test('search text is not a pattern', () => {
  expect(containsSearchWords(['Zoë O’Brien'], 'z.*n')).toBe(false);
});

test('a request that never answers times out', async () => {
  await expect(applyTimeout(new Promise(() => {}), 1)).rejects.toMatchObject({ code: 'timeout' });
});

test("the end of a record's date follows the record's own offset", () => {
  expect(new Date(getEndOfDate('2027-03-18', -480)).toISOString()).toBe('2027-03-19T07:59:59.999Z');
});

test("a refusal's reason selects its text and values", () => {
  const details = { reason: 'plan.exerciseArchived', name: 'Lunges' };

  expect(describeError({ code: 'functions/failed-precondition', details })).toMatch(/^Lunges has been archived/);
});

test('a refusal with an unknown reason gets the general text', () => {
  expect(describeError({ code: 'refused', details: { reason: 'plan.unknown' } })).toMatch(/did not accept this/);
});
