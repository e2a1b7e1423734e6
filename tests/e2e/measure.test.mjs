import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openPhone } from './open-phone.mjs';

test('a bend measured offline is on Home after a restart', async (testContext) => {
  const phone = await openPhone(testContext, { login: 'patient' });

  await phone.setOnline(false);
  await phone.pressControl(/^Measure$/);
  await phone.pressControl('Set to zero');
  await phone.waitForText('Now bend your knee');
  await phone.page.evaluate(() => window.bendwell.services.motionSensor.setKneeAngle(103));
  await phone.waitForText('Saved on this phone');
  await phone.restartApp();

  assert.match(await phone.page.getByRole('button', { name: /knee bend:/ }).innerText(), /103°\s+Measured today/);
  assert.deepEqual(phone.consoleMessages, []);
});
