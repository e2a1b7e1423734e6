const QUIET_PERIOD_MS = 200;
// A screen that never stops changing, such as a running timer, counts as idle after this time.
const MAX_RENDER_WAIT_MS = 3000;

// Runs in the page.
function waitForQuietPeriod({ maxWaitMs, quietPeriodMs }) {
  return new Promise((resolve) => {
    const startTime = performance.now();
    let changeTime = startTime;
    const observer = new MutationObserver(() => {
      changeTime = performance.now();
    });

    // A lazy image elsewhere may never load.
    const isOnScreen = (image) => image.checkVisibility() && image.getBoundingClientRect().top < window.innerHeight;

    function checkFrame(time) {
      const isLoadingImage = [...document.images].some((image) => !image.complete && isOnScreen(image));

      if (isLoadingImage || document.fonts.status === 'loading' || !window.bendwell.connection.isIdle()) {
        changeTime = time;
      }

      if (time - changeTime < quietPeriodMs && time - startTime < maxWaitMs) {
        requestAnimationFrame(checkFrame);
      } else {
        observer.disconnect();
        resolve();
      }
    }

    observer.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true });
    requestAnimationFrame(checkFrame);
  });
}

/** Waits until Firebase has answered every request and the screen has stopped changing. */
export async function waitUntilIdle(page) {
  await page.waitForFunction(() => window.bendwell?.connection.isIdle() && document.body.innerText !== '');
  await page.evaluate(waitForQuietPeriod, { maxWaitMs: MAX_RENDER_WAIT_MS, quietPeriodMs: QUIET_PERIOD_MS });
}
