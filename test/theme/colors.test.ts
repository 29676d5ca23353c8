import { PALETTES } from '@/theme/colors';

/** WCAG's relative luminance of a #RRGGBB color. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLOR_PAIRS = [
  ...['text', 'muted', 'primary', 'accent', 'success', 'error'].flatMap((foreground) =>
    ['background', 'surface', 'tint'].map((background) => [foreground, background])
  ),
  ['onPrimary', 'primary'],
  ['onDestructive', 'destructive'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  test.each(TEXT_COLOR_PAIRS)('%s on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
