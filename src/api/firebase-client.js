import { decodeSnapshot, encodeFields } from '@bendwell/domain/documents';
import { onAuthStateChanged, sendPasswordResetEmail, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import * as realtimeSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { applySnapshot } from '@/api/apply-snapshot';
import { buildQuery } from '@/api/build-query';
import { applyTimeout } from '@/utils/apply-timeout';

const REQUEST_TIMEOUT_MS = 15_000;
const CALLABLE_TIMEOUT_MS = 45_000;
// functions/index.js exports its functions as a group with this name, which prefixes each deployed name.
const FUNCTION_GROUP = 'study';

const limitRequest = (request) => applyTimeout(request, REQUEST_TIMEOUT_MS);

const createAuthMethods = (auth) => ({
  /** Calls onChange with the uid or null, first when the stored sign-in has been restored. */
  subscribeToUserId: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),

  async signIn(email, password) {
    const { user } = await limitRequest(signInWithEmailAndPassword(auth, email, password));

    return user.uid;
  },

  signOut: () => signOut(auth),

  sendPasswordReset: (email) => limitRequest(sendPasswordResetEmail(auth, email)),

  /** Returns the new token's issue time, which is the server's clock. */
  async refreshToken() {
    const { issuedAtTime } = await limitRequest(auth.currentUser.getIdTokenResult(true));

    return Date.parse(issuedAtTime);
  },
});

// Requests use the lite SDK, because the full SDK queues a write while offline and never rejects it.
const createRequestMethods = (firestore) => ({
  readDocument: async (path) => decodeSnapshot(await limitRequest(liteSdk.getDoc(liteSdk.doc(firestore, path)))),

  async readDocuments(query) {
    const snapshot = await limitRequest(liteSdk.getDocs(buildQuery(liteSdk, firestore, query)));

    return snapshot.docs.map(decodeSnapshot);
  },

  async countDocuments(query) {
    const snapshot = await limitRequest(liteSdk.getCount(buildQuery(liteSdk, firestore, query)));

    return snapshot.data().count;
  },

  /** Replaces the document. The field named by serverTimeField takes the server's time. */
  writeDocument(path, fields, { serverTimeField } = {}) {
    const serverFields = serverTimeField ? { [serverTimeField]: liteSdk.serverTimestamp() } : {};

    return limitRequest(liteSdk.setDoc(liteSdk.doc(firestore, path), { ...encodeFields(fields), ...serverFields }));
  },
});

const createListenerMethods = (firestore) => ({
  /** `query` is a buildQuery descriptor or { document: path }. onDocuments receives every matching document. */
  subscribeToDocuments(query, onDocuments, onError) {
    const source = query.document
      ? realtimeSdk.doc(firestore, query.document)
      : buildQuery(realtimeSdk, firestore, query);
    let documents = [];

    const handleSnapshot = (snapshot) => {
      documents = applySnapshot(documents, snapshot);

      // Offline, the first cached snapshot is empty and would erase the local copy.
      if (!snapshot.metadata.fromCache) {
        onDocuments(documents);
      }
    };

    return realtimeSdk.onSnapshot(source, { includeMetadataChanges: true }, handleSnapshot, onError);
  },

  /** Reopens the listeners' stream now, instead of after the SDK's own back-off. */
  async reconnectListeners() {
    await realtimeSdk.disableNetwork(firestore);
    await realtimeSdk.enableNetwork(firestore);
  },
});

/** Returns the `firebase` service. Documents are plain objects with `id`, and every request has a timeout. */
export const createFirebaseClient = ({ auth, firestore, firestoreLite, functions }) => ({
  ...createAuthMethods(auth),
  ...createRequestMethods(firestoreLite),
  ...createListenerMethods(firestore),

  async callFunction(name, input, { timeoutMs = CALLABLE_TIMEOUT_MS } = {}) {
    const callable = httpsCallable(functions, `${FUNCTION_GROUP}-${name}`, { timeout: timeoutMs });
    // The SDK's timeout starts only after it has obtained an ID token.
    const { data } = await applyTimeout(callable(input), timeoutMs);

    return data;
  },
});
