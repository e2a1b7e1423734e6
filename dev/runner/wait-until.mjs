import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
// Long enough for the Firebase CLI to download the Firestore emulator on its first run.
const TIMEOUT_MS = 300_000;

export async function waitUntil(predicate, description) {
  const deadline = Date.now() + TIMEOUT_MS;

  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}.`);
    }

    await delay(POLL_INTERVAL_MS);
  }
}
