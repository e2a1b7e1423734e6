import { readdirSync } from 'node:fs';

import { startE2eEnvironment } from './runner/e2e-environment.mjs';
import { resolveProjectPath } from './runner/paths.mjs';
import { runCommand, runProcess } from './runner/processes.mjs';

const [filter = ''] = process.argv.slice(2);

runCommand(async () => {
  const testPaths = readdirSync(resolveProjectPath('tests/e2e'))
    .filter((fileName) => fileName.endsWith('.test.mjs') && fileName.includes(filter))
    .map((fileName) => `tests/e2e/${fileName}`);

  if (testPaths.length === 0) {
    throw new Error(`No file name in tests/e2e contains "${filter}".`);
  }

  await startE2eEnvironment();
  await runProcess({
    name: 'The test runner',
    // The files share one seeded study, so they run one at a time.
    args: ['--test', '--test-concurrency=1', '--test-reporter=spec', ...testPaths],
  });
});
