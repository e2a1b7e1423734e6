import { encodeFields } from '@bendwell/domain/documents';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import * as sdk from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { buildQuery } from '../../src/api/build-query';

const createUser = (role, fields) => ({ role, displayName: `A ${role}`, isActive: true, isAdmin: false, ...fields });

// A caller's uid is its key here.
const USERS = {
  patient: createUser('patient'),
  family: createUser('family'),
  provider: createUser('provider'),
  otherPatient: createUser('patient'),
  otherFamily: createUser('family'),
  unassignedProvider: createUser('provider'),
  admin: createUser('provider', { isAdmin: true }),
  deactivatedProvider: createUser('provider', { isActive: false, isAdmin: true }),
  providerWithoutClaim: createUser('provider'),
};
const CLAIMS = {
  ...Object.fromEntries(Object.entries(USERS).map(([userId, { role }]) => [userId, { role }])),
  providerWithoutClaim: {},
  deletedFamily: { role: 'family' },
  unenrolled: {},
};
const CALLERS = [...Object.keys(CLAIMS), 'signedOut'];

export const MEMBERS = ['patient', 'family', 'provider'];
export const ENROLLED_USERS = [...MEMBERS, 'otherPatient', 'otherFamily', 'unassignedProvider', 'admin'];

// The lists keep the callers who have lost access, to show that their user document or claim alone denies them.
export const PATIENT = {
  userId: 'patient',
  familyUserIds: ['family', 'deletedFamily'],
  providerUserIds: ['provider', 'deactivatedProvider', 'providerWithoutClaim'],
  status: 'active',
  statusChangedAt: 0,
};
export const SERVER_TIME = sdk.serverTimestamp();

let environment;
const firestoreByCaller = {};

const createClient = (firestore) => ({
  get: (path) => sdk.getDocFromServer(sdk.doc(firestore, path)),
  list: (query) => sdk.getDocsFromServer(buildQuery(sdk, firestore, query)),
  set: (path, fields) => sdk.setDoc(sdk.doc(firestore, path), encodeFields(fields)),
  delete: (path) => sdk.deleteDoc(sdk.doc(firestore, path)),
});

export const getClient = (caller) => createClient(firestoreByCaller[caller]);

const runAsServer = (operation) =>
  environment.withSecurityRulesDisabled((context) => operation(createClient(context.firestore())));

export const writeAsServer = (path, fields) => runAsServer((server) => server.set(path, fields));

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }

    return false;
  }
}

/** Runs operation(client, caller) as every kind of caller, and returns those whom the rules allow. */
export async function listAllowedCallers(operation) {
  const results = await Promise.all(CALLERS.map((caller) => isAllowed(operation(getClient(caller), caller))));

  return CALLERS.filter((caller, index) => results[index]);
}

/** Returns the callers who can write buildFields(caller) over storedFields, or create it when those are absent. */
export async function listAllowedWriters(path, buildFields, storedFields) {
  const resetDocument = () =>
    runAsServer((server) => (storedFields ? server.set(path, storedFields) : server.delete(path)));
  const allowedCallers = [];

  await resetDocument();

  for (const caller of CALLERS) {
    if (await isAllowed(getClient(caller).set(path, buildFields(caller, USERS[caller])))) {
      allowedCallers.push(caller);
      await resetDocument();
    }
  }

  return allowedCallers;
}

/** Gives the test file a project of its own. Each test starts with USERS, and PATIENT at patients/p1. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs every denied write.
    sdk.setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });

    for (const [caller, claims] of Object.entries(CLAIMS)) {
      firestoreByCaller[caller] = environment.authenticatedContext(caller, claims).firestore();
    }

    firestoreByCaller.signedOut = environment.unauthenticatedContext().firestore();
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await runAsServer((server) =>
      Promise.all([
        server.set('patients/p1', PATIENT),
        ...Object.entries(USERS).map(([userId, user]) => server.set(`users/${userId}`, user)),
      ]),
    );
  });

  afterAll(() => environment.cleanup());
}
