import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, maxFontScales, sizes, spacing } from '../theme';
import { BackButton } from './BackButton';
import { Heading } from './Heading';

interface HeaderProps {
  title: ReactNode;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
  onBack?: () => void;
}

interface TabHeaderProps extends Pick<HeaderProps, 'actions'> {
  title: string;
}

/** The header of a pushed screen, with a back button. */
export function Header({ title, actions, onBack }: HeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Heading variant="titleMedium" maxFontSizeMultiplier={maxFontScales.bar}>
            {title}
          </Heading>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

/** The header of a tab's root screen. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Heading variant="titleLarge" style={styles.tabTitle}>{`${title}.`}</Heading>
      {actions}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  tabTitle: { flex: 1, paddingHorizontal: spacing.md },
}));
