import { encodeFields } from '@bendwell/domain/documents';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import * as sdk from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { buildQuery } from '../../src/api/build-query';

const createUser = (role, fields) => ({
  role,
  displayName: `A ${role}`,
  isActive: true,
  isAdmin: false,
  sessionsRevokedAt: null,
  ...fields,
});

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
  // A mock token's sign-in time is 0.
  revokedProvider: createUser('provider', { isAdmin: true, sessionsRevokedAt: 1000 }),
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
  providerUserIds: ['provider', 'deactivatedProvider', 'providerWithoutClaim', 'revokedProvider'],
  status: 'active',
  statusChangedAt: 0,
};
export const SERVER_TIME = sdk.serverTimestamp();

let environment;
let serverFirestore;
const firestoreByCaller = {};

const createClient = (firestore) => ({
  get: (path) => sdk.getDoc(sdk.doc(firestore, path)),
  list: (query) => sdk.getDocs(buildQuery(sdk, firestore, query)),
  set: (path, fields) => sdk.setDoc(sdk.doc(firestore, path), encodeFields(fields)),
  delete: (path) => sdk.deleteDoc(sdk.doc(firestore, path)),
});

export const getClient = (caller) => createClient(firestoreByCaller[caller]);

export const writeAsServer = (path, fields) => createClient(serverFirestore).set(path, fields);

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
    storedFields ? writeAsServer(path, storedFields) : createClient(serverFirestore).delete(path);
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

// The app's requests use the lite SDK too. The full SDK would open a new stream after each denied write.
function connectFirestore(mockUserToken) {
  const { emulators, projectId } = environment;
  const firestore = sdk.getFirestore(initializeApp({ projectId }, randomUUID()));

  sdk.connectFirestoreEmulator(firestore, emulators.firestore.host, emulators.firestore.port, { mockUserToken });

  return firestore;
}

/** Gives the test file a project of its own. Each test starts with USERS, and PATIENT at patients/p1. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs every denied request.
    sdk.setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });

    for (const [caller, claims] of Object.entries(CLAIMS)) {
      firestoreByCaller[caller] = connectFirestore({ ...claims, sub: caller });
    }

    firestoreByCaller.signedOut = connectFirestore();
    // The emulator applies no rules to this token.
    serverFirestore = connectFirestore('owner');
  });

  beforeEach(async () => {
    const batch = sdk.writeBatch(serverFirestore);
    const addDocument = (path, fields) => batch.set(sdk.doc(serverFirestore, path), encodeFields(fields));

    addDocument('patients/p1', PATIENT);
    Object.entries(USERS).forEach(([userId, user]) => addDocument(`users/${userId}`, user));
    await environment.clearFirestore();
    await batch.commit();
  });

  afterAll(() => Promise.all([environment.cleanup(), ...getApps().map(deleteApp)]));
}
