import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export const PLATFORMS = ['android', 'ios'];

export const resolveProjectPath = (...segments) => path.resolve(import.meta.dirname, '../..', ...segments);

export const readProjectFile = (...segments) => readFileSync(resolveProjectPath(...segments), 'utf8');

/** Runs `command` in the project root and returns its stdout. Rejects on a non-zero exit code. */
export async function runCommand(command, args) {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: resolveProjectPath(),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    maxBuffer: MAX_OUTPUT_BYTES,
  });

  return stdout;
}

/** `scriptPath` is relative to node_modules. */
export const runPackageScript = (scriptPath, args) =>
  runCommand(process.execPath, [resolveProjectPath('node_modules', scriptPath), ...args]);
