import { after } from 'node:test';

import { launchBrowser } from '../../dev/browser/launch-browser.mjs';
import { PHONE_VIEWPORT } from '../../dev/browser/open-preview.mjs';
import { ENVIRONMENTS, getPreviewUrl } from '../../dev/environments.js';

const browser = await launchBrowser([
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
  // A moving picture and a beep. The low frame rate lets six streams run on two cores.
  '--use-fake-device-for-media-stream=fps=5',
]);

after(() => browser.close());

/** Signs `user` in on a page of their own. Returns { userId, close } and each method of participant-page.js. */
export async function openParticipant(testContext, user, transport) {
  const context = await browser.newContext({ permissions: ['camera', 'microphone'], viewport: PHONE_VIEWPORT });
  const page = await context.newPage();

  const bindMethod =
    (name) =>
    (...parameters) =>
      page.evaluate((call) => window.participant[call.name](...call.parameters), { name, parameters });

  testContext.after(() => context.close());
  await page.goto(getPreviewUrl(ENVIRONMENTS.e2e));

  const methodNames = await page.evaluate(() => Object.keys(window.participant));
  const participant = Object.fromEntries(methodNames.map((name) => [name, bindMethod(name)]));

  await participant.setTransport(transport);
  await participant.signIn(user.email, user.password);

  return { ...participant, close: () => context.close(), userId: user.id };
}
