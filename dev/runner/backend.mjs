import { mkdirSync, readFileSync, rmSync } from 'node:fs';

import { getEmulatorVariables, PROJECT_ID } from '../environments.js';
import { writeEmulatorConfig } from './emulator-config.mjs';
import { resolveStatePath } from './paths.mjs';
import { assertPortsAreFree, waitForPort } from './ports.mjs';
import { assertEmulatorPrerequisites } from './prerequisites.mjs';
import { runProcess, startProcess } from './processes.mjs';
import { waitUntil } from './wait-until.mjs';

const getBackendVariables = (environment) => ({
  ...getEmulatorVariables(environment),
  FAKE_MEDIA_STORE_DIRECTORY: resolveStatePath(environment, 'media'),
});

export const getEmulatorLogPath = (environment) => resolveStatePath(environment, 'emulators.log');

async function startEmulators(environment) {
  const logPath = getEmulatorLogPath(environment);
  const readLog = () => readFileSync(logPath, 'utf8');

  writeEmulatorConfig(environment);
  startProcess({
    name: 'The Firebase CLI',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      // Runs every function in one process. The default is a cold start for each function and each concurrent call.
      `--inspect-functions=${environment.ports.functionsInspector}`,
    ],
    cwd: resolveStatePath(environment),
    logPath,
    variables: {
      ...getBackendVariables(environment),
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      NO_UPDATE_NOTIFIER: '1',
      // The CLI posts its status to an editor extension's port; this sends it to the CLI's own hub.
      VSCODE_WEBHOOK_PORT: environment.ports.hub,
      // Separate CLI settings also keep the developer's Firebase login away from emulated functions.
      XDG_CONFIG_HOME: resolveStatePath(environment),
    },
  });
  await waitUntil(() => readLog().includes('All emulators ready'), `the emulators (see ${logPath})`);

  if (readLog().includes('Failed to load function definition')) {
    throw new Error(`dev/functions/index.js did not load.\n${readLog()}`);
  }
}

async function startMediaServer(environment) {
  startProcess({
    name: 'The fake media server',
    args: ['dev/media-server/index.js'],
    variables: getBackendVariables(environment),
  });
  await waitForPort(environment.ports.media);
}

/** Checks the prerequisites and ports, and deletes the previous run's state. */
export async function prepareEnvironment(environment) {
  assertEmulatorPrerequisites();
  await assertPortsAreFree(environment);
  rmSync(resolveStatePath(environment), { force: true, recursive: true });
  mkdirSync(resolveStatePath(environment, 'media'), { recursive: true });
}

/** Starts empty Auth, Firestore and Functions emulators, and the fake media server. */
export async function startBackend(environment) {
  console.log('Starting the emulators...');
  await Promise.all([startEmulators(environment), startMediaServer(environment)]);
}

export function seedDemoStudy(environment) {
  console.log('Seeding the demo study...');
  return runProcess({ name: 'The seed', args: ['dev/seed/index.js'], variables: getBackendVariables(environment) });
}

export function startSchedules(environment) {
  startProcess({
    name: 'The schedule runner',
    args: ['dev/functions/run-schedules.js'],
    variables: getBackendVariables(environment),
  });
}
