import { DAY_MS, getDateInTimeZone, HOUR_MS, MINUTE_MS } from '@bendwell/domain/time';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  getClient,
  listAllowedCallers,
  listAllowedWriters,
  PATIENT,
  SERVER_TIME,
  setUpRulesEnvironment,
  writeAsServer,
} from '../support/rules-environment';

const NOW = Date.now();

const buildTimes = (savedAt) => ({
  utcOffsetMinutes: 0,
  createdAt: savedAt,
  updatedAt: savedAt,
  syncedAt: SERVER_TIME,
});

const buildEntry = (savedAt) => ({
  ...buildTimes(savedAt),
  date: getDateInTimeZone(savedAt, 'UTC'),
  pain: 6,
  walkMinutes: 20,
  steps: 1850,
  functionScores: [0, 1, 2, 3, 4],
  functionTotal: 10,
});

const buildLog = (savedAt) => ({
  ...buildTimes(savedAt),
  date: getDateInTimeZone(savedAt, 'UTC'),
  doneItemIds: ['heel-slides'],
  setsDoneByItemId: { 'heel-slides': 6 },
});

const buildReading = (savedAt) => ({
  ...buildTimes(savedAt),
  knee: 'right',
  motion: 'flexion',
  angleDeg: 90,
  takenAt: savedAt,
  discardedAt: null,
});

const getPath = (kind, record) => `patients/p1/${kind}/${record.date ?? 'r1'}`;

const writeAsPatient = (kind, record) => getClient('patient').set(getPath(kind, record), record);

setUpRulesEnvironment();

describe.each([
  { kind: 'diaryEntries', buildRecord: buildEntry, edit: { pain: 7 } },
  { kind: 'exerciseLogs', buildRecord: buildLog, edit: { doneItemIds: [] } },
  { kind: 'romReadings', buildRecord: buildReading, edit: { discardedAt: NOW } },
])('$kind', ({ buildRecord, edit, kind }) => {
  const record = buildRecord(NOW - HOUR_MS);
  const editedRecord = { ...record, ...edit, updatedAt: NOW };
  const path = getPath(kind, record);

  test('the patient and assigned providers get a record, even one that does not exist', async () => {
    expect(await listAllowedCallers((client) => client.get(path))).toEqual(['patient', 'provider']);
  });

  test('the patient and assigned providers list the records synced since a cursor', async () => {
    const query = { collection: `patients/p1/${kind}`, where: [['syncedAt', '>', NOW]] };

    expect(await listAllowedCallers((client) => client.list(query))).toEqual(['patient', 'provider']);
  });

  test('only the patient creates a record', async () => {
    expect(await listAllowedWriters(path, () => record)).toEqual(['patient']);
  });

  test('only the patient updates a record', async () => {
    expect(await listAllowedWriters(path, () => editedRecord, record)).toEqual(['patient']);
  });

  test('nobody deletes a record', async () => {
    await writeAsServer(path, record);

    expect(await listAllowedCallers((client) => client.delete(path))).toEqual([]);
  });

  test('a record made offline syncs five days later', async () => {
    await assertSucceeds(writeAsPatient(kind, buildRecord(NOW - 5 * DAY_MS)));
  });

  test('a clock that is 4 minutes ahead is accepted', async () => {
    await assertSucceeds(writeAsPatient(kind, buildRecord(Date.now() + 4 * MINUTE_MS)));
  });

  test('a clock that is 6 minutes ahead is refused', async () => {
    await assertFails(writeAsPatient(kind, buildRecord(Date.now() + 6 * MINUTE_MS)));
  });

  test('an older revision does not replace a newer one', async () => {
    await writeAsServer(path, editedRecord);

    await assertFails(writeAsPatient(kind, { ...editedRecord, updatedAt: NOW - 1 }));
  });

  test('an edit cannot move createdAt', async () => {
    await writeAsServer(path, record);

    await assertFails(writeAsPatient(kind, { ...editedRecord, createdAt: NOW }));
  });

  test.each([{ syncedAt: 0 }, { note: 'extra field' }, { utcOffsetMinutes: 900 }])('refuses %j', async (fields) => {
    await assertFails(writeAsPatient(kind, { ...record, ...fields }));
  });

  test('a withdrawn patient still reads', async () => {
    await writeAsServer('patients/p1', { ...PATIENT, status: 'withdrawn' });

    await assertSucceeds(getClient('patient').list({ collection: `patients/p1/${kind}` }));
  });

  test('a withdrawn patient cannot sync even an earlier record', async () => {
    await writeAsServer('patients/p1', { ...PATIENT, status: 'withdrawn', statusChangedAt: NOW });

    await assertFails(writeAsPatient(kind, record));
  });

  test('a completed patient syncs a record made before completion', async () => {
    await writeAsServer('patients/p1', { ...PATIENT, status: 'completed', statusChangedAt: record.updatedAt + 1 });

    await assertSucceeds(writeAsPatient(kind, record));
  });

  test('a completed patient cannot record after completion', async () => {
    await writeAsServer('patients/p1', { ...PATIENT, status: 'completed', statusChangedAt: record.updatedAt - 1 });

    await assertFails(writeAsPatient(kind, record));
  });
});

