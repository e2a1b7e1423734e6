/**
 * Lists each control that has no name or too small a target, and each text that runs off the side of the screen.
 * Playwright serialises this function into the page, so it cannot refer to anything outside itself.
 */
export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 48;
  const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab']
    .map((role) => `[role="${role}"]`)
    .join();

  const findVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );

  // Icon glyphs are in the private use areas.
  const getName = (element) => (element.ariaLabel ?? element.textContent).replace(/\p{Co}/gu, '').trim();

  const isInHorizontalScroller = (element) =>
    element !== document.body &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement));

  function checkControl(element) {
    const { offsetHeight, offsetWidth } = element;

    if (!getName(element)) {
      return [`A ${element.role ?? 'text field'} has no accessible name`];
    }

    return Math.min(offsetHeight, offsetWidth) < MIN_TARGET_SIZE
      ? [`The target of "${getName(element)}" is ${offsetWidth} × ${offsetHeight}`]
      : [];
  }

  function checkText(element) {
    const { left, right } = element.getBoundingClientRect();
    const isClipped = (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element);

    return isClipped ? [`"${element.textContent}" runs off the screen`] : [];
  }

  return [
    ...findVisible(`${CONTROL_SELECTOR}, input, textarea`).flatMap(checkControl),
    ...findVisible('[dir="auto"]').flatMap(checkText),
  ];
}
