import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEV_PASSWORD, LOGINS } from '../../dev/seed/logins.js';
import { openPhone } from './open-phone.mjs';

async function submitCredentials({ page, pressControl }, email, password) {
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressControl('Sign in');
}

const readGreeting = ({ page }) => page.getByRole('heading', { name: 'Hello' }).innerText();

test('a patient signs in and sees Home', async (testContext) => {
  const phone = await openPhone(testContext);

  await submitCredentials(phone, LOGINS.patient.email, DEV_PASSWORD);

  assert.equal(await readGreeting(phone), 'Hello, Margaret');
  assert.deepEqual(phone.consoleMessages, []);
});

test('a wrong password shows an error', async (testContext) => {
  const phone = await openPhone(testContext);

  await submitCredentials(phone, LOGINS.patient.email, 'wrong-password');

  assert.match(await phone.page.getByRole('alert').innerText(), /email address or password is not right/);
});

test('a restart while offline opens Home', async (testContext) => {
  const phone = await openPhone(testContext, { login: 'patient' });

  await phone.setOnline(false);
  await phone.restartApp();

  assert.equal(await readGreeting(phone), 'Hello, Margaret');
});

test('the preview discards the sign-in of an earlier run', async (testContext) => {
  const phone = await openPhone(testContext, { login: 'patient' });

  await phone.page.route('**/run-id.txt', (route) => route.fulfill({ body: 'later-run' }));
  await phone.restartApp();

  assert.equal(await phone.page.getByLabel('Email address').inputValue(), '');
});
