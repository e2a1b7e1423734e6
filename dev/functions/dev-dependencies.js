import { initializeApp } from 'firebase-admin/app';

import { createFirebaseDependencies } from '../../functions/src/shared/firebase-dependencies.js';
import { createFakeUrlSigner } from '../media-server/fake-url-signer.js';

/** Returns the handlers' dependencies for the emulators. Refuses any project that could be a real study. */
export function createDevDependencies(projectId = process.env.GCLOUD_PROJECT) {
  if (!projectId?.startsWith('demo-')) {
    throw new Error(`GCLOUD_PROJECT must start with "demo-", but is "${projectId}".`);
  }

  return {
    ...createFirebaseDependencies(initializeApp({ projectId })),
    urlSigner: createFakeUrlSigner(process.env.FAKE_MEDIA_STORE_URL),
  };
}
