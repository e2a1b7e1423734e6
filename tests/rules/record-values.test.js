import { HOUR_MS } from '@bendwell/domain/time';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { getClient, setUpRulesEnvironment } from '../support/rules-environment';
import { buildEntry, buildLog, buildReading, buildTimes, writeAsPatient } from '../support/rules-records';

const NOW = Date.now();

setUpRulesEnvironment();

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
