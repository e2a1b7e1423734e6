import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of the first of `names` that is on PATH, or undefined. */
export function findExecutable(...names) {
  const directories = process.env.PATH.split(path.delimiter);

  return names.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(existsSync);
}

export function assertEmulatorPrerequisites() {
  if (!findExecutable('firebase')) {
    throw new Error('The Firebase CLI ("firebase") is not on PATH. See https://firebase.google.com/docs/cli.');
  }

  // macOS has a "java" stub on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('"java -version" failed. The Firestore emulator needs a Java runtime on PATH.');
  }
}
