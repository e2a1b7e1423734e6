import { calculateDayProgress, findNextItem, getStartPosition, listSessionItems } from '@/exercises/rounds';

const items = ['first', 'second', 'third'].map((id) => ({ id, sets: 2, reps: 10, timesPerDay: 2 }));
const [first, second, third] = items;

const buildLog = (setsDoneByItemId, doneItemIds = []) => ({ doneItemIds, setsDoneByItemId });

describe('findNextItem', () => {
  test('every item has its first round before any has its second', () => {
    expect(findNextItem(buildLog({ first: 2 }), items, null)).toBe(second);
  });

  test('the second round starts from the first item', () => {
    expect(findNextItem(buildLog({ first: 2, second: 2, third: 2 }), items, null)).toBe(first);
  });

  test('an item marked as done with fewer sets is not offered again', () => {
    expect(findNextItem(buildLog({ first: 1 }, ['first']), items, null)).toBe(second);
  });

  test('an interrupted item comes first', () => {
    expect(findNextItem(buildLog({}), items, { itemId: 'third', setsDone: 0, repIndex: 4 })).toBe(third);
  });

  test('there is none once all are done', () => {
    expect(findNextItem(buildLog({}, ['first', 'second', 'third']), items, null)).toBeNull();
  });
});

describe('listSessionItems', () => {
  test('an item that is a round ahead is left out', () => {
    expect(listSessionItems(buildLog({ first: 2 }), items, second)).toEqual([second, third]);
  });

  test('earlier items that are due follow the later ones', () => {
    expect(listSessionItems(buildLog({}), items, second)).toEqual([second, third, first]);
  });
});

describe('getStartPosition', () => {
  const checkpoint = { itemId: 'first', setsDone: 3, repIndex: 6 };

  test('the set is counted within the current round', () => {
    expect(getStartPosition(buildLog({ first: 3 }), first, checkpoint)).toEqual({ setIndex: 1, repIndex: 6 });
  });

  test('a checkpoint is ignored after the sets were edited', () => {
    expect(getStartPosition(buildLog({ first: 2 }), first, checkpoint).repIndex).toBe(0);
  });

  test('a checkpoint is ignored after the reps were lowered past it', () => {
    expect(getStartPosition(buildLog({ first: 3 }), { ...first, reps: 6 }, checkpoint).repIndex).toBe(0);
  });
});

test('one round of two is half of the day', () => {
  expect(calculateDayProgress(buildLog({ first: 2, second: 2, third: 2 }), items)).toBe(0.5);
});
