import { rmSync } from 'node:fs';
import path from 'node:path';

import { openPreview } from '../browser/open-preview.mjs';
import { findLayoutFaults } from './find-layout-faults.mjs';
import { applyVariant } from './variants.mjs';

/** Runs the scene's steps once and captures each variant. Returns its failed step and console output as text. */
export async function captureScene(scene, { browser, environment, outputDirectory, variants }) {
  const { expectedConsole, fault, id, login, steps } = scene;
  const getImagePath = (suffix) => path.join(outputDirectory, `${id}.${suffix}.png`);
  const preview = await openPreview(browser, { environment, fault, login });
  const errors = [];

  rmSync(getImagePath('failed'), { force: true });

  try {
    await steps?.(preview);

    for (const variant of variants) {
      await applyVariant(preview, variant);
      await preview.page.screenshot({ path: getImagePath(variant.name) });
      errors.push(...(await preview.page.evaluate(findLayoutFaults)).map((message) => `${variant.name}: ${message}`));
    }
  } catch (error) {
    errors.push(error.message, `See ${getImagePath('failed')}`);
    await preview.page.screenshot({ path: getImagePath('failed') });
  }

  errors.push(...new Set(preview.consoleMessages.filter((message) => !expectedConsole?.test(message))));
  // Closing the page sends the app to the background, which would record Learn as seen for every later scene.
  await preview.setOnline(false);
  await preview.close();

  return errors;
}
