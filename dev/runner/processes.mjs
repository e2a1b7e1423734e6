import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';

import { PROJECT_DIRECTORY } from './paths.mjs';

const STOP_TIMEOUT_MS = 20_000;
const LOG_TAIL_LINE_COUNT = 30;
const INTERRUPTED_EXIT_CODE = 130;

const runningChildren = new Set();
let isExiting = false;

// `detached` keeps the terminal's Ctrl-C from the child: the Firebase CLI skips its clean-up on a second signal.
function spawnChild({ args, command = process.execPath, cwd = PROJECT_DIRECTORY, logPath, variables }) {
  const output = logPath ? openSync(logPath, 'w') : 'inherit';
  const env = { ...process.env, ...variables };
  const child = spawn(command, args, { cwd, detached: true, env, stdio: ['ignore', output, output] });

  runningChildren.add(child);
  child.on('close', () => runningChildren.delete(child));
  child.on('error', exitWithError);

  return child;
}

async function stopChild(child) {
  const killTimer = setTimeout(() => process.kill(-child.pid, 'SIGKILL'), STOP_TIMEOUT_MS);

  process.kill(-child.pid, 'SIGINT');
  await once(child, 'close');
  clearTimeout(killTimer);
}

async function stopChildrenAndExit(exitCode) {
  if (!isExiting) {
    isExiting = true;

    // The interrupted command can start another child while the first ones are stopping.
    while (runningChildren.size > 0) {
      const children = [...runningChildren];

      runningChildren.clear();
      await Promise.allSettled(children.map(stopChild));
    }

    process.exit(exitCode);
  }
}

function exitWithError(error) {
  if (!isExiting) {
    console.error(`\n${error.message}`);
    stopChildrenAndExit(1);
  }
}

function createExitError({ logPath, name }, exitStatus) {
  const logLines = logPath ? readFileSync(logPath, 'utf8').split('\n').slice(-LOG_TAIL_LINE_COUNT) : [];

  return new Error([`${name} exited with status ${exitStatus}.`, ...logLines].join('\n'));
}

/**
 * Starts a long-lived process, whose exit fails the whole command.
 * options: { name, args, command = node, cwd, variables, logPath }. Without logPath, output goes to the terminal.
 */
export function startProcess(options) {
  spawnChild(options).on('exit', (code, signal) => exitWithError(createExitError(options, code ?? signal)));
}

/** Runs a process to its end, and rejects unless its exit code is 0. Takes the options of startProcess. */
export async function runProcess(options) {
  const [code, signal] = await once(spawnChild(options), 'close');

  if (code !== 0) {
    throw createExitError(options, code ?? signal);
  }
}

/** Runs `command`, and stops every child process when it ends, fails or is interrupted. */
export function runCommand(command) {
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
    process.on(signal, () => stopChildrenAndExit(INTERRUPTED_EXIT_CODE));
  }

  process.on('uncaughtException', exitWithError);
  command().then(() => stopChildrenAndExit(0), exitWithError);
}

/** Never settles: runCommand's signal handlers end the process. */
export const waitForInterrupt = () => new Promise(() => {});
