import { use, type ComponentPropsWithRef, type ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import {
  createStylesHook,
  maxFontScales,
  sizes,
  ThemeContext,
  typography,
  useColors,
  type TextVariant,
} from '../theme';

export interface TextInputProps extends ComponentPropsWithRef<typeof NativeTextInput> {
  variant?: TextVariant;
}

/** An undecorated input in the app's type and colours. */
export function TextInput({
  variant = 'bodyLarge',
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  // `lineHeight` is left out because it displaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <NativeTextInput
      keyboardAppearance={use(ThemeContext) === 'light' ? 'light' : 'dark'}
      maxFontSizeMultiplier={maxFontScales.body}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
  },
}));
