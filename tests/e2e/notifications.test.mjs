import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openPhone } from './open-phone.mjs';

const waitForCallable = ({ page }, name) =>
  page.waitForResponse((response) => response.url().endsWith(`-${name}`) && response.request().method() === 'POST');

async function openRegisteredPhone(testContext) {
  const phone = await openPhone(testContext, { login: 'family' });

  await Promise.all([waitForCallable(phone, 'registerDevice'), phone.pressControl('Turn on reminders')]);

  return phone;
}

async function tapFirstNotification({ page }) {
  const notification = await page.waitForFunction(
    () => window.bendwell.services.localNotifications.getDisplayedNotifications()[0],
  );

  await notification.evaluate((value) => window.bendwell.services.localNotifications.tapNotification(value));
}

test("a message is pushed to a relative's phone, and a tap opens it", async (testContext) => {
  const family = await openRegisteredPhone(testContext);
  const patient = await openPhone(testContext, { login: 'patient' });

  await patient.pressControl(/^Messages/, 'tab');
  await patient.page.getByLabel('Write a message').fill('I walked to the gate today.');
  await patient.pressControl(/^Send$/);
  await tapFirstNotification(family);
  await family.page.getByLabel('Write a message').waitFor();
  await family.waitForText('I walked to the gate today.');

  assert.deepEqual(family.consoleMessages, []);
});

test('an offline sign-out unregisters the device after a restart', async (testContext) => {
  const phone = await openRegisteredPhone(testContext);

  await phone.setOnline(false);
  await phone.pressControl('Settings');
  await phone.pressControl('Sign out');
  await phone.pressControl('Yes, sign out');
  await phone.waitForText('Email address');
  await phone.waitUntilIdle();
  await phone.restartApp();

  const [response] = await Promise.all([waitForCallable(phone, 'unregisterDevice'), phone.setOnline(true)]);

  assert.equal(response.status(), 200);
});
