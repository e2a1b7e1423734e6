import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { resolveProjectPath, runCommand, runPackageScript } from './project.mjs';

const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = resolveProjectPath('node_modules/hermes-compiler/hermesc', HERMES_DIRECTORY, 'hermesc');

/**
 * Bundles index.js for `platform` ("android" or "ios") and compiles it to Hermes bytecode, as a release build does.
 * Returns { bytecodeBytes, sourcePaths }, with each path relative to the project root.
 */
export async function buildReleaseBundle(platform) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'bendwell-bundle-'));
  const bundlePath = path.join(outputDirectory, 'main.js');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  const sourceMapPath = path.join(outputDirectory, 'main.map');

  try {
    await runPackageScript('expo/bin/cli', [
      'export:embed',
      ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ]);
    await runCommand(HERMES_COMPILER, [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ]);

    const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
    const { size } = await stat(bytecodePath);

    return { bytecodeBytes: size, sourcePaths: sources.map((source) => source.replace(/^\//, '')) };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
