import { MINUTE_MS } from '@bendwell/domain/time';

import { changePassword } from '../../functions/src/accounts/change-password';
import { issueTemporaryPassword } from '../../functions/src/accounts/issue-temporary-password';
import { createStudy } from '../support/create-study';
import { expectRefusal, readAuditEvents, readEmulatorPassword } from '../support/server-helpers';

const { auth, close, createAdmin, createProvider, database, getContext } = createStudy();
const newPassword = 'three garden birds';
let admin;
let temporaryPassword;
let user;

beforeAll(async () => {
  admin = await createAdmin();
});
beforeEach(async () => {
  user = await createProvider();
  ({ temporaryPassword } = await issueTemporaryPassword(getContext(admin), { userId: user.id }));
});
afterAll(close);

test('a temporary password replaces the old one, and must be changed', async () => {
  expect(await readEmulatorPassword(auth, user.id)).toBe(temporaryPassword);
  expect(await database.readDocument(`users/${user.id}`)).toMatchObject({ mustChangePassword: true });
});

test('a temporary password revokes the sessions from before that second', async () => {
  await issueTemporaryPassword(getContext(admin, { now: 5999 }), { userId: user.id });

  expect(await database.readDocument(`users/${user.id}`)).toMatchObject({ sessionsRevokedAt: 5000 });
});

test('a temporary password is audited without its value', async () => {
  const events = await readAuditEvents(database, 'temporaryPasswordIssued', user.id);

  expect(events).toMatchObject([{ actorId: admin.id }]);
  expect(JSON.stringify(events)).not.toContain(temporaryPassword);
});

test('an admin cannot issue their own temporary password', async () => {
  await expectRefusal(issueTemporaryPassword(getContext(admin), { userId: admin.id }), 'admin.ownPassword');
});

test('choosing a password clears mustChangePassword', async () => {
  await changePassword(getContext(user), { newPassword });

  expect(await readEmulatorPassword(auth, user.id)).toBe(newPassword);
  expect(await database.readDocument(`users/${user.id}`)).toMatchObject({ mustChangePassword: false });
});

test('a password of 7 characters is refused', async () => {
  await expectRefusal(changePassword(getContext(user), { newPassword: '1234567' }), 'common.invalidInput');
});

test('a session from before the temporary password cannot replace it', async () => {
  const context = getContext(user, { signedInAt: Date.now() - MINUTE_MS });

  await expectRefusal(changePassword(context, { newPassword }), 'auth.signInAgain');
});

test('a chosen password cannot be replaced with a session alone', async () => {
  await changePassword(getContext(user), { newPassword });

  await expectRefusal(changePassword(getContext(user), { newPassword: 'another password' }), 'auth.signInAgain');
});

test('an account that is not enrolled is refused', async () => {
  await expectRefusal(changePassword(getContext({ id: 'unenrolled' }), { newPassword }), 'common.notAllowed');
});
