import { chromium } from 'playwright-core';

import { findExecutable } from '../runner/prerequisites.mjs';

export function getChromiumPath() {
  const chromiumPath = process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome');

  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.');
  }

  return chromiumPath;
}

export const launchBrowser = (extraArguments = []) =>
  chromium.launch({
    args: [
      '--disable-gpu',
      '--disable-quic',
      // Only loopback resolves, so neither the app nor Chromium's own services can reach another host.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
      ...extraArguments,
    ],
    executablePath: getChromiumPath(),
    // Playwright's handler would exit before runCommand has stopped the emulators.
    handleSIGINT: false,
  });
