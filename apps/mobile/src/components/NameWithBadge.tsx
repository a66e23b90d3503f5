import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeState } from '../devices/badge-state';
import { spacing, type TextVariant } from '../theme';
import { SecurityBadge } from './SecurityBadge';
import { Tag } from './Tag';
import { Text } from './Text';

interface NameWithBadgeProps {
  name: string;
  badgeState: BadgeState;
  organizationName?: string | null;
  variant?: TextVariant;
}

/**
 * The name is a text element of its own, so its bidirectional controls cannot reorder the badge or
 * the tag. A long name is truncated; the badge never is.
 */
export function NameWithBadge({
  name,
  badgeState,
  organizationName,
  variant = 'labelLarge',
}: NameWithBadgeProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant={variant} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <SecurityBadge state={badgeState} />
      {organizationName ? <Tag label={organizationName} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