describe('diary entry', () => {
  const entry = buildEntry(Date.parse('2025-03-10T12:00Z'));
  const writeEntry = (fields) => writeAsPatient('diaryEntries', { ...entry, ...fields });

  test.each([
    { pain: 0, walkMinutes: 0, steps: null },
    { pain: 10, walkMinutes: 600, steps: 100_000 },
    { functionScores: [4, 4, 4, 4, 4], functionTotal: 20 },
    { date: '2025-03-09' },
  ])('saved on 10 March accepts %j', async (fields) => {
    await assertSucceeds(writeEntry(fields));
  });

  test.each([
    { pain: 11 },
    { pain: -1 },
    { pain: 6.5 },
    { pain: '6' },
    { walkMinutes: 601 },
    { steps: 100_001 },
    { functionScores: [0, 0, 2, 3, 5] },
    { functionScores: [1, 2, 3, 4] },
    { functionTotal: 11 },
    { date: '2025-03-11' },
    { date: '2025-03-07' },
    { date: '2025-3-10' },
  ])('saved on 10 March refuses %j', async (fields) => {
    await assertFails(writeEntry(fields));
  });

  test('a second id for the same date is refused', async () => {
    await assertFails(getClient('patient').set('patients/p1/diaryEntries/2025-03-09', entry));
  });

  test.each([
    ['2025-03-10T23:30-08:00', -480],
    ['2025-03-10T00:30+13:00', 780],
  ])("saved at %s keeps the phone's date", async (time, utcOffsetMinutes) => {
    await assertSucceeds(writeEntry({ ...buildTimes(Date.parse(time)), date: '2025-03-10', utcOffsetMinutes }));
  });

  test('an edit made within 48 hours syncs later', async () => {
    await writeEntry({});

    await assertSucceeds(writeEntry({ pain: 3, updatedAt: entry.createdAt + 48 * HOUR_MS - 1 }));
  });

  test('an edit made after 48 hours is refused', async () => {
    await writeEntry({});

    await assertFails(writeEntry({ pain: 3, updatedAt: entry.createdAt + 48 * HOUR_MS }));
  });
});

describe('exercise log saved on 10 March', () => {
  const writeLog = (fields) =>
    writeAsPatient('exerciseLogs', { ...buildLog(Date.parse('2025-03-10T12:00Z')), ...fields });

  function buildDoneItems(itemCount) {
    const doneItemIds = Array.from({ length: itemCount }, (_, index) => `item-${index}`);

    return { doneItemIds, setsDoneByItemId: Object.fromEntries(doneItemIds.map((itemId) => [itemId, 50])) };
  }

  test.each([0, 60])('accepts %i items', async (itemCount) => {
    await assertSucceeds(writeLog(buildDoneItems(itemCount)));
  });

  test('refuses 61 items', async () => {
    await assertFails(writeLog(buildDoneItems(61)));
  });

  test.each([
    { setsDoneByItemId: { 'heel-slides': 51 } },
    { setsDoneByItemId: { 'heel-slides': '6' } },
    { doneItemIds: 'heel-slides' },
    { date: '2025-03-11' },
    { date: '2025-03-05' },
  ])('refuses %j', async (fields) => {
    await assertFails(writeLog(fields));
  });
});

describe('reading', () => {
  const writeReading = (fields) => writeAsPatient('romReadings', { ...buildReading(NOW - HOUR_MS), ...fields });

  test.each([
    ['flexion', 0],
    ['flexion', 150],
    ['extension', -20],
    ['extension', -0],
    ['extension', 20],
  ])('accepts %s of %d°', async (motion, angleDeg) => {
    await assertSucceeds(writeReading({ motion, angleDeg }));
  });

  test.each([
    { angleDeg: 151 },
    { angleDeg: -1 },
    { angleDeg: 90.5 },
    { motion: 'extension', angleDeg: 21 },
    { knee: 'both' },
  ])('refuses %j', async (fields) => {
    await assertFails(writeReading(fields));
  });

  test('a discard cannot change the angle', async () => {
    await writeReading({});

    await assertFails(writeReading({ angleDeg: 100, discardedAt: NOW, updatedAt: NOW }));
  });

  test('a discard cannot be undone', async () => {
    await writeReading({ discardedAt: NOW - HOUR_MS });

    await assertFails(writeReading({ discardedAt: null, updatedAt: NOW }));
  });
});
