import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import {
  createStylesHook,
  maxFontScales,
  sizes,
  spacing,
  TRANSITION_DURATION_MS,
  useFontScale,
} from '../theme';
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
  // The action wraps onto its own line when it would leave the message less than this width.
  const flexBasis = sizes.minTextColumnWidth * useFontScale(maxFontScales.bar);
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
      <View style={styles.content}>
        <Text
          variant="bodySmall"
          maxFontSizeMultiplier={maxFontScales.bar}
          style={[styles.message, { flexBasis }]}
        >
          {message}
        </Text>
        {action && <TextLink {...action} maxFontScale={maxFontScales.bar} />}
      </View>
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
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    backgroundColor: colors.surface,
    borderLeftWidth: sizes.stripe,
  },
  accent: { borderColor: colors.accent },
  danger: { borderColor: colors.danger },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
}));
