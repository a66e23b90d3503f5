import { normalizeOneTimeCode, ONE_TIME_CODE_LENGTH } from '@alcove/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeBoxes } from '../../components/CodeBoxes';
import { FieldMessage } from '../../components/FieldMessage';
import { TextInput } from '../../components/TextInput';
import { spacing } from '../../theme';

interface CodeFieldProps {
  value: string;
  hint?: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** One invisible input lies over the boxes, so that paste and SMS autofill fill all of them. */
export function CodeField({ value, hint, error, onChange }: CodeFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden>
          <CodeBoxes
            label="Digits"
            digits={value}
            boxCount={ONE_TIME_CODE_LENGTH}
            activeIndex={value.length}
          />
        </View>
        <TextInput
          aria-label="Code"
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          value={value}
          onChangeText={(text) => onChange(normalizeOneTimeCode(text))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.lg },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
