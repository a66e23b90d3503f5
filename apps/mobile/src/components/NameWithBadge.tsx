import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeState } from '../devices/badge-state';
import { spacing } from '../theme';
import { SecurityBadge } from './SecurityBadge';
import { Text, type TextProps } from './Text';

interface NameWithBadgeProps extends Pick<TextProps, 'variant' | 'maxFontSizeMultiplier'> {
  name: string;
  badgeState: BadgeState;
}

/**
 * The name is a text element of its own, so its bidirectional controls cannot reorder the badge.
 * A long name is truncated; the badge never is.
 */
export function NameWithBadge({
  name,
  badgeState,
  ...textProps
}: NameWithBadgeProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="labelLarge" numberOfLines={1} style={styles.name} {...textProps}>
        {name}
      </Text>
      <SecurityBadge state={badgeState} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
