import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

interface SectionLabelProps {
  children: string;
  /** Pass `false` inside a container that already has a side margin. */
  hasMargin?: boolean;
}

export function SectionLabel({ children, hasMargin = true }: SectionLabelProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="labelSmall"
      color="textSecondary"
      style={[styles.label, hasMargin && styles.margin]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
  margin: { paddingHorizontal: spacing.lg },
});
