import { DARK_COLORS, LIGHT_COLORS, TONES } from '@/theme/colors';

const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ background, color }) => [color, background]),
  ...['text', 'textSecondary', 'primary', 'danger', 'success', 'accentText'].flatMap((color) => [
    [color, 'surface'],
    [color, 'background'],
  ]),
  ...['accentTint', 'dangerTint', 'primaryTint', 'successTint'].map((background) => ['text', background]),
  ['onHeader', 'header'],
  ['onHeader', 'callEnd'],
  ['onHeaderSecondary', 'headerDecoration'],
];

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;

    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (mode, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (color, background) => {
    const luminances = [colors[color], colors[background]].map(getLuminance);

    expect((Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});
