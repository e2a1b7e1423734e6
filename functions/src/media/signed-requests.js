import { DOWNLOAD_URL_LIFETIME_SEC } from '@bendwell/domain/media';

// The store checks the expiry when a request starts, so a slow upload can outlast it.
const UPLOAD_URL_LIFETIME_SEC = 5 * 60;

export const signDownloadUrl = (urlSigner, key) =>
  urlSigner.signUrl({ method: 'GET', key, lifetimeSec: DOWNLOAD_URL_LIFETIME_SEC });

/** Returns { url, headers } for a PUT of exactly `size` bytes. With isWriteOnce, it cannot replace an object. */
export async function signUploadRequest(urlSigner, { key, contentType, size, isWriteOnce }) {
  const headers = { 'Content-Type': contentType, ...(isWriteOnce && { 'If-None-Match': '*' }) };
  const url = await urlSigner.signUrl({
    method: 'PUT',
    key,
    // The HTTP client sets Content-Length itself, so it is signed but not returned.
    headers: { ...headers, 'Content-Length': String(size) },
    lifetimeSec: UPLOAD_URL_LIFETIME_SEC,
  });

  return { url, headers };
}
