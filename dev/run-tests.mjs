import { ENVIRONMENTS } from './environments.js';
import { prepareEnvironment, startBackend } from './runner/backend.mjs';
import { runCommand, runProcess } from './runner/processes.mjs';

runCommand(async () => {
  await prepareEnvironment(ENVIRONMENTS.test);
  await startBackend(ENVIRONMENTS.test);
  await runProcess({ name: 'Jest', args: ['node_modules/jest/bin/jest.js', ...process.argv.slice(2)] });
});
