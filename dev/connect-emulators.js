import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { initializeFirebase } from '@/api/initialize-firebase';

import { HOST, PROJECT_ID } from './environments';

/** Returns the SDK instances that createFirebaseClient takes, connected to the emulators on `ports`. */
export function connectEmulators({ appName, authPersistence, ports }) {
  const config = { apiKey: 'emulator', projectId: PROJECT_ID };
  const instances = initializeFirebase({ appName, authPersistence, config });

  connectAuthEmulator(instances.auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(instances.firestore, HOST, ports.firestore);
  connectFirestoreLiteEmulator(instances.firestoreLite, HOST, ports.firestore);
  connectFunctionsEmulator(instances.functions, HOST, ports.functions);

  return instances;
}
