import { PALETTES, TONES } from './colors';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES)
    .filter(({ background }) => background !== 'transparent')
    .map(({ foreground, background }) => [foreground, background]),
  ...['text', 'textSecondary', 'onPrimaryContainer'].flatMap(foreground =>
    ['background', 'surface', 'surfaceMuted', 'primaryContainer'].map(background => [
      foreground,
      background,
    ]),
  ),
];

const FIGURE_PAIRS = ['warningFigure', 'primary', 'outline'].flatMap(foreground =>
  ['background', 'surface'].map(background => [foreground, background]),
);

describe.each(Object.entries(PALETTES))('the %s palette', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(FIGURE_PAIRS)('has a contrast of 3 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

describe.each(['light', 'dark'])('warnings and toasts in the %s palette', themeName => {
  it.each([
    ['onWarningContainer', 'background'],
    ['onWarningContainer', 'surface'],
    ['inversePrimary', 'text'],
  ])('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    const colors = PALETTES[themeName];

    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
