import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bendwell/domain/time';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  getClient,
  listAllowedCallers,
  listAllowedWriters,
  PATIENT,
  setUpRulesEnvironment,
  writeAsServer,
} from '../support/rules-environment';
import { buildEntry, buildLog, buildReading, getPath, writeAsPatient } from '../support/rules-records';

const NOW = Date.now();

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
