import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openPhone } from './open-phone.mjs';

// The seed gives this patient no messages.
const PATIENT = { email: 'walter.kowalski@bendwell.test', name: 'Walter Kowalski' };

async function openBothThreads(testContext) {
  const patient = await openPhone(testContext, { login: PATIENT.email });
  const provider = await openPhone(testContext, { login: 'provider' });

  await patient.pressControl('Messages', 'tab');
  await provider.pressControl('Messages', 'tab');
  await provider.page.getByRole('searchbox').fill(PATIENT.name);
  await provider.pressControl(PATIENT.name);

  return { patient, provider };
}

test('a provider sees a photo with its note, and the patient sees that they have', async (testContext) => {
  const { patient, provider } = await openBothThreads(testContext);

  await patient.pressControl('Add a photo or video');
  await patient.pressControl('Take a photo');
  await patient.waitForText('Ready to send');
  await patient.page.getByLabel('Write a message').fill('Is this bruise normal?');
  await patient.pressControl(/^Send$/);

  await provider.waitForText(/^Is this bruise normal/);
  await provider.page
    .getByRole('button', { name: 'Open photo' })
    .locator('img')
    .first()
    .evaluate((image) => image.decode());
  await patient.waitForText('Seen by Priya');

  assert.deepEqual([...patient.consoleMessages, ...provider.consoleMessages], []);
});

test("a patient plays a provider's voice message", async (testContext) => {
  const { patient, provider } = await openBothThreads(testContext);

  await provider.pressControl('Record a voice message');
  await provider.waitForText('0:03');
  await provider.pressControl('Stop recording');
  await provider.pressControl(/^Send$/);

  await patient.pressControl('Play voice message');
  await patient.waitForText(/^0:0[12]$/);

  assert.deepEqual([...patient.consoleMessages, ...provider.consoleMessages], []);
});
