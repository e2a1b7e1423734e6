import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  ENROLLED_USERS,
  getClient,
  listAllowedCallers,
  MEMBERS,
  PATIENT,
  setUpRulesEnvironment,
  writeAsServer,
} from '../support/rules-environment';

const PROVIDERS = ['provider', 'unassignedProvider', 'admin'];

setUpRulesEnvironment();

describe.each([
  { collection: 'patients', fields: PATIENT, getters: [...MEMBERS, 'admin'], listers: ['admin'] },
  {
    collection: 'patientSummaries',
    fields: { providerUserIds: PATIENT.providerUserIds },
    getters: ['provider'],
    listers: [],
  },
  { collection: 'patients/p1/plans', getters: MEMBERS, listers: MEMBERS },
  { collection: 'patients/p1/recordRevisions', getters: ['provider'], listers: ['provider'] },
  { collection: 'users', getters: ['admin'], listers: ['admin'] },
  { collection: 'exercises', getters: ENROLLED_USERS, listers: ENROLLED_USERS },
  { collection: 'planTemplates', getters: ENROLLED_USERS, listers: ENROLLED_USERS },
  {
    collection: 'resources',
    fields: { isPublished: true, audience: 'both' },
    getters: ENROLLED_USERS,
    listers: PROVIDERS,
  },
  { collection: 'settings', id: 'study', getters: ENROLLED_USERS, listers: [] },
  { collection: 'auditEvents', getters: ['admin'], listers: ['admin'] },
  { collection: 'studyIds', getters: [], listers: [] },
  { collection: 'devices', fields: { userId: 'patient' }, getters: [], listers: [] },
])('$collection', ({ collection, fields = {}, getters, id = 'd1', listers }) => {
  const path = `${collection}/${id}`;

  test(`get is allowed for [${getters}]`, async () => {
    await writeAsServer(path, fields);

    expect(await listAllowedCallers((client) => client.get(path))).toEqual(getters);
  });

  test(`an unfiltered list is allowed for [${listers}]`, async () => {
    expect(await listAllowedCallers((client) => client.list({ collection }))).toEqual(listers);
  });

  test('nobody creates, updates or deletes a document', async () => {
    expect(await listAllowedCallers((client) => client.set(path, fields))).toEqual([]);

    await writeAsServer(path, fields);

    expect(await listAllowedCallers((client) => client.set(path, fields))).toEqual([]);
    expect(await listAllowedCallers((client) => client.delete(path))).toEqual([]);
  });
});

describe('own user document', () => {
  test.each(['patient', 'unenrolled', 'providerWithoutClaim', 'deactivatedProvider'])('%s reads it', async (caller) => {
    await assertSucceeds(getClient(caller).get(`users/${caller}`));
  });

  test('nobody writes their own role or admin flag', async () => {
    const fields = { role: 'provider', isAdmin: true, isActive: true };

    expect(await listAllowedCallers((client, caller) => client.set(`users/${caller}`, fields))).toEqual([]);
  });
});

describe.each(['patients', 'patientSummaries'])('%s by assignment', (collection) => {
  test("only that provider lists a provider's patients", async () => {
    const query = { collection, where: [['providerUserIds', 'array-contains', 'provider']] };
    const expected = collection === 'patients' ? ['provider', 'admin'] : ['provider'];

    expect(await listAllowedCallers((client) => client.list(query))).toEqual(expected);
  });
});

describe('resources by audience', () => {
  const createQuery = (audience) => ({
    collection: 'resources',
    where: [
      ['isPublished', '==', true],
      ['audience', 'in', [audience, 'both']],
    ],
  });

  test.each([
    ['patient', 'patients'],
    ['family', 'family'],
  ])('%s lists what is published for %s', async (caller, audience) => {
    await assertSucceeds(getClient(caller).list(createQuery(audience)));
  });

  test.each([
    ['patient', 'family'],
    ['family', 'patients'],
  ])('%s cannot list what is published for %s', async (caller, audience) => {
    await assertFails(getClient(caller).list(createQuery(audience)));
  });

  test.each([
    ['patient', 'family'],
    ['family', 'patients'],
  ])('%s cannot get a resource that is published for %s', async (caller, audience) => {
    await writeAsServer('resources/r1', { isPublished: true, audience });

    await assertFails(getClient(caller).get('resources/r1'));
  });

  test('only providers read an unpublished resource', async () => {
    await writeAsServer('resources/r1', { isPublished: false, audience: 'both' });

    expect(await listAllowedCallers((client) => client.get('resources/r1'))).toEqual(PROVIDERS);
  });
});

describe('with an ID token from before the change', () => {
  test('an unassigned provider loses the patient', async () => {
    await writeAsServer('patients/p1', { ...PATIENT, providerUserIds: ['unassignedProvider'] });

    await assertFails(getClient('provider').get('patients/p1'));
  });

  test('a former admin loses the roster', async () => {
    await writeAsServer('users/admin', { role: 'provider', isActive: true, isAdmin: false });

    await assertFails(getClient('admin').list({ collection: 'users' }));
  });
});

test('a sign-in in the second of a new temporary password has access', async () => {
  await writeAsServer('users/patient', { role: 'patient', isActive: true, sessionsRevokedAt: 0 });

  await assertSucceeds(getClient('patient').get('patients/p1'));
});
