import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { getObjectSize } from '../../functions/src/media/object-store';
import { createFirstAdmin } from '../../functions/src/staff/create-first-admin';
import { importContent } from '../../scripts/content';
import { createStudy } from '../support/create-study';
import { readEmulatorPassword } from '../support/server-helpers';

let projectId;
let study;

function openEmptyStudy() {
  projectId = `demo-${randomUUID().slice(0, 8)}`;
  study = createStudy(projectId);
}

const runImport = (overrides) => importContent(study.getContext(null, overrides), 'content');

const readCollection = (collection) => study.database.readDocuments({ collection });

describe('create-first-admin', () => {
  const runScript = (...args) =>
    promisify(execFile)(process.execPath, ['scripts/create-first-admin.js', ...args], { env: process.env });

  const requestAdmin = (email) =>
    createFirstAdmin(study.getContext(), { userId: randomUUID(), displayName: 'Tom Okafor', jobTitle: 'Nurse', email });

  beforeEach(openEmptyStudy);
  afterEach(() => study.close());

  test('prints the temporary password of a new admin', async () => {
    const { stdout } = await runScript(
      `--project=${projectId}`,
      '--name=Tom Okafor',
      '--email=tom@example.test',
      '--job-title=Nurse',
    );
    const [admin] = await readCollection('users');

    expect(admin).toMatchObject({ email: 'tom@example.test', isAdmin: true, mustChangePassword: true });
    expect(stdout).toContain(await readEmulatorPassword(study.auth, admin.id));
  });

  test('names its options when one is missing', async () => {
    await expect(runScript(`--project=${projectId}`)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--email <value>'),
    });
  });

  test('repeated before the first sign-in, gives the same account a new password', async () => {
    await requestAdmin('tom@example.test');

    const { temporaryPassword } = await requestAdmin('Tom@example.test');
    const users = await readCollection('users');

    expect(users).toHaveLength(1);
    expect(await readEmulatorPassword(study.auth, users[0].id)).toBe(temporaryPassword);
  });

  test('changes nothing once the admin has chosen a password', async () => {
    const admin = await study.createAdmin();

    expect(await requestAdmin(admin.email)).toBeNull();
    expect(await readEmulatorPassword(study.auth, admin.id)).toBe(admin.password);
  });

  test('creates no second admin', async () => {
    await requestAdmin('tom@example.test');

    expect(await requestAdmin('fiona@example.test')).toBeNull();
  });
});

describe('import-content', () => {
  beforeAll(openEmptyStudy);
  beforeAll(() => runImport());
  afterAll(() => study.close());

  test('stores a clip and a poster for each of the eight exercises', async () => {
    const keys = (await readCollection('exercises')).flatMap(({ posterKey, videoKey }) => [posterKey, videoKey]);
    const sizes = await Promise.all(keys.map((key) => getObjectSize(study.urlSigner, key)));

    expect(sizes.filter((size) => size > 0)).toHaveLength(16);
  });

  test('stores templates that use only imported exercises', async () => {
    const templateItems = (await readCollection('planTemplates')).flatMap((template) => template.items);
    const exerciseIds = (await readCollection('exercises')).map((exercise) => exercise.id);

    expect(new Set(templateItems.map((item) => item.exerciseId))).toEqual(new Set(exerciseIds));
  });

  test("repeated, keeps the study team's edits", async () => {
    await study.database.updateDocument('exercises/heel-slides', { name: 'Heel glides' });

    expect(await runImport()).toMatchObject({ exercises: 0, planTemplates: 0 });
    expect(await study.database.readDocument('exercises/heel-slides')).toMatchObject({ name: 'Heel glides' });
  });
});

describe('import-content without an object store', () => {
  beforeEach(openEmptyStudy);
  afterEach(() => study.close());

  test('stores no exercise whose clip failed to upload', async () => {
    const urlSigner = { signUrl: () => Promise.reject(new Error('No object store')) };

    await expect(runImport({ urlSigner })).rejects.toThrow('No object store');
    expect(await readCollection('exercises')).toEqual([]);
  });
});
