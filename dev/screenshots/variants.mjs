import { PHONE_VIEWPORT } from '../browser/open-preview.mjs';

const MAX_HEIGHT = 4000;
const DEFAULTS = { colorScheme: 'light', fontScale: 1, isFullHeight: false, viewport: PHONE_VIEWPORT };
const VARIANTS = {
  phone: {},
  small: { viewport: { width: 320, height: 568 } },
  dark: { colorScheme: 'dark' },
  'large-text': { fontScale: 2 },
  full: { isFullHeight: true },
  'large-text-full': { fontScale: 2, isFullHeight: true },
};

export const selectVariants = (names) =>
  names.map((name) => {
    if (!Object.hasOwn(VARIANTS, name)) {
      throw new Error(`Unknown variant "${name}". Expected one of: ${Object.keys(VARIANTS).join(', ')}.`);
    }

    return { ...DEFAULTS, ...VARIANTS[name], name };
  });

/** Runs in the page. Returns the largest height that a visible scroll view hides. */
function getOverflowHeight() {
  const scrollViews = [...document.body.querySelectorAll('div')].filter(
    (element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) && !element.closest('[aria-hidden="true"]'),
  );

  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

export async function applyVariant({ page, waitUntilIdle }, { colorScheme, fontScale, isFullHeight, viewport }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((value) => window.bendwell.fontScale.setValue(value), fontScale);
  await waitUntilIdle();

  if (isFullHeight) {
    const height = Math.min(viewport.height + (await page.evaluate(getOverflowHeight)), MAX_HEIGHT);

    await page.setViewportSize({ ...viewport, height });
    await waitUntilIdle();
  }
}
