import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { getObjectSize, putObject } from '../../functions/src/media/object-store';
import { removeMedia } from '../../functions/src/media/remove-media';
import { createS3UrlSigner } from '../../functions/src/media/s3-url-signer';
import { signMediaDownloads } from '../../functions/src/media/sign-media-downloads';
import { signMediaUpload } from '../../functions/src/media/sign-media-upload';
import { createStudy } from '../support/create-study';

const EXERCISE_KEY = 'exercises/heel-slides/poster.jpg';
const ACCESS_REFUSAL = { code: 'permission-denied' };

const USERS = [
  { id: 'patient', role: 'patient' },
  { id: 'family', role: 'family' },
  { id: 'provider', role: 'provider' },
  { id: 'deactivated-provider', role: 'provider', isActive: false },
  { id: 'other-patient', role: 'patient' },
  { id: 'admin', role: 'provider', isAdmin: true },
  { id: 'other-admin', role: 'provider', isAdmin: true },
];

const MEMBERS = { userId: 'patient', familyUserIds: ['family'], providerUserIds: ['provider', 'deactivated-provider'] };
const CALLER_IDS = [...USERS.map(({ id }) => id), 'not-enrolled'];

const { close, database, getContext, urlSigner } = createStudy();

const createThreadKey = (messageId = randomUUID()) => `patients/active/patient/${messageId}.jpg`;

const signUpload = (id, key, fields) =>
  signMediaUpload(getContext({ id }), { key, contentType: 'image/jpeg', size: 5, ...fields });

const removeFile = (id, key) => removeMedia(getContext({ id }), { key });

async function listReaderIds(key) {
  const responses = await Promise.all(CALLER_IDS.map((id) => signMediaDownloads(getContext({ id }), { keys: [key] })));

  return CALLER_IDS.filter((id, index) => responses[index][0] !== null);
}

async function listAllowedIds(applyOperation, key) {
  const results = await Promise.allSettled(CALLER_IDS.map((id) => applyOperation(id, key)));

  return CALLER_IDS.filter((id, index) => results[index].status === 'fulfilled');
}

beforeAll(() =>
  Promise.all([
    ...USERS.map((user) => database.writeDocument(`users/${user.id}`, { isActive: true, isAdmin: false, ...user })),
    database.writeDocument('patients/active', { ...MEMBERS, status: 'active' }),
    database.writeDocument('patients/withdrawn', { ...MEMBERS, status: 'withdrawn' }),
    database.writeDocument('patients/active/messages/sent', { senderId: 'patient' }),
  ]),
);

afterAll(close);

describe('thread media', () => {
  it.each(['active', 'withdrawn'])('is readable by the members of the %s patient alone', async (patientId) => {
    expect(await listReaderIds(`patients/${patientId}/patient/m1.jpg`)).toEqual(['patient', 'family', 'provider']);
  });

  it('is uploaded by its sender alone', async () => {
    expect(await listAllowedIds(signUpload, createThreadKey())).toEqual(['patient']);
  });

  it('is removed by its sender alone', async () => {
    expect(await listAllowedIds(removeFile, createThreadKey())).toEqual(['patient']);
  });

  it('refuses an upload from outside the care team', async () => {
    await expect(signUpload('admin', 'patients/active/admin/m1.jpg')).rejects.toMatchObject(ACCESS_REFUSAL);
  });

  it.each(['patient', 'family'])('refuses an upload by the %s after withdrawal', async (id) => {
    const request = signUpload(id, `patients/withdrawn/${id}/m1.jpg`);

    await expect(request).rejects.toMatchObject({ details: { reason: 'common.readOnly' } });
  });

  it.each([
    ['replaced', signUpload],
    ['removed', removeFile],
  ])('cannot be %s once its message is sent', async (description, applyOperation) => {
    const request = applyOperation('patient', createThreadKey('sent'));

    await expect(request).rejects.toMatchObject({ details: { reason: 'media.alreadySent' } });
  });

  it('cannot be replaced through its original upload URL', async () => {
    const { url, headers } = await signUpload('patient', createThreadKey());

    await fetch(url, { method: 'PUT', headers, body: 'first' });

    expect(await fetch(url, { method: 'PUT', headers, body: 'other' })).toHaveProperty('status', 412);
  });

  it('needs no second upload when a retry finds the file stored', async () => {
    const key = createThreadKey();

    await putObject(urlSigner, key, Buffer.from('12345'));

    expect(await signUpload('patient', key, { size: 5 })).toBeNull();
  });

  it('refuses a file of another size under a stored key', async () => {
    const key = createThreadKey();

    await putObject(urlSigner, key, Buffer.from('12345'));

    await expect(signUpload('patient', key, { size: 6 })).rejects.toMatchObject({ code: 'already-exists' });
  });

  it('leaves the store when removed', async () => {
    const key = createThreadKey();

    await putObject(urlSigner, key, Buffer.from('12345'));
    await removeFile('patient', key);

    expect(await getObjectSize(urlSigner, key)).toBeNull();
  });
});

