import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

/** Returns the SDK instances that createFirebaseClient takes. */
export function initializeFirebase({ appName, authPersistence, config, functionsRegion }) {
  const app = initializeApp(config, appName);

  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app, functionsRegion),
  };
}
