import { describe, expect, it } from 'vitest';
import { themeColors, type ColorName } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'verified',
  'pending',
  'keyChanged',
  'checking',
  'danger',
];

const COLOR_PAIRS: (readonly [foreground: ColorName, background: ColorName])[] = [
  ...TEXT_COLORS.map((color) => [color, 'background'] as const),
  ...TEXT_COLORS.map((color) => [color, 'surface'] as const),
  ['onAccent', 'accent'],
  ['onAccentSecondary', 'accent'],
  ['onEndCall', 'endCall'],
];

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function computeLuminance(hexColor: string): number {
  function readChannel(offset: number): number {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(themeColors))('the %s theme', (_themeName, colors) => {
  it.each(COLOR_PAIRS)('keeps %s readable on %s', (foreground, background) => {
    const ratio = computeContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
