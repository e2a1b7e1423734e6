import { canCreateEntry, diaryAnswersSchema, isEntryEditable } from '@bendwell/domain/diary';
import { HOUR_MS } from '@bendwell/domain/time';

const parseAnswers = (answers) =>
  diaryAnswersSchema.safeParse({ pain: 3, walkMinutes: '20', steps: '', functionScores: [0, 1, 2, 3, 4], ...answers });

test.each(['1850', '1,850', ' 1850 ', '1 850', '1.850', '1\u00a0850', '01850', '１８５０'])(
  'steps typed as %j are 1850',
  (steps) => {
    expect(parseAnswers({ steps }).data.steps).toBe(1850);
  },
);

test.each(['', '   '])('steps typed as %j are null', (steps) => {
  expect(parseAnswers({ steps }).data.steps).toBeNull();
});

test.each(['', '601', '-1', '2.5', '1,5', '1e2', '0x10', 'ten'])('minutes typed as %j are rejected', (walkMinutes) => {
  expect(parseAnswers({ walkMinutes }).success).toBe(false);
});

test('unanswered pain is rejected', () => {
  expect(parseAnswers({ pain: null }).success).toBe(false);
});

test.each([
  [48 * HOUR_MS - 1, true],
  [48 * HOUR_MS, false],
])('%i ms after the first save, editable is %s', (now, expected) => {
  expect(isEntryEditable({ createdAt: 0, updatedAt: HOUR_MS }, now)).toBe(expected);
});

test.each([
  ['2027-03-02', false],
  ['2027-03-01', true],
  ['2027-02-28', true],
  ['2027-02-27', false],
])('on 1 March, a new entry for %s is allowed: %s', (date, expected) => {
  expect(canCreateEntry(date, '2027-03-01')).toBe(expected);
});
