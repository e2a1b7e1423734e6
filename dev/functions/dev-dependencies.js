import { initializeApp } from 'firebase-admin/app';

import { createFirebaseDependencies } from '../../functions/src/shared/firebase-dependencies.js';
import { createFakeUrlSigner } from '../media-server/fake-url-signer.js';
import { createFakeMessaging } from './fake-messaging.js';

/** Returns the handlers' dependencies for the emulators. Refuses any project that could be a real study. */
export function createDevDependencies(app = initializeApp({ projectId: process.env.GCLOUD_PROJECT })) {
  const { projectId } = app.options;

  if (!projectId?.startsWith('demo-')) {
    throw new Error(`The project id (GCLOUD_PROJECT) must start with "demo-", but is "${projectId}".`);
  }

  const firebaseDependencies = createFirebaseDependencies(app);

  return {
    ...firebaseDependencies,
    messaging: createFakeMessaging(firebaseDependencies.database),
    turnSettings: { TURN_SECRET: 'emulator', TURN_URLS: 'turn:127.0.0.1:23478', ...process.env },
    urlSigner: createFakeUrlSigner(process.env.FAKE_MEDIA_STORE_URL),
  };
}
