import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { themeColors, type Colors, type ThemeName } from './tokens';

/** Selects the theme of a subtree: `<ThemeContext value="brand">`. */
export const ThemeContext = createContext<ThemeName>('dark');

export function useColors(): Colors {
  return themeColors[use(ThemeContext)];
}

/** Builds a style sheet once for each theme and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets: Record<ThemeName, Styles> = {
    dark: StyleSheet.create(buildStyles(themeColors.dark)),
    light: StyleSheet.create(buildStyles(themeColors.light)),
    brand: StyleSheet.create(buildStyles(themeColors.brand)),
  };
  return function useStyles() {
    return styleSheets[use(ThemeContext)];
  };
}
