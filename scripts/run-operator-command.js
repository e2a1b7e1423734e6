import { initializeApp } from 'firebase-admin/app';
import { parseArgs } from 'node:util';

import { createS3UrlSigner } from '../functions/src/media/s3-url-signer.js';
import { createFirebaseDependencies } from '../functions/src/shared/firebase-dependencies.js';

function parseRequiredOptions(names) {
  const { values } = parseArgs({ options: Object.fromEntries(names.map((name) => [name, { type: 'string' }])) });

  if (names.some((name) => !values[name])) {
    throw new Error(`Required options: ${names.map((name) => `--${name} <value>`).join(' ')}`);
  }

  return values;
}

/** Runs command(context, options) on the project named by --project, with Application Default Credentials. */
export async function runOperatorCommand(optionNames, command) {
  try {
    const options = parseRequiredOptions(['project', ...optionNames]);
    const firebase = createFirebaseDependencies(initializeApp({ projectId: options.project }));

    await command({ ...firebase, urlSigner: createS3UrlSigner(process.env), now: Date.now() }, options);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
