import { unzipSync } from 'fflate';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { openPhone } from './open-phone.mjs';

const fillField = ({ page }, label, text) => page.getByLabel(label, { exact: true }).fill(text);

/** Returns the new patient's temporary password. */
async function enrolPatient(admin, { email, studyId }) {
  await admin.pressControl('Admin', 'tab');
  await admin.pressControl('Enrol patient');
  await fillField(admin, 'Full name', 'Arthur Penhale');
  await fillField(admin, 'Email address', email);
  await fillField(admin, 'Study ID', studyId);
  await admin.pressControl('Surgery date');
  await admin.pressControl('Done');
  await admin.pressControl('Left', 'radio');
  await admin.pressControl('Fiona Marsh', 'checkbox');
  await admin.pressControl('Enrol patient');

  return admin.page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
}

const readSharedBytes = ({ page }) =>
  page.evaluate(async () => {
    const response = await fetch(window.bendwell.services.shareSheet.getSharedFiles()[0].uri);

    return [...new Uint8Array(await response.arrayBuffer())];
  });

test('an enrolled patient replaces the temporary password and reaches Home', async (testContext) => {
  const suffix = randomUUID().slice(0, 8);
  const email = `arthur-${suffix}@bendwell.test`;
  const admin = await openPhone(testContext, { login: 'admin' });
  const temporaryPassword = await enrolPatient(admin, { email, studyId: `BW-${suffix}` });
  const patient = await openPhone(testContext);

  await fillField(patient, 'Email address', email);
  await fillField(patient, 'Password', temporaryPassword);
  await patient.pressControl('Sign in');
  await fillField(patient, 'New password', 'teapot garden lamp');
  await fillField(patient, 'New password again', 'teapot garden lamp');
  await patient.pressControl('Save password');

  assert.equal(await patient.page.getByRole('heading', { name: 'Hello' }).innerText(), 'Hello, Arthur');
  assert.deepEqual([...admin.consoleMessages, ...patient.consoleMessages], []);
});

test('the share sheet receives the export as a readable zip', async (testContext) => {
  const admin = await openPhone(testContext, { login: 'admin' });

  await admin.pressControl('Admin', 'tab');
  await admin.pressControl('Export study data');
  await admin.pressControl('Create export');
  await admin.waitForText('Your export is ready');

  const files = unzipSync(Uint8Array.from(await readSharedBytes(admin)));

  assert.match(new TextDecoder().decode(files['participants.csv']), /^BW-007,left,withdrawn,/m);
  assert.deepEqual(admin.consoleMessages, []);
});
