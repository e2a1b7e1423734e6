import { ENVIRONMENTS, getEmulatorVariables } from './environments.js';
import { prepareEnvironment, startBackend } from './runner/backend.mjs';
import { startStaticPreview } from './runner/preview-servers.mjs';
import { runCommand, runProcess } from './runner/processes.mjs';

const environment = ENVIRONMENTS.e2e;

runCommand(async () => {
  await prepareEnvironment(environment);
  await Promise.all([startBackend(environment), startStaticPreview(environment, 'tests/calls/participant-page.js')]);
  await runProcess({
    name: 'The test runner',
    args: ['--test-reporter=spec', ...process.argv.slice(2), 'tests/calls/webrtc.test.mjs'],
    variables: getEmulatorVariables(environment),
  });
});
