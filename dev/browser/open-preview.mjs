import { getPreviewUrl } from '../environments.js';
import { DEV_PASSWORD, LOGINS } from '../seed/logins.js';
import { collectConsoleMessages } from './console-messages.mjs';
import { waitUntilIdle } from './wait-until-idle.mjs';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const ACTION_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 120_000;

const createActions = (page) => ({
  /** Clicks the visible element with this accessible name, which is a substring or a regular expression. */
  pressControl: (name, role = 'button') => page.getByRole(role, { name }).first().click(),

  /** Reloads the page, which keeps the sign-in and stored data. */
  async restartApp() {
    await page.reload({ timeout: LOAD_TIMEOUT_MS });
    await waitUntilIdle(page);
  },

  /** See createSimulatedConnection for `fault`. */
  setFault: (fault) => page.evaluate((value) => window.bendwell.connection.setFault(value), fault),

  setOnline: (isOnline) => page.evaluate((value) => window.bendwell.services.networkMonitor.setOnline(value), isOnline),

  /** `login` is a key of LOGINS, or the email of any seeded account. */
  async signIn(login) {
    const credentials = [LOGINS[login]?.email ?? login, DEV_PASSWORD];

    await page.evaluate((values) => window.bendwell.services.firebase.signIn(...values), credentials);
    await waitUntilIdle(page);
  },

  waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),

  waitUntilIdle: () => waitUntilIdle(page),
});

/** Opens the preview as a phone with empty storage. Returns { page, consoleMessages, close } and the actions above. */
export async function openPreview(browser, { environment, fault = null, login }) {
  const context = await browser.newContext({
    deviceScaleFactor: 2,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    viewport: PHONE_VIEWPORT,
  });
  const page = await context.newPage();
  const consoleMessages = collectConsoleMessages(page);
  const actions = createActions(page);

  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Keeps Metro's sockets unconnected, so that saving a file does not reload the page during a run.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await page.goto(getPreviewUrl(environment), { timeout: LOAD_TIMEOUT_MS });
  await actions.waitUntilIdle().catch((cause) => {
    throw new Error(['The preview did not start.', ...consoleMessages].join('\n'), { cause });
  });
  await actions.setFault(fault);

  if (login) {
    await actions.signIn(login);
  }

  return { ...actions, close: () => context.close(), consoleMessages, page };
}
