import { openStore } from '@/store/open-store';
import { startConnectivitySync } from '@/sync/connectivity-sync';
import { startOutboxRunner } from '@/sync/outbox-runner';
import { OUTBOX_SENDERS } from '@/sync/outbox-senders';
import { startSessionSync } from '@/sync/session-sync';

const stopFunctions = [];

export const stopStores = () => stopFunctions.splice(0).forEach((stopTask) => stopTask());

/** Runs the timers that are due within durationMs, and the promises that they settle. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  stopStores();
  jest.useRealTimers();
});

/** Opens the store with its session, connectivity and outbox tasks, on fake timers and with no screens. */
export async function startStore(services) {
  const openedStore = await openStore(services);
  const context = { services, store: openedStore.store };

  stopFunctions.push(
    startConnectivitySync(context),
    startSessionSync(context),
    startOutboxRunner(context, OUTBOX_SENDERS),
  );
  await advanceTime();

  return openedStore;
}

/** Makes the next call of a Jest mock wait. Returns the function that lets it go on. */
export function holdNextCall(mock) {
  const implementation = mock.getMockImplementation();
  let releaseCall;
  const released = new Promise((resolve) => {
    releaseCall = resolve;
  });

  mock.mockImplementationOnce((...parameters) => released.then(() => implementation(...parameters)));

  return releaseCall;
}
