import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';

import { HOST } from '../environments.js';
import { resolveProjectPath, resolveStatePath } from './paths.mjs';
import { waitForPort } from './ports.mjs';
import { runProcess, startProcess } from './processes.mjs';

const PUBLIC_DIRECTORY = 'dev/preview/public';
const EXPO_CLI_PATH = 'node_modules/expo/bin/cli';
const EXPO_VARIABLES = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
  // Without this, the CLI downloads the DevTools desktop shell and advertises Metro on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};
const CONTENT_TYPES = {
  '.bundle': 'text/javascript',
  '.css': 'text/css',
  '.html': 'text/html',
  '.svg': 'image/svg+xml',
};

// dev/preview/run-id.js reads this file.
const writeRunId = (directory) => writeFileSync(path.join(directory, 'run-id.txt'), randomUUID());

async function requestPreviewBundle(port) {
  const html = readFileSync(resolveProjectPath(PUBLIC_DIRECTORY, 'preview.html'), 'utf8');
  const [, bundlePath] = html.match(/src="(.+\.bundle.+)"/);
  const response = await fetch(`http://${HOST}:${port}${bundlePath}`);

  // The status is not checked: Metro prints a build error itself, and rebuilds once the file is fixed.
  await response.arrayBuffer();
}

/** Starts Metro for debug builds and the preview, and resolves once the preview's first bundle is built. */
export async function startMetro({ ports }) {
  writeRunId(resolveProjectPath(PUBLIC_DIRECTORY));
  startProcess({
    name: 'Metro',
    // ipv4first makes "localhost" bind 127.0.0.1, like the emulators.
    args: ['--dns-result-order=ipv4first', EXPO_CLI_PATH, 'start', '--localhost', `--port=${ports.preview}`],
    variables: EXPO_VARIABLES,
  });
  await waitForPort(ports.preview);
  await requestPreviewBundle(ports.preview);
}

async function exportPreview(outputDirectory, entryFile) {
  cpSync(resolveProjectPath(PUBLIC_DIRECTORY), outputDirectory, { recursive: true });
  writeRunId(outputDirectory);
  await runProcess({
    name: 'The preview export',
    args: [
      EXPO_CLI_PATH,
      'export:embed',
      ...['--platform', 'web', '--dev', 'false', '--minify', 'false', '--entry-file', entryFile],
      ...['--bundle-output', path.join(outputDirectory, 'dev/preview/index.bundle'), '--assets-dest', outputDirectory],
    ],
    variables: EXPO_VARIABLES,
  });
}

async function sendFile(directory, request, response) {
  // URL resolves dot segments, so filePath stays inside `directory`.
  const filePath = path.join(directory, new URL(request.url, `http://${HOST}`).pathname);
  const content = await readFile(filePath).catch(() => null);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';

  response.writeHead(content ? 200 : 404, { 'Content-Type': contentType }).end(content);
}

/** Builds entryFile in release mode, and serves it from this process as the preview page's script. */
export async function startStaticPreview(environment, entryFile = 'dev/preview/index.js') {
  const directory = resolveStatePath(environment, 'preview');
  const server = http.createServer((request, response) => sendFile(directory, request, response));

  await exportPreview(directory, entryFile);
  await once(server.listen(environment.ports.preview, HOST), 'listening');
}
