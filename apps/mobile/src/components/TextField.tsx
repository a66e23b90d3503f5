import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, sizes, spacing } from '../theme';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  /** For a field that the screen's heading already names. The label stays its accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  leading?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  leading,
  variant = 'titleMedium',
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      {!isLabelHidden && (
        <Text aria-hidden variant="labelSmall" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={styles.row}>
        {leading}
        <TextInput
          aria-label={label}
          variant={variant}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isFocused && styles.focusedInput,
            Boolean(error) && styles.invalidInput,
          ]}
          {...inputProps}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.md },
  input: {
    flex: 1,
    minHeight: sizes.settingsRow,
    borderBottomWidth: sizes.border,
    borderColor: colors.textSecondary,
  },
  focusedInput: { borderBottomWidth: sizes.focusBorder, borderColor: colors.accentText },
  invalidInput: { borderColor: colors.danger },
}));
