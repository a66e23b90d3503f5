import { useWindowDimensions } from 'react-native';
import { iconSizes, maxFontScales, type IconSize } from './tokens';

const MIN_LARGE_FONT_SCALE = 1.5;

/** The system's text size setting, limited to `maxFontScale`. */
export function useFontScale(maxFontScale: number): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

/** The two smallest sizes are used within lines of text, and scale with it. */
export function useIconSize(size: IconSize): number {
  const fontScale = useFontScale(maxFontScales.icon);
  const isInline = size === 'tiny' || size === 'small';
  return isInline ? Math.round(iconSizes[size] * fontScale) : iconSizes[size];
}
