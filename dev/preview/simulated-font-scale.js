import { Dimensions } from 'react-native';

import { createObservableValue } from '../fakes/observable-value';

const METRICS_ATTRIBUTE = 'data-font-metrics';

const hasText = (element) =>
  element.matches('input, textarea') || [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);

// react-native-web drops these two props, so they are read from the React fibers above the element.
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));

  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};

    if (!allowFontScaling || maxFontSizeMultiplier) {
      return allowFontScaling ? maxFontSizeMultiplier : 1;
    }
  }

  return Infinity;
}

function createScalingRule(element, fontScale) {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(fontScale, getMaxFontScale(element));
  const key = `${fontSize} ${lineHeight} ${scale}`;
  const css = `[${METRICS_ATTRIBUTE}="${key}"] {
    font-size: calc(${fontSize} * ${scale}) !important;
    line-height: calc(${lineHeight} * ${scale}) !important;
  }`;

  return { css, element, key };
}

function scaleText(styleElement, fontScale) {
  // Emptied first, so that getComputedStyle returns unscaled sizes.
  styleElement.textContent = '';

  if (fontScale !== 1) {
    // SVG text does not scale on a phone.
    const elements = [...document.body.querySelectorAll(':not(svg *)')].filter(hasText);
    const rules = elements.map((element) => createScalingRule(element, fontScale));

    rules.forEach(({ element, key }) => element.setAttribute(METRICS_ATTRIBUTE, key));
    styleElement.textContent = [...new Set(rules.map(({ css }) => css))].join('\n');
  }
}

/** Returns an observable value that acts as a phone's text size setting, which react-native-web lacks. */
export function createSimulatedFontScale() {
  const fontScale = createObservableValue(1);
  const styleElement = document.head.appendChild(document.createElement('style'));
  const applyFontScale = () => scaleText(styleElement, fontScale.getValue());

  new MutationObserver(applyFontScale).observe(document.body, { childList: true, subtree: true });

  // On each resize, react-native-web gives all listeners one new object whose fontScale is 1.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale.getValue();
  });
  fontScale.subscribe(() => {
    applyFontScale();
    window.visualViewport.dispatchEvent(new Event('resize'));
  });

  return fontScale;
}
