import { randomUUID } from 'node:crypto';

import { changePassword } from '../../functions/src/accounts/change-password';
import { issueTemporaryPassword } from '../../functions/src/accounts/issue-temporary-password';
import { enrolPatient } from '../../functions/src/participants/enrol-patient';
import { buildEnrolment, createStudy } from '../support/create-study';
import { expectRefusal, readAuditEvents, readEmulatorPassword } from '../support/server-helpers';

const { auth, close, createAdmin, createProvider, database, getContext } = createStudy();
let admin;
let provider;

beforeAll(async () => {
  admin = await createAdmin();
  provider = await createProvider();
});
afterAll(close);

const buildInput = (fields) => buildEnrolment({ providerUserIds: [provider.id], ...fields });

const enrolAsAdmin = (input, overrides) => enrolPatient(getContext(admin, overrides), input);

const readPatients = (studyId) =>
  database.readDocuments({ collection: 'patients', where: [['studyId', '==', studyId]] });

async function interruptEnrolment(input, authMethod) {
  const failingAuth = Object.assign(Object.create(auth), {
    [authMethod]: () => Promise.reject(new Error('Interrupted')),
  });

  await expect(enrolAsAdmin(input, { auth: failingAuth })).rejects.toThrow('Interrupted');
}

test('creates a sign-in with a temporary password and the role claim', async () => {
  const input = buildInput({ email: ' Arthur.Penhale@Example.test ' });

  const { temporaryPassword } = await enrolAsAdmin(input);

  expect(await readEmulatorPassword(auth, input.userId)).toBe(temporaryPassword);
  expect(await auth.getUser(input.userId)).toMatchObject({
    email: 'arthur.penhale@example.test',
    customClaims: { role: 'patient' },
  });
  expect(await database.readDocument(`users/${input.userId}`)).toMatchObject({ mustChangePassword: true });
});

test("stores the patient with the care team's names", async () => {
  const input = buildInput();

  await enrolAsAdmin(input);

  expect(await database.readDocument(`patients/${input.patientId}`)).toMatchObject({
    status: 'active',
    providerUserIds: [provider.id],
    membersByUserId: { [provider.id]: { displayName: 'Priya Nair', role: 'provider', jobTitle: 'Physiotherapist' } },
  });
});

test('stores a name with single spaces', async () => {
  const input = buildInput({ displayName: ' Arthur  Penhale ' });

  await enrolAsAdmin(input);

  expect(await readPatients(input.studyId)).toMatchObject([{ displayName: 'Arthur Penhale' }]);
});

test('ignores a role or admin flag in the input', async () => {
  const input = buildInput({ role: 'provider', isAdmin: true });

  await enrolAsAdmin(input);

  expect(await database.readDocument(`users/${input.userId}`)).toMatchObject({ role: 'patient', isAdmin: false });
});

test('twenty simultaneous enrolments with one study ID create one patient and one sign-in', async () => {
  const inputs = Array.from({ length: 20 }, () => buildInput({ studyId: 'BW-020' }));

  const results = await Promise.allSettled(inputs.map((input) => enrolAsAdmin(input)));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await readPatients('BW-020')).toHaveLength(1);
  expect((await auth.getUsers(inputs.map(({ userId }) => ({ uid: userId })))).users).toHaveLength(1);
});

test('" bw-001" collides with "BW-001"', async () => {
  await enrolAsAdmin(buildInput({ studyId: 'BW-001' }));

  await expectRefusal(enrolAsAdmin(buildInput({ studyId: ' bw-001' })), 'admin.studyIdInUse', { studyId: 'BW-001' });
});

test("refuses another user's e-mail address in any letter case", async () => {
  await expectRefusal(enrolAsAdmin(buildInput({ email: provider.email.toUpperCase() })), 'admin.emailInUse');
});

test.each([
  [{ studyId: 'BW/001' }, 'admin.invalidStudyId'],
  [{ timeZone: 'Europe/Nowhere' }, 'admin.invalidTimeZone'],
  [{ providerUserIds: [] }, 'admin.providerRequired'],
  [{ providerUserIds: ['nobody'] }, 'admin.providerUnavailable'],
  [{ surgeryDate: '2027-02-30' }, 'common.invalidInput'],
  [{ email: 'arthur' }, 'common.invalidInput'],
])('refuses %j', async (fields, reason) => {
  await expectRefusal(enrolAsAdmin(buildInput(fields)), reason);
});

describe('after an interruption', () => {
  test.each(['getUsers', 'createUser', 'setCustomUserClaims'])('at %s, a retry succeeds', async (authMethod) => {
    const input = buildInput();

    await interruptEnrolment(input, authMethod);

    const { temporaryPassword } = await enrolAsAdmin(input);

    expect(await readEmulatorPassword(auth, input.userId)).toBe(temporaryPassword);
    expect((await auth.getUser(input.userId)).customClaims).toEqual({ role: 'patient' });
    expect(await readAuditEvents(database, 'patientEnrolled', input.userId)).toHaveLength(1);
  });

  test('of the response, a retry gives a password that works', async () => {
    const input = buildInput();

    await enrolAsAdmin(input);

    const { temporaryPassword } = await enrolAsAdmin(input);

    expect(await readEmulatorPassword(auth, input.userId)).toBe(temporaryPassword);
  });

  test('a new temporary password completes the account', async () => {
    const input = buildInput();

    await interruptEnrolment(input, 'createUser');
    await issueTemporaryPassword(getContext(admin), { userId: input.userId });

    expect((await auth.getUser(input.userId)).customClaims).toEqual({ role: 'patient' });
  });

  test('a retry with other details is not reported as saved', async () => {
    const input = buildInput({ knee: 'left' });

    await interruptEnrolment(input, 'createUser');

    await expectRefusal(enrolAsAdmin({ ...input, knee: 'right' }), 'admin.alreadyCreated');
  });
});

describe('never takes over', () => {
  test('a sign-in that someone else created with that e-mail address', async () => {
    const input = buildInput();

    await auth.createUser({ email: input.email });

    await expectRefusal(enrolAsAdmin(input), 'admin.emailInUse');
    expect(await readPatients(input.studyId)).toEqual([]);
  });

  test('a sign-in that someone else created with that uid', async () => {
    const { uid } = await auth.createUser({ uid: randomUUID() });

    await expectRefusal(enrolAsAdmin(buildInput({ userId: uid })), 'admin.alreadyCreated');
  });

  test('a sign-in that appeared between an interruption and its retry', async () => {
    const input = buildInput();

    await interruptEnrolment(input, 'createUser');

    const { uid } = await auth.createUser({ email: input.email, password: 'their own password' });

    await expectRefusal(enrolAsAdmin(input), 'admin.emailInUse');
    expect(await readEmulatorPassword(auth, uid)).toBe('their own password');
  });

  test('an account whose user has chosen a password', async () => {
    const input = buildInput();

    await enrolAsAdmin(input);
    await changePassword(getContext({ id: input.userId }), { newPassword: 'their own password' });

    await expectRefusal(enrolAsAdmin(input), 'admin.alreadyCreated');
  });

  test("another patient's record", async () => {
    const input = buildInput();

    await enrolAsAdmin(input);

    await expectRefusal(enrolAsAdmin(buildInput({ patientId: input.patientId })), 'admin.alreadyCreated');
  });
});