describe('library media', () => {
  it.each([EXERCISE_KEY, 'resources/r1/f1.jpg'])('lets only admins upload %s', async (key) => {
    expect(await listAllowedIds(signUpload, key)).toEqual(['admin', 'other-admin']);
  });

  it.each(['exercises/e1/f1.jpg', 'resources/r1/f1.jpg'])('lets only admins remove %s', async (key) => {
    expect(await listAllowedIds(removeFile, key)).toEqual(['admin', 'other-admin']);
  });

  it('gives an exercise file to every active user', async () => {
    expect(await listReaderIds(EXERCISE_KEY)).toEqual([
      'patient',
      'family',
      'provider',
      'other-patient',
      'admin',
      'other-admin',
    ]);
  });

  it.each([
    [{ audience: 'patients', isPublished: true }, ['patient', 'provider']],
    [{ audience: 'family', isPublished: true }, ['family', 'provider']],
    [{ audience: 'both', isPublished: true }, ['patient', 'family', 'provider']],
    [{ audience: 'both', isPublished: false }, ['provider']],
  ])('gives the file of resource %j to the roles %j', async (resource, expectedRoles) => {
    await database.writeDocument('resources/r1', resource);
    const readerIds = await listReaderIds('resources/r1/f1.jpg');

    expect(['patient', 'family', 'provider'].filter((id) => readerIds.includes(id))).toEqual(expectedRoles);
  });
});

describe('an export', () => {
  const KEY = 'exports/admin/f1.zip';

  it('is readable by its requester alone', async () => {
    expect(await listReaderIds(KEY)).toEqual(['admin']);
  });

  it('is removed by its requester alone', async () => {
    expect(await listAllowedIds(removeFile, KEY)).toEqual(['admin']);
  });

  it('cannot be uploaded', async () => {
    const request = signUpload('admin', KEY, { contentType: 'application/zip' });

    await expect(request).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

it.each([
  [{ size: 20_000_001 }, 'media.tooLarge'],
  [{ contentType: 'video/mp4' }, 'media.unsupportedType'],
  [{ key: 'exercises/../f1.jpg' }, 'common.invalidInput'],
])('refuses a photo upload with %j', async (fields, reason) => {
  await expect(signUpload('admin', EXERCISE_KEY, fields)).rejects.toMatchObject({ details: { reason } });
});

it('reads two documents to sign 50 keys of one thread', async () => {
  const readDocument = jest.fn(database.readDocument);
  const keys = Array.from({ length: 50 }, () => createThreadKey());

  await signMediaDownloads(getContext({ id: 'patient' }, { database: { readDocument } }), { keys });

  expect(readDocument).toHaveBeenCalledTimes(2);
});

it('names the object store settings that are missing', async () => {
  const context = getContext(
    { id: 'patient' },
    { urlSigner: createS3UrlSigner({ MEDIA_REGION: 'us-east-1', MEDIA_ACCESS_KEY_ID: 'key' }) },
  );

  await expect(signMediaDownloads(context, { keys: [EXERCISE_KEY] })).rejects.toMatchObject({
    details: { reason: 'media.notConfigured', missingSettings: 'MEDIA_BUCKET_URL, MEDIA_SECRET_ACCESS_KEY' },
  });
});

it('names a bucket URL that has no scheme', async () => {
  const signer = createS3UrlSigner({
    MEDIA_BUCKET_URL: 'media.example.test:9000/bendwell',
    MEDIA_REGION: 'us-east-1',
    MEDIA_ACCESS_KEY_ID: 'key',
    MEDIA_SECRET_ACCESS_KEY: 'secret',
  });

  await expect(signer.signUrl({ method: 'GET', key: EXERCISE_KEY, lifetimeSec: 60 })).rejects.toMatchObject({
    details: { missingSettings: 'MEDIA_BUCKET_URL' },
  });
});

it('does not report a file as absent when the store fails', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(null, { status: 503 }));

  await expect(getObjectSize(urlSigner, EXERCISE_KEY)).rejects.toMatchObject({
    details: { reason: 'media.storeUnavailable' },
  });
});
