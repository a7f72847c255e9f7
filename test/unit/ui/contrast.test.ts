import { describe, expect, test } from '@jest/globals';

import { THEME_NAMES } from '../../../src/core/preferences';
import { PALETTES } from '../../../src/ui/theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;

const BACKGROUNDS_BY_FOREGROUND = {
  text: ['page', 'surface', 'fill', 'highlight'],
  muted: ['page', 'surface', 'fill'],
  accent: ['page', 'surface', 'fill'],
  danger: ['page', 'surface', 'fill'],
  onAccent: ['accent', 'danger'],
};

/** WCAG 2 relative luminance of a '#RRGGBB' colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES)('the %s theme', (themeName) => {
  test.each(Object.entries(BACKGROUNDS_BY_FOREGROUND))('%s is readable on %j', (foreground, backgrounds) => {
    const palette = PALETTES[themeName];
    const ratios = backgrounds.map((background) =>
      getContrastRatio(palette[foreground], palette[background]),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
