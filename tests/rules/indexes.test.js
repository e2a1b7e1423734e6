import { requireIndex } from '../support/require-index';

// The functions and screen tests pass each of their queries through requireIndex.
test.each([
  [
    'a filter and a sort on another field',
    { collection: 'resources', where: [['topic', '==', 'Moving']], orderBy: [['publishedAt', 'desc']] },
  ],
  [
    'an equality and a range',
    {
      collection: 'consultations',
      where: [
        ['status', '==', 'scheduled'],
        ['createdAt', '>', 0],
      ],
    },
  ],
  [
    'the reverse of a declared order',
    { collection: 'auditEvents', where: [['patientId', '==', 'p1']], orderBy: [['createdAt', 'asc']] },
  ],
  ['a collection group', { collectionGroup: 'messages', where: [['senderId', '==', 'patient']] }],
])('a query with %s needs a declared index', (description, query) => {
  expect(() => requireIndex(query)).toThrow('firestore.indexes.json has no index');
});
