import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createStylesHook, sizes, spacing, TRANSITION_DURATION_MS } from '../theme';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

// Reanimated skips a layout animation when the system asks for reduced motion.
const ENTERING_ANIMATION = FadeIn.duration(TRANSITION_DURATION_MS);

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  tone?: 'accent' | 'danger';
  action?: ButtonAction;
}

/** A full-width strip that reports an ongoing state. */
export function Banner({ message, icon, tone = 'accent', action }: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      role="status"
      aria-live="polite"
      entering={ENTERING_ANIMATION}
      style={[styles.banner, styles[tone]]}
    >
      {icon && (
        <Icon icon={icon} size="small" color={tone === 'accent' ? 'accentText' : 'danger'} />
      )}
      <Text variant="bodySmall" style={styles.message}>
        {message}
      </Text>
      {action && <TextLink {...action} />}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: sizes.border,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderLeftWidth: sizes.stripe,
  },
  accent: { borderColor: colors.accent },
  danger: { borderColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
