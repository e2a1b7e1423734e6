import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openPhone } from './open-phone.mjs';

const readVideo = (page) =>
  page.locator('video').evaluate(({ currentSrc, currentTime, paused }) => ({ currentSrc, currentTime, paused }));

test('a downloaded video and its poster work after a restart with the network off', async (testContext) => {
  const { page, ...phone } = await openPhone(testContext, { login: 'family' });
  const card = page.getByRole('button', { name: /^Heel slides, / });

  await phone.pressControl('Exercises', 'tab');
  await phone.pressControl('Download: Heel slides');
  await phone.waitForText(/^Downloaded$/);
  await phone.waitUntilIdle();
  await phone.setOnline(false);
  await phone.restartApp();
  await page.context().setOffline(true);

  await phone.pressControl('Exercises', 'tab');
  await card.locator('img').evaluate((poster) => poster.decode());
  await card.click();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 1);

  assert.match((await readVideo(page)).currentSrc, /^blob:/);
});

test('the guided clip waits at its end pose during a hold', async (testContext) => {
  const { page, ...phone } = await openPhone(testContext, { login: 'family' });

  await phone.pressControl('Seated knee bend');
  await phone.pressControl('Start guided session');
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await phone.pressControl('I’m ready');
  await phone.waitForText('Hold it there');
  await phone.waitUntilIdle();

  const { currentTime, paused } = await readVideo(page);

  assert.deepEqual({ paused, positionSec: Math.round(currentTime) }, { paused: true, positionSec: 3 });
});
