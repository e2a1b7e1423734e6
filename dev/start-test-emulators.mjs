import { ENVIRONMENTS } from './environments.js';
import { getEmulatorLogPath, prepareEnvironment, startBackend } from './runner/backend.mjs';
import { runCommand, waitForInterrupt } from './runner/processes.mjs';

runCommand(async () => {
  await prepareEnvironment(ENVIRONMENTS.test);
  await startBackend(ENVIRONMENTS.test);
  console.log(`Ready for "npx jest". Emulator log: ${getEmulatorLogPath(ENVIRONMENTS.test)}\nPress Ctrl-C to stop.`);
  await waitForInterrupt();
});
