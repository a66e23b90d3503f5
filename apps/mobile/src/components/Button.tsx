import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, opacities, sizes, spacing, useColors, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  text: 'accentText',
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  // A disabled text button has no fill to dim, and its label must keep its contrast.
  const isDimmed = isDisabled && variant !== 'text';
  const labelColor = isDisabled && !isDimmed ? 'textSecondary' : LABEL_COLORS[variant];
  const iconColor = variant === 'secondary' ? 'accentText' : labelColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDimmed && styles.dimmed, style]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isLoading && <Icon icon={icon} size="medium" color={iconColor} />}
      <Text variant="titleSmall" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: sizes.border, borderColor: colors.border },
  danger: { borderWidth: sizes.border, borderColor: colors.danger },
  text: {},
  dimmed: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
