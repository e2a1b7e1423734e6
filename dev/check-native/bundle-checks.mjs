import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { PLATFORMS } from './project.mjs';
import { buildReleaseBundle } from './release-bundle.mjs';

for (const platform of PLATFORMS) {
  describe(`${platform} release bundle`, () => {
    let bundle;

    before(async () => {
      bundle = await buildReleaseBundle(platform);
    });

    test('compiles to Hermes bytecode', (context) => {
      assert.ok(bundle.bytecodeBytes > 0);
      context.diagnostic(`${platform} bytecode: ${(bundle.bytecodeBytes / 1e6).toFixed(2)} MB`);
    });

    test('contains src/app.js', () => {
      assert.ok(bundle.sourcePaths.includes('src/app.js'));
    });

    test('contains no dev/ or tests/ file', () => {
      const developmentPaths = bundle.sourcePaths.filter((sourcePath) => /^(dev|tests)\//.test(sourcePath));

      assert.deepEqual(developmentPaths, []);
    });
  });
}
