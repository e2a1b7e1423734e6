import { mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { HOST } from '../environments.js';
import { resolveProjectPath, resolveStatePath } from './paths.mjs';

const EMULATOR_NAMES = ['auth', 'eventarc', 'functions', 'hub', 'logging', 'tasks'];

function writeJson(filePath, value) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value, null, 2));
}

const createFirebaseConfig = ({ ports }) => ({
  emulators: {
    ...Object.fromEntries(EMULATOR_NAMES.map((name) => [name, { host: HOST, port: ports[name] }])),
    firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    // Each rules and functions test file has a project id of its own.
    singleProjectMode: false,
    ui: { enabled: false },
  },
  firestore: { rules: resolveProjectPath('firestore.rules') },
  functions: { source: 'functions' },
});

// The emulator reloads only for changes inside its source directory, so that directory links to both code trees.
function writeFunctionsSource(sourceDirectory) {
  const { engines } = JSON.parse(readFileSync(resolveProjectPath('functions/package.json'), 'utf8'));

  writeJson(path.join(sourceDirectory, 'package.json'), {
    dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
    engines,
    main: 'entry/index.js',
  });
  symlinkSync(resolveProjectPath('dev/functions'), path.join(sourceDirectory, 'entry'));
  symlinkSync(resolveProjectPath('functions'), path.join(sourceDirectory, 'handlers'));
}

/** Writes the Firebase CLI's project directory and settings for `environment`. */
export function writeEmulatorConfig(environment) {
  writeJson(resolveStatePath(environment, 'firebase.json'), createFirebaseConfig(environment));
  writeFunctionsSource(resolveStatePath(environment, 'functions'));
  // A recent motd.fetched stops the CLI from requesting its message of the day.
  writeJson(resolveStatePath(environment, 'configstore/firebase-tools.json'), { motd: { fetched: Date.now() } });
}
