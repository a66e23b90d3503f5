import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StatusBar, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing, ThemeContext } from '../theme';

const MARGINS = { none: 0, regular: spacing.lg, wide: spacing.xxl };

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Buttons fixed below the content and above the keyboard, with the primary one last. */
  footer?: ReactNode;
  /** Pass `false` when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  margin?: keyof typeof MARGINS;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The frame of every screen: background, status bar, safe areas, keyboard and scrolling. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  margin = 'none',
  contentStyle,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLightTheme = use(ThemeContext) === 'light';
  const hasTabBar = use(TabBarLayoutContext) !== undefined;

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const contentPadding = { paddingHorizontal: MARGINS[margin] };

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding must not be added to its height.
      keyboardVerticalOffset={-safeAreaPadding.paddingBottom}
      style={styles.screen}
    >
      <StatusBar barStyle={isLightTheme ? 'dark-content' : 'light-content'} />
      <View style={[styles.fill, safeAreaPadding]}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.scrollContent, contentPadding, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentPadding, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, margin === 'wide' && contentPadding]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
