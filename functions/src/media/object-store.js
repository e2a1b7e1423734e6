import { mediaKeySchema, parseMediaKey } from '@bendwell/domain/media';

import { createRefusal } from '../shared/refusals.js';

const URL_LIFETIME_SEC = 60;
const REQUEST_TIMEOUT_MS = 15_000;
const PUT_TIMEOUT_MS = 120_000;
// A store answers 403 for an absent object when the access key may not list the bucket.
const ABSENT_OBJECT_STATUSES = [403, 404];

const createStoreError = (message) => createRefusal('unavailable', message, 'media.storeUnavailable');

async function sendRequest(urlSigner, { method, key, headers, body, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const url = await urlSigner.signUrl({
    method,
    key: mediaKeySchema.parse(key),
    headers,
    lifetimeSec: URL_LIFETIME_SEC,
  });

  try {
    return await fetch(url, { method, headers, body, signal: AbortSignal.timeout(timeoutMs) });
  } catch (error) {
    throw createStoreError(`Object store ${method} failed: ${error.cause?.code ?? error.name}.`);
  }
}

function requireSuccess(response) {
  if (!response.ok) {
    throw createStoreError(`The object store responded with status ${response.status}.`);
  }
}

/** Stores `body`, a Uint8Array or Blob, with the content type that the extension of `key` names. */
export async function putObject(urlSigner, key, body) {
  const headers = { 'Content-Type': parseMediaKey(key)?.contentType };

  requireSuccess(await sendRequest(urlSigner, { method: 'PUT', key, headers, body, timeoutMs: PUT_TIMEOUT_MS }));
}

/** Succeeds when the object does not exist. */
export async function removeObject(urlSigner, key) {
  requireSuccess(await sendRequest(urlSigner, { method: 'DELETE', key }));
}

/** Returns the size in bytes, or null when the store shows no such object. */
export async function getObjectSize(urlSigner, key) {
  const response = await sendRequest(urlSigner, { method: 'HEAD', key });

  if (ABSENT_OBJECT_STATUSES.includes(response.status)) {
    return null;
  }

  requireSuccess(response);

  return Number(response.headers.get('Content-Length'));
}
