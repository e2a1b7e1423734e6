import { createHmac } from 'node:crypto';

const SIGNING_KEY = 'fake-media-store';

const computeSignature = ({ method, key, expiresAt, headerValues }) =>
  createHmac('sha256', SIGNING_KEY)
    .update(JSON.stringify([method, key, expiresAt, headerValues]))
    .digest('hex');

/** Stands in for createS3UrlSigner, and signs URLs for the fake media server at storeUrl. */
export const createFakeUrlSigner = (storeUrl) => ({
  async signUrl({ method, key, headers = {}, lifetimeSec }) {
    const url = new URL(key, storeUrl);
    const expiresAt = Date.now() + lifetimeSec * 1000;

    Object.keys(headers).forEach((name) => url.searchParams.append('header', name.toLowerCase()));
    url.searchParams.set('expiresAt', expiresAt);
    url.searchParams.set(
      'signature',
      computeSignature({ method, key, expiresAt, headerValues: Object.values(headers) }),
    );

    return url.href;
  },
});

export function hasValidSignature({ method, headers }, { pathname, searchParams }) {
  const expiresAt = Number(searchParams.get('expiresAt'));
  const headerValues = searchParams.getAll('header').map((name) => headers[name]);
  const expectedSignature = computeSignature({ method, key: pathname.slice(1), expiresAt, headerValues });

  return Date.now() <= expiresAt && searchParams.get('signature') === expectedSignature;
}
