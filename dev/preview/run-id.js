const RUN_ID_KEY = 'preview-run-id';

const fetchRunId = async () => (await fetch('/run-id.txt', { cache: 'no-store' })).text();

/** Each run starts with empty emulators, so this deletes the sign-in and data that an earlier run stored. */
export async function discardEarlierRun() {
  const runId = await fetchRunId();

  if (localStorage.getItem(RUN_ID_KEY) !== runId) {
    await Promise.all((await caches.keys()).map((cacheName) => caches.delete(cacheName)));
    localStorage.clear();
    localStorage.setItem(RUN_ID_KEY, runId);
  }

  window.addEventListener('focus', async () => {
    // The request fails between two runs.
    const currentRunId = await fetchRunId().catch(() => runId);

    if (currentRunId !== runId) {
      location.reload();
    }
  });
}
