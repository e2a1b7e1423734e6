import { HOUR_MS } from '@bendwell/domain/time';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  ENROLLED_USERS,
  getClient,
  listAllowedCallers,
  listAllowedWriters,
  MEMBERS,
  PATIENT,
  setUpRulesEnvironment,
  writeAsServer,
} from '../support/rules-environment';

const NOW = Date.now();

const buildCursor = (userId, lastReadAt) => ({ userId, patientId: 'p1', lastReadAt });

const buildView = (userId, lastSeenAt) => ({ lastSeenAt });

setUpRulesEnvironment();

describe.each([
  { collection: 'patients/p1/readCursors', buildFields: buildCursor, owners: MEMBERS, readers: MEMBERS },
  { collection: 'resourceViews', buildFields: buildView, owners: ENROLLED_USERS, readers: ['patient'] },
])('$collection', ({ buildFields, collection, owners, readers }) => {
  const path = `${collection}/patient`;
  const writeAsPatient = (instant) => getClient('patient').set(path, buildFields('patient', instant));

  test(`the patient's document is read by [${readers}], even before it exists`, async () => {
    expect(await listAllowedCallers((client) => client.get(path))).toEqual(readers);
  });

  test(`[${owners}] create their own document`, async () => {
    const writeOwnDocument = (client, caller) => client.set(`${collection}/${caller}`, buildFields(caller, NOW));

    expect(await listAllowedCallers(writeOwnDocument)).toEqual(owners);
  });

  test('only its owner creates a document', async () => {
    expect(await listAllowedWriters(path, () => buildFields('patient', NOW))).toEqual(['patient']);
  });

  test('only its owner updates a document', async () => {
    expect(await listAllowedWriters(path, () => buildFields('patient', NOW), buildFields('patient', NOW - 1))).toEqual([
      'patient',
    ]);
  });

  test('nobody deletes a document', async () => {
    await writeAsPatient(NOW);

    expect(await listAllowedCallers((client) => client.delete(path))).toEqual([]);
  });

  test('the time never decreases', async () => {
    await writeAsPatient(NOW);

    await assertFails(writeAsPatient(NOW - 1));
  });

  test('the time cannot be in the future', async () => {
    await assertFails(writeAsPatient(NOW + HOUR_MS));
  });

  test('a withdrawn patient still clears a badge', async () => {
    await writeAsServer('patients/p1', { ...PATIENT, status: 'withdrawn' });

    await assertSucceeds(writeAsPatient(NOW));
  });
});

test("only members list a thread's cursors", async () => {
  expect(await listAllowedCallers((client) => client.list({ collection: 'patients/p1/readCursors' }))).toEqual(MEMBERS);
});

test("only their owner lists a user's cursors across threads", async () => {
  const query = { collectionGroup: 'readCursors', where: [['userId', '==', 'provider']] };

  expect(await listAllowedCallers((client) => client.list(query))).toEqual(['provider']);
});

test.each([{ userId: 'provider' }, { patientId: 'p2' }])(
  'a cursor cannot contradict its path with %j',
  async (fields) => {
    await assertFails(
      getClient('patient').set('patients/p1/readCursors/patient', { ...buildCursor('patient', NOW), ...fields }),
    );
  },
);
