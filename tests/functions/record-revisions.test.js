import { auditDiaryEdit, auditReadingDiscard } from '../../functions/src/audit/record-revisions';
import { createStudy } from '../support/create-study';
import { readAuditEvents } from '../support/server-helpers';
import { writeCareTeam } from '../support/write-care-team';

const ENTRY = {
  id: '2026-03-01',
  pain: 8,
  walkMinutes: 20,
  steps: null,
  functionScores: [1, 1, 1, 1, 1],
  functionTotal: 5,
  updatedAt: 1000,
  syncedAt: 1500,
};
const EDITED_ENTRY = { ...ENTRY, pain: 3, updatedAt: 2000, syncedAt: 2500 };
const READING = { id: 'r1', angleDeg: 90, discardedAt: null, updatedAt: 1000, syncedAt: 1500 };
const DISCARDED_READING = { ...READING, discardedAt: 2000, updatedAt: 2000, syncedAt: 2500 };

const { close, database } = createStudy();
let team;

beforeEach(async () => {
  team = await writeCareTeam(database);
});
afterAll(close);

const deliverEvent = (handler, before, after) =>
  handler({ database }, { before, after, params: { patientId: team.patientId } });

const readRevisions = () =>
  database.readDocuments({ collection: `patients/${team.patientId}/recordRevisions`, orderBy: [['editedAt', 'asc']] });

test('a diary edit stores the previous and new values that differ', async () => {
  await deliverEvent(auditDiaryEdit, ENTRY, EDITED_ENTRY);

  expect(await readRevisions()).toEqual([
    expect.objectContaining({
      recordId: '2026-03-01',
      editedAt: 2000,
      previousValues: { pain: 8 },
      newValues: { pain: 3 },
    }),
  ]);
});

test("the admins' event for a diary edit has no clinical value", async () => {
  await deliverEvent(auditDiaryEdit, ENTRY, EDITED_ENTRY);

  expect(await readAuditEvents(database, 'diaryEntryEdited', team.patient.id)).toEqual([
    expect.objectContaining({ actorName: 'Margaret Ellison', previousValues: {}, newValues: {} }),
  ]);
});

test('repeated and reordered events store each edit once, in order', async () => {
  const lastEntry = { ...EDITED_ENTRY, pain: 5, updatedAt: 3000 };

  await deliverEvent(auditDiaryEdit, EDITED_ENTRY, lastEntry);
  await deliverEvent(auditDiaryEdit, ENTRY, EDITED_ENTRY);
  await deliverEvent(auditDiaryEdit, EDITED_ENTRY, lastEntry);

  expect((await readRevisions()).map(({ newValues }) => newValues.pain)).toEqual([3, 5]);
  expect(await readAuditEvents(database, 'diaryEntryEdited', team.patient.id)).toHaveLength(2);
});

test('saving the same answers again is no revision', async () => {
  await deliverEvent(auditDiaryEdit, ENTRY, { ...ENTRY, updatedAt: 2000 });

  expect(await readRevisions()).toEqual([]);
});

test.each([
  ['after it synced', READING],
  ['before it synced', null],
])('a reading discarded %s is audited', async (description, before) => {
  await deliverEvent(auditReadingDiscard, before, DISCARDED_READING);

  expect(await readRevisions()).toMatchObject([{ recordId: 'r1', newValues: { isDiscarded: true } }]);
});

test('a new reading is no revision', async () => {
  await deliverEvent(auditReadingDiscard, null, READING);

  expect(await readRevisions()).toEqual([]);
});
