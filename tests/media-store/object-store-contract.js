import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { getObjectSize, putObject, removeObject } from '../../functions/src/media/object-store';
import { signDownloadUrl, signUploadRequest } from '../../functions/src/media/signed-requests';

const BODY = '0123456789';
const HOUR_MS = 3_600_000;

const sendUpload = ({ url, headers }, body) => fetch(url, { method: 'PUT', headers, body });

const removeSignature = (url) => url.split('?')[0];

async function signOneHourAgo(signRequest) {
  jest.useFakeTimers({ now: Date.now() - HOUR_MS });

  return signRequest().finally(() => jest.useRealTimers());
}

/** Defines the tests that every object store must pass with its signer. */
export function defineObjectStoreContract(urlSigner) {
  let key;

  const signUpload = (options) =>
    signUploadRequest(urlSigner, { key, contentType: 'video/mp4', size: BODY.length, ...options });
  const storeBody = () => putObject(urlSigner, key, Buffer.from(BODY));
  const downloadObject = async (options) => fetch(await signDownloadUrl(urlSigner, key), options);
  const downloadText = async () => (await downloadObject()).text();

  beforeEach(() => {
    key = `exercises/contract-test/${randomUUID()}.mp4`;
  });

  afterEach(() => removeObject(urlSigner, key));

  it('serves an uploaded file with its content type', async () => {
    await sendUpload(await signUpload(), BODY);
    const response = await downloadObject();

    expect(response.headers.get('Content-Type')).toBe('video/mp4');
    expect(await response.text()).toBe(BODY);
  });

  it('serves a file that the server put', async () => {
    await storeBody();

    expect(await downloadText()).toBe(BODY);
  });

  it('serves a byte range', async () => {
    await storeBody();
    const response = await downloadObject({ headers: { Range: 'bytes=2-5' } });

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe('bytes 2-5/10');
    expect(await response.text()).toBe('2345');
  });

  it('reports the size of a stored file', async () => {
    await storeBody();

    expect(await getObjectSize(urlSigner, key)).toBe(10);
  });

  it.each([
    ['longer', `${BODY}0`],
    ['shorter', '012'],
  ])('refuses a body that is %s than the signed length', async (description, body) => {
    const response = await sendUpload(await signUpload(), body);

    expect(response.status).toBe(403);
    expect(await getObjectSize(urlSigner, key)).toBeNull();
  });

  it('refuses a content type other than the signed one', async () => {
    const { url } = await signUpload();
    const response = await sendUpload({ url, headers: { 'Content-Type': 'text/html' } }, BODY);

    expect(response.status).toBe(403);
  });

  it('keeps the first file when a write-once URL is used twice', async () => {
    const request = await signUpload({ isWriteOnce: true });

    await sendUpload(request, BODY);
    const response = await sendUpload(request, 'abcdefghij');

    expect(response.status).toBe(412);
    expect(await downloadText()).toBe(BODY);
  });

  it('refuses a write-once URL without its If-None-Match header', async () => {
    const { url } = await signUpload({ isWriteOnce: true });
    const response = await sendUpload({ url, headers: { 'Content-Type': 'video/mp4' } }, BODY);

    expect(response.status).toBe(403);
  });

  it('refuses an expired download URL', async () => {
    await storeBody();
    const response = await fetch(await signOneHourAgo(() => signDownloadUrl(urlSigner, key)));

    expect(response.status).toBe(403);
  });

  it('refuses an expired upload URL', async () => {
    const response = await sendUpload(await signOneHourAgo(signUpload), BODY);

    expect(response.status).toBe(403);
  });

  it('refuses an unsigned download', async () => {
    await storeBody();
    const response = await fetch(removeSignature(await signDownloadUrl(urlSigner, key)));

    expect(response.status).toBe(403);
  });

  it('refuses an unsigned upload', async () => {
    const { url, headers } = await signUpload();
    const response = await sendUpload({ url: removeSignature(url), headers }, BODY);

    expect(response.status).toBe(403);
  });

  it('refuses the signature of another key', async () => {
    const otherKey = 'exercises/contract-test/other.mp4';
    const otherUrl = await signDownloadUrl(urlSigner, otherKey);

    await storeBody();
    const response = await fetch(otherUrl.replace(otherKey, key));

    expect(response.status).toBe(403);
  });

  it('refuses to delete with a download URL', async () => {
    await storeBody();
    const response = await downloadObject({ method: 'DELETE' });

    expect(response.status).toBe(403);
  });

  it('responds with 404 for a removed file', async () => {
    await storeBody();
    await removeObject(urlSigner, key);
    const response = await downloadObject();

    expect(response.status).toBe(404);
  });

  it('accepts the removal of a file that does not exist', async () => {
    await expect(removeObject(urlSigner, key)).resolves.toBeUndefined();
  });
}
