import { applyNewestPage, applyOlderPage, createHistory } from '@/utils/thread-history';

/** Returns the messages from newestId down to oldestId. */
const buildRange = (newestId, oldestId) =>
  Array.from({ length: newestId - oldestId + 1 }, (_, index) => ({ id: newestId - index }));

test('a message that leaves the newest page stays in the history', () => {
  const history = applyNewestPage(createHistory(buildRange(100, 51)), buildRange(102, 53));

  expect(history.messages).toEqual(buildRange(102, 51));
});

test('a newest page that would leave a gap replaces the history', () => {
  const history = applyNewestPage(createHistory(buildRange(10, 1)), buildRange(70, 21));

  expect(history).toMatchObject({ messages: buildRange(70, 21), hasOlder: true });
});

test('a short older page is the start of the thread', () => {
  const history = applyOlderPage(createHistory(buildRange(60, 11)), buildRange(10, 1), { id: 11 });

  expect(history).toMatchObject({ messages: buildRange(60, 1), hasOlder: false });
});

test('an older page of a replaced history is ignored', () => {
  const history = applyOlderPage(createHistory(buildRange(200, 151)), buildRange(10, 1), { id: 11 });

  expect(history.messages).toEqual(buildRange(200, 151));
});
