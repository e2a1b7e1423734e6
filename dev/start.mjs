import { ENVIRONMENTS, getPreviewUrl } from './environments.js';
import {
  getEmulatorLogPath,
  prepareEnvironment,
  seedDemoStudy,
  startBackend,
  startSchedules,
} from './runner/backend.mjs';
import { startMetro } from './runner/preview-servers.mjs';
import { runCommand, waitForInterrupt } from './runner/processes.mjs';
import { DEV_PASSWORD, LOGINS } from './seed/logins.js';

const environment = ENVIRONMENTS.dev;

function printSummary() {
  console.log(`
Bendwell is ready: ${getPreviewUrl(environment)}

Test logins, all with the password ${DEV_PASSWORD}
${Object.values(LOGINS)
  .map(({ email }) => `  ${email}`)
  .join('\n')}

On a phone: see docs/development.md
Emulator log: ${getEmulatorLogPath(environment)}
Press Ctrl-C to stop.
`);
}

runCommand(async () => {
  await prepareEnvironment(environment);
  await Promise.all([startBackend(environment).then(() => seedDemoStudy(environment)), startMetro(environment)]);
  startSchedules(environment);
  printSummary();
  await waitForInterrupt();
});
