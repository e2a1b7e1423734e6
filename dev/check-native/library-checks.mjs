import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';

import { assertIncludesAll } from './assert-includes-all.mjs';
import { PLATFORMS, readProjectFile, resolveProjectPath, runPackageScript } from './project.mjs';

const dependencyNames = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies);

const hasNativeCode = (name) =>
  PLATFORMS.some((platform) => existsSync(resolveProjectPath('node_modules', name, platform)));

function readCodegenName(name) {
  const { codegenConfig } = JSON.parse(readProjectFile('node_modules', name, 'package.json'));

  return codegenConfig?.includesGeneratedCode ? undefined : codegenConfig?.name;
}

async function runAutolinking(command, platform) {
  return JSON.parse(await runPackageScript('expo/bin/autolinking', [command, '--json', '--platform', platform]));
}

async function listLinkedPackages(platform) {
  const { dependencies } = await runAutolinking('react-native-config', platform);
  const { modules } = await runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);

  return [
    ...Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]),
    ...modules.map(({ packageName }) => packageName),
  ];
}

async function listCodegenFileNames(platform) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'bendwell-codegen-'));
  const args = ['--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory];

  try {
    await runPackageScript('react-native/scripts/generate-codegen-artifacts.js', args);
    return (await readdir(outputDirectory, { recursive: true })).map((filePath) => path.basename(filePath));
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

for (const platform of PLATFORMS) {
  describe(`${platform} libraries`, () => {
    test('every dependency with native code autolinks', async () => {
      assertIncludesAll(await listLinkedPackages(platform), dependencyNames.filter(hasNativeCode));
    });

    test('codegen generates the interface of every dependency that needs one', async () => {
      // A module's output is <name>JSI.h, and a component's is a directory <name>.
      const generatedNames = (await listCodegenFileNames(platform)).map((name) => name.replace(/JSI\.h$/, ''));

      assertIncludesAll(generatedNames, dependencyNames.map(readCodegenName).filter(Boolean));
    });
  });
}
