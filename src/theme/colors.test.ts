import { describe, expect, test } from 'vitest';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'textBody', 'textMuted', 'primary', 'danger', 'warning'],
  surface: ['text', 'textBody', 'textMuted', 'primary', 'danger', 'warning'],
  surfaceMuted: ['text', 'textBody', 'primary'],
  primaryTint: ['text', 'textBody', 'primary'],
  primaryFillStart: ['onFill'],
  dangerFill: ['onFill'],
  heroTop: ['onHero', 'onHeroMuted', 'onHeroAccent', 'gold'],
  heroPanel: ['onHero', 'onHeroMuted', 'onHeroAccent', 'gold'],
  goldTint: ['goldText'],
};

const TEXT_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, names]) =>
  names.map((foreground) => [foreground, background]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colors', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s has text contrast on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries({ ...colors.tones, ...colors.families, ...colors.bands }))(
    '%s has text contrast on its tint',
    (_name, { foreground, background }) => {
      expect(getContrast(foreground, background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    },
  );
});
