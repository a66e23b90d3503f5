import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { maxFontScales, typography, useColors, type ColorName, type TextVariant } from '../theme';

// At twice their size, these would break words in the middle on a narrow phone.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  displayLarge: maxFontScales.headline,
  displayMedium: maxFontScales.headline,
  displaySmall: maxFontScales.headline,
  headlineLarge: maxFontScales.headline,
  headlineSmall: maxFontScales.headline,
  titleLarge: maxFontScales.title,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScales.body}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
