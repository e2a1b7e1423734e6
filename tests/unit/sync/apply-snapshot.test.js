import { applySnapshot } from '@/api/apply-snapshot';

const DOCUMENTS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

const createQuerySnapshot = ({ fields = {}, id, ...change }) => ({
  query: {},
  docChanges: () => [{ newIndex: -1, oldIndex: -1, ...change, doc: { id, data: () => fields } }],
});

test.each([
  { type: 'added', id: 'd', newIndex: 1, expectedIds: ['a', 'd', 'b', 'c'] },
  { type: 'modified', id: 'a', oldIndex: 0, newIndex: 2, expectedIds: ['b', 'c', 'a'] },
  { type: 'removed', id: 'b', oldIndex: 1, expectedIds: ['a', 'c'] },
])("the result keeps the query's order when a document is $type", ({ expectedIds, ...change }) => {
  const documents = applySnapshot(DOCUMENTS, createQuerySnapshot(change));

  expect(documents.map(({ id }) => id)).toEqual(expectedIds);
});

describe('when one document changes', () => {
  const snapshot = createQuerySnapshot({ type: 'modified', id: 'b', oldIndex: 1, newIndex: 1, fields: { pain: 4 } });

  test('it has its new fields', () => {
    expect(applySnapshot(DOCUMENTS, snapshot)[1]).toEqual({ id: 'b', pain: 4 });
  });

  test('another document keeps its object', () => {
    expect(applySnapshot(DOCUMENTS, snapshot)[0]).toBe(DOCUMENTS[0]);
  });
});

test('a listener on one document has no result once it is deleted', () => {
  expect(applySnapshot([{ id: 'a' }], { exists: () => false })).toEqual([]);
});
