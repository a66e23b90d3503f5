import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, sizes, spacing, ThemeContext } from '../theme';

const MARGINS = { none: 0, regular: spacing.lg, wide: spacing.xxl };
const CONTENT_END_PADDING = spacing.lg;
/** From the caret of a focused field to the end of its hint or error. */
const FIELD_CLEARANCE = spacing.huge;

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
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const isOverflowing = contentHeight - CONTENT_END_PADDING > viewportHeight;

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const contentPadding = { paddingHorizontal: MARGINS[margin] };

  return (
    <KeyboardAvoidingView
      // Scrollable content keeps its height, and scrolls the focused field into view.
      enabled={!isScrollable}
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
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[styles.scrollContent, contentPadding, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, contentPadding, contentStyle]}>{children}</View>
        )}
        {footer && (
          <KeyboardStickyView
            enabled={isScrollable}
            offset={{ opened: safeAreaPadding.paddingBottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              margin === 'wide' && contentPadding,
              (isOverflowing || !isScrollable) && styles.separatedFooter,
            ]}
          >
            {footer}
          </KeyboardStickyView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: CONTENT_END_PADDING },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    backgroundColor: colors.background,
    borderTopWidth: sizes.border,
    borderColor: colors.background,
  },
  separatedFooter: { borderColor: colors.border },
}));
