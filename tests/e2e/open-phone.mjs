import { after } from 'node:test';

import { launchBrowser } from '../../dev/browser/launch-browser.mjs';
import { openPreview } from '../../dev/browser/open-preview.mjs';
import { ENVIRONMENTS } from '../../dev/environments.js';

const environment = ENVIRONMENTS[process.env.E2E_ENVIRONMENT ?? 'e2e'];
const browser = await launchBrowser();

after(() => browser.close());

/** Opens a preview that closes when the test of testContext ends. See openPreview for `options` and the result. */
export async function openPhone(testContext, options) {
  const phone = await openPreview(browser, { environment, ...options });

  testContext.after(phone.close);
  return phone;
}
