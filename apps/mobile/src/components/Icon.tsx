import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, useIconSize, type ColorName, type IconSize } from '../theme';

const STROKE_WIDTH = 1.5;

interface IconProps {
  icon: LucideIcon;
  size?: IconSize;
  color?: ColorName;
  /** The accessible name. Without it the icon is decorative. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  size = 'regular',
  color = 'textPrimary',
  label,
}: IconProps): ReactElement {
  const colors = useColors();
  const scaledSize = useIconSize(size);
  const isDecorative = label === undefined;
  return (
    <View role="img" accessible={!isDecorative} aria-hidden={isDecorative} aria-label={label}>
      <Glyph
        size={scaledSize}
        color={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="square"
      />
    </View>
  );
}
