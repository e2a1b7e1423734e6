import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { launchBrowser } from '../browser/launch-browser.mjs';
import { ENVIRONMENTS } from '../environments.js';
import { startE2eEnvironment } from '../runner/e2e-environment.mjs';
import { resolveProjectPath } from '../runner/paths.mjs';
import { runCommand } from '../runner/processes.mjs';
import { captureScene } from './capture-scene.mjs';
import { loadScenes } from './load-scenes.mjs';
import { selectVariants } from './variants.mjs';

const MAX_WORKER_COUNT = 3;
const OPTIONS = {
  dev: { default: false, type: 'boolean' },
  variants: { default: 'phone,small,dark,large-text', type: 'string' },
};

runCommand(async () => {
  const { positionals: filters, values: options } = parseArgs({ allowPositionals: true, options: OPTIONS });
  const scenes = await loadScenes(filters);
  const variants = selectVariants(options.variants.split(','));
  const environment = options.dev ? ENVIRONMENTS.dev : await startE2eEnvironment();
  const browser = await launchBrowser();
  const outputDirectory = resolveProjectPath('out/screenshots');
  let failureCount = 0;

  // The workers share one iterator, so each scene is captured once.
  async function captureScenes(pendingScenes) {
    for (const scene of pendingScenes) {
      const errors = await captureScene(scene, { browser, environment, outputDirectory, variants });

      console.log([`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${scene.id}`, ...errors].join('\n  '));
      failureCount += errors.length === 0 ? 0 : 1;
    }
  }

  await Promise.all(Array(Math.min(availableParallelism(), MAX_WORKER_COUNT)).fill(scenes.values()).map(captureScenes));
  await browser.close();
  console.log(`Screenshots are in ${outputDirectory}`);

  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${scenes.length} scenes failed.`);
  }
});
