import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, sizes, spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'style'
> {
  title: string | ReactElement;
  titleColor?: ColorName;
  subtitle?: string | ReactElement;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A row of a list of people or conversations. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  style,
  ...touchableProps
}: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        {typeof title === 'string' ? (
          <Text variant="labelLarge" color={titleColor}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

/** A shorter row. With `onPress` and no `trailing`, it ends in a chevron. */
export function SettingsRow({ trailing, style, ...rowProps }: RowProps): ReactElement {
  const styles = useStyles();
  const chevron = rowProps.onPress && (
    <Icon icon={ChevronRight} size="medium" color="textSecondary" />
  );
  return (
    <ListRow {...rowProps} trailing={trailing ?? chevron} style={[styles.settingsRow, style]} />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  settingsRow: { minHeight: sizes.settingsRow },
  labels: { flex: 1 },
}));
