import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { defineString } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { createFunctions } from './src/create-functions.js';
import { createS3UrlSigner } from './src/media/s3-url-signer.js';
import { createFirebaseDependencies } from './src/shared/firebase-dependencies.js';

const region = defineString('FUNCTIONS_REGION', {
  description: 'The region to run in, such as europe-west2. The app is built with the same value.',
});

// A new project's Cloud Run quota can refuse the default maxInstances, and one instance serves 80 requests at once.
setGlobalOptions({ maxInstances: 10, memory: '512MiB', region });

const app = initializeApp();

// The name of this export prefixes each deployed name, as in "study-savePlan".
export const study = createFunctions({
  ...createFirebaseDependencies(app),
  messaging: getMessaging(app),
  turnSettings: process.env,
  urlSigner: createS3UrlSigner(process.env),
});
