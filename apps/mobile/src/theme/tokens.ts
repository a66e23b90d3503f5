import type { TextStyle } from 'react-native';

const darkColors = {
  background: '#0E1013',
  surface: '#181B20',
  border: '#2A2C2F',
  textPrimary: '#F1EADB',
  textSecondary: '#9C9A94',
  accent: '#E6B04E',
  accentText: '#E6B04E',
  onAccent: '#12161C',
  onAccentSecondary: '#4F3F1E',
  verified: '#4CC98A',
  pending: '#B497FF',
  keyChanged: '#FF7468',
  checking: '#8E939B',
  danger: '#FF7468',
  endCall: '#CF3A30',
  onEndCall: '#FFFFFF',
  scrim: '#000000',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Readonly<Record<ColorName, string>>;

/** `brand` is for the screens that stay dark whichever theme the user chose. */
export type ThemeName = 'dark' | 'light' | 'brand';

export const themeColors: Record<ThemeName, Colors> = {
  dark: darkColors,
  light: {
    ...darkColors,
    background: '#F8F2E4',
    surface: '#EDE4CF',
    border: '#D8D0BD',
    textPrimary: '#12161C',
    textSecondary: '#5F5C55',
    accentText: '#7D5400',
    verified: '#0E6F41',
    pending: '#6637CC',
    keyChanged: '#B5261C',
    checking: '#5D626A',
    danger: '#B5261C',
  },
  brand: { ...darkColors, background: '#0A1722', surface: '#122330', border: '#25333D' },
};

// Each name equals the font's file name on Android and its PostScript name on iOS.
const fontFamilies = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
};

function createTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  trackingEm = 0,
): TextStyle & { fontSize: number; lineHeight: number } {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing: fontSize * trackingEm,
  };
}

export const typography = {
  displayLarge: createTextStyle('bold', 60, 60, -0.045),
  displayMedium: createTextStyle('semiBold', 46, 56),
  displaySmall: createTextStyle('semiBold', 38, 46),
  headlineLarge: createTextStyle('bold', 30, 34, -0.03),
  headlineSmall: createTextStyle('semiBold', 26, 32),
  titleLarge: createTextStyle('semiBold', 22, 28, -0.02),
  titleMedium: createTextStyle('medium', 17, 24),
  titleSmall: createTextStyle('semiBold', 15, 20),
  subtitle: createTextStyle('regular', 17, 24),
  bodyLarge: createTextStyle('regular', 15, 20),
  bodySmall: createTextStyle('regular', 13, 19),
  labelLarge: createTextStyle('medium', 15, 20),
  labelMedium: createTextStyle('semiBold', 13, 19),
  labelSmall: { ...createTextStyle('medium', 11, 16, 0.16), textTransform: 'uppercase' },
  caption: createTextStyle('regular', 11, 16),
  captionBold: createTextStyle('semiBold', 11, 16),
  digits: { ...createTextStyle('medium', 17, 28, 0.08), fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;

export const sizes = {
  border: 1,
  focusBorder: 2,
  stripe: 3,
  bubbleRadius: 4,
  bubbleMaxWidth: '78%',
  statusDot: 6,
  counter: 20,
  checkbox: 24,
  sheetHandleWidth: 36,
  sheetHandleHeight: 4,
  touchTarget: 44,
  button: 48,
  header: 56,
  tabBarIconArea: 36,
  settingsRow: 56,
  codeBox: 60,
  callControl: 64,
  callTile: 120,
  localVideoWidth: 96,
  localVideoHeight: 128,
  compactScreenHeight: 640,
  compactScreenWidth: 360,
  listRow: 68,
  largeCodeBox: 76,
  composerMaxHeight: 124,
  waveformGap: 2,
  waveformHeight: 24,
  attachmentWidth: 240,
  illustration: 160,
  minTextColumnWidth: 120,
  emptyStateButtonWidth: 220,
  emptyStateTextWidth: 280,
} as const;

export const iconSizes = {
  tiny: 12,
  small: 16,
  medium: 18,
  regular: 22,
  large: 28,
  huge: 96,
} as const;

export type IconSize = keyof typeof iconSizes;

export const avatarSizes = { small: 32, regular: 40, medium: 56, large: 80, huge: 132 } as const;

export const markSizes = { regular: 48, large: 88 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4, scrim: 0.6 } as const;

/** Upper bounds for the system's text size setting. `bar` is for headers and banners. */
export const maxFontScales = {
  body: 2,
  title: 1.6,
  bar: 1.5,
  icon: 1.5,
  headline: 1.3,
  fixedBox: 1.3,
} as const;

export const PRESS_DURATION_MS = 100;
export const TRANSITION_DURATION_MS = 240;
