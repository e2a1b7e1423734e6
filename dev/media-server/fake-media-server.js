import { parseMediaKey } from '@bendwell/domain/media';
import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { createServer } from 'node:http';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import parseRange from 'range-parser';

import { hasValidSignature } from './fake-url-signer.js';

const SLOW_TRANSFER_MS = 4000;
const SLOW_CHUNK_COUNT = 20;
const STATUSES_BY_MODE = { fail: 503, refuse: 403 };

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Headers', '*'],
  ['Access-Control-Allow-Methods', '*'],
  ['Access-Control-Allow-Origin', '*'],
]);

const sendStatus = (response, status) => response.writeHead(status).end();

/** Returns a pipeline step that spreads `size` bytes over SLOW_TRANSFER_MS when `mode` is "slow". */
function createThrottle(mode, size) {
  const sliceSize = Math.ceil(size / SLOW_CHUNK_COUNT);

  async function* throttleChunks(chunks) {
    for await (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += sliceSize) {
        const slice = chunk.subarray(offset, offset + sliceSize);

        yield await delay((SLOW_TRANSFER_MS * slice.length) / size, slice);
      }
    }
  }

  return mode === 'slow' ? throttleChunks : (chunks) => chunks;
}

async function handlePut({ request, response, path, mode }) {
  if (request.headers['if-none-match'] === '*' && existsSync(path)) {
    return sendStatus(response, 412);
  }

  const partialPath = `${path}.${randomUUID()}.part`;
  const throttle = createThrottle(mode, Number(request.headers['content-length']));

  try {
    await mkdir(dirname(path), { recursive: true });
    await pipeline(request, throttle, createWriteStream(partialPath));
    await rename(partialPath, path);
  } finally {
    await rm(partialPath, { force: true });
  }

  return sendStatus(response, 200);
}

async function handleGet({ request, response, path, mode, contentType }) {
  if (!existsSync(path)) {
    return sendStatus(response, 404);
  }

  const { size } = await stat(path);
  const ranges = parseRange(size, request.headers.range ?? 'bytes=0-');

  if (!Array.isArray(ranges)) {
    return sendStatus(response, 416);
  }

  const [{ start, end }] = ranges;
  const length = end - start + 1;

  response.writeHead(request.headers.range ? 206 : 200, {
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'no-store',
    'Content-Length': length,
    'Content-Type': contentType,
    ...(request.headers.range && { 'Content-Range': `bytes ${start}-${end}/${size}` }),
  });

  return pipeline(createReadStream(path, { start, end }), createThrottle(mode, length), response);
}

async function handleDelete({ response, path }) {
  await rm(path, { force: true });

  return sendStatus(response, 204);
}

const HANDLERS_BY_METHOD = { DELETE: handleDelete, GET: handleGet, HEAD: handleGet, PUT: handlePut };

async function handleRequest(directory, request, response) {
  const url = new URL(request.url, 'http://localhost');
  const key = url.pathname.slice(1);
  const contentType = parseMediaKey(key)?.contentType;
  const mode = url.searchParams.get('mode');

  response.setHeaders(CORS_HEADERS);

  if (request.method === 'OPTIONS') {
    return sendStatus(response, 204);
  }

  if (!contentType || !hasValidSignature(request, url)) {
    return sendStatus(response, 403);
  }

  if (Object.hasOwn(STATUSES_BY_MODE, mode)) {
    return sendStatus(response, STATUSES_BY_MODE[mode]);
  }

  return HANDLERS_BY_METHOD[request.method]({ request, response, path: join(directory, key), mode, contentType });
}

/**
 * An object store that keeps its files in `directory`. A request's `mode` parameter ("slow", "fail" or "refuse")
 * applies to that request alone, so one device's setting affects no other.
 */
export const createFakeMediaServer = (directory) =>
  createServer((request, response) => {
    handleRequest(directory, request, response).catch((error) => response.destroy(error));
  });
