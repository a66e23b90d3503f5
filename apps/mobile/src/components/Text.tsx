import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { maxFontScales, typography, useColors, type ColorName, type TextVariant } from '../theme';

// At twice their size, these would break words in the middle on a narrow phone.
const LARGE_VARIANTS: TextVariant[] = [
  'displayLarge',
  'displayMedium',
  'displaySmall',
  'headlineLarge',
  'headlineSmall',
];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'bodyLarge',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? maxFontScales.headline : maxFontScales.body
      }
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
