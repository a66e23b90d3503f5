import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { BadgeState } from '../devices/badge-state';
import { spacing, useColors, useIconSize, type IconSize } from '../theme';
import { Text } from './Text';

const SHIELD_PATH = 'M3 2h18v14l-9 6.5L3 16z';

// Each state has its own symbol, so that the badge does not rely on colour.
const SYMBOLS: Record<BadgeState, { path: string; isFilled: boolean }> = {
  verified: { path: 'M7.5 11l3.2 3.2L16.8 8', isFilled: true },
  keyChanged: { path: 'M12 6v7m0 2v2.4', isFilled: true },
  pending: { path: 'M11.5 6.5V12H16', isFilled: false },
  checking: { path: 'M7 11h2m2 0h2m2 0h2', isFilled: false },
};

export const BADGE_LABELS: Record<BadgeState, string> = {
  verified: 'Verified',
  keyChanged: 'Key changed',
  pending: 'Verification pending',
  checking: 'Checking',
};

interface SecurityBadgeProps {
  state: BadgeState;
  size?: IconSize;
  /** Shows the state's name beside the shield. */
  hasLabel?: boolean;
}

export function SecurityBadge({
  state,
  size = 'small',
  hasLabel = false,
}: SecurityBadgeProps): ReactElement {
  const colors = useColors();
  const scaledSize = useIconSize(size);
  const { path, isFilled } = SYMBOLS[state];
  const color = colors[state];
  return (
    <View accessible role="img" aria-label={BADGE_LABELS[state]} style={styles.badge}>
      <Svg width={scaledSize} height={scaledSize} viewBox="0 0 24 24">
        <Path d={SHIELD_PATH} fill={isFilled ? color : 'none'} stroke={color} strokeWidth={2} />
        <Path
          d={path}
          fill="none"
          stroke={isFilled ? colors.background : color}
          strokeWidth={2.2}
        />
      </Svg>
      {hasLabel && (
        <Text variant="labelSmall" color={state} style={styles.label}>
          {BADGE_LABELS[state]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
