import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, sizes, spacing } from '../theme';
import { Text } from './Text';

interface NoticeCardProps {
  title?: string;
  message: string;
  tone?: 'accent' | 'danger';
  /** Shown below the message, typically a `ButtonRow`. */
  children?: ReactNode;
}

export function NoticeCard({
  title,
  message,
  tone = 'accent',
  children,
}: NoticeCardProps): ReactElement {
  const styles = useStyles();
  const hasTitle = title !== undefined;
  return (
    <View aria-live="polite" style={[styles.card, styles[tone]]}>
      {hasTitle && (
        <Text role="heading" variant="labelLarge">
          {title}
        </Text>
      )}
      <Text variant="bodySmall" color={hasTitle ? 'textSecondary' : 'textPrimary'}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderLeftWidth: sizes.stripe,
  },
  accent: { borderColor: colors.accent },
  danger: { borderColor: colors.danger },
}));
