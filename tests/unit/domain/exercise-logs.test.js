import {
  calculateAdherencePercent,
  EMPTY_EXERCISE_LOG,
  getItemsForDay,
  setItemDone,
  setSetsDone,
} from '@bendwell/domain/exercise-logs';

const SLIDES = { id: 'slides', sets: 3, timesPerDay: 2 };
const PUMPS = { id: 'pumps', sets: 2, timesPerDay: 2 };
const DONE_LOG = { doneItemIds: ['slides'], setsDoneByItemId: { slides: 6 } };
const PLANS = [
  { version: 1, createdAt: 100, items: [SLIDES] },
  { version: 2, createdAt: 200, items: [PUMPS] },
];

test('marking an item done fills in sets × timesPerDay', () => {
  expect(setItemDone(EMPTY_EXERCISE_LOG, SLIDES, true)).toEqual(DONE_LOG);
});

test('a done item stays done when its count is lowered', () => {
  expect(setSetsDone(DONE_LOG, SLIDES, 4)).toEqual({ doneItemIds: ['slides'], setsDoneByItemId: { slides: 4 } });
});

test('a count of 0 clears the item', () => {
  expect(setSetsDone(DONE_LOG, SLIDES, 0)).toEqual(EMPTY_EXERCISE_LOG);
});

test.each([
  [5, []],
  [6, ['slides']],
])('after %i of 6 sets the done items are %j', (setsDone, expected) => {
  expect(setSetsDone(EMPTY_EXERCISE_LOG, SLIDES, setsDone).doneItemIds).toEqual(expected);
});

test.each([
  [50, []],
  [150, [SLIDES]],
  [250, [PUMPS]],
])('a day that ends at %i lists the plan active then', (dayEndAt, expected) => {
  expect(getItemsForDay({ plans: PLANS, log: EMPTY_EXERCISE_LOG, dayEndAt })).toEqual(expected);
});

test('extra sets of one item do not make up for another', () => {
  expect(calculateAdherencePercent({ setsDoneByItemId: { slides: 20 } }, [SLIDES, PUMPS])).toBe(60);
});

test('a day with no plan has no adherence', () => {
  expect(calculateAdherencePercent(EMPTY_EXERCISE_LOG, [])).toBeNull();
});
