import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing, useHasLargeText } from '../theme';
import { Button, type ButtonAction } from './Button';
import { Heading } from './Heading';
import { Mark } from './Mark';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Takes the place of a list that has no rows, and scrolls as the list would. */
export function EmptyState({
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!hasLargeText && <Mark />}
      <Heading variant="titleLarge" align="center">
        {title}
      </Heading>
      <Text color="textSecondary" align="center" style={!hasLargeText && styles.narrowMessage}>
        {message}
      </Text>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  narrowMessage: { maxWidth: sizes.emptyStateTextWidth },
  actions: { minWidth: sizes.emptyStateButtonWidth, gap: spacing.sm, marginTop: spacing.md },
});
