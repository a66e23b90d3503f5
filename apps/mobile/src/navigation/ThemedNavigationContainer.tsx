import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { use, useMemo, type ReactElement, type ReactNode } from 'react';
import { themeColors, ThemeContext, type ThemeName } from '../theme';

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const themeName = use(ThemeContext);
  const theme = useMemo(() => createNavigationTheme(themeName), [themeName]);
  return (
    <NavigationContainer theme={theme}>
      {/* A sheet's content is rendered here, so it can read only the contexts above this point. */}
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}

function createNavigationTheme(themeName: ThemeName): Theme {
  const colors = themeColors[themeName];
  return {
    ...(themeName === 'light' ? DefaultTheme : DarkTheme),
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
