import { getChromiumPath } from '../browser/launch-browser.mjs';
import { ENVIRONMENTS } from '../environments.js';
import { prepareEnvironment, seedDemoStudy, startBackend, startSchedules } from './backend.mjs';
import { startStaticPreview } from './preview-servers.mjs';

/** Starts seeded emulators and a release-mode preview on the e2e ports, and returns that environment. */
export async function startE2eEnvironment() {
  const environment = ENVIRONMENTS.e2e;

  console.log(`Browser: ${getChromiumPath()}`);
  await prepareEnvironment(environment);
  await Promise.all([
    startBackend(environment).then(() => seedDemoStudy(environment)),
    startStaticPreview(environment),
  ]);
  startSchedules(environment);

  return environment;
}
