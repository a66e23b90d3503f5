import type { CountryCode } from 'libphonenumber-js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { createStylesHook, maxFontScales, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from '../TextField';
import { Touchable } from '../Touchable';
import { CountryPicker } from './CountryPicker';
import {
  formatCallingCode,
  updatePhoneNumberInput,
  type PhoneNumberInput,
} from './phone-number-input';

interface PhoneNumberFieldProps extends Omit<TextFieldProps, 'label' | 'value' | 'onChange'> {
  value: PhoneNumberInput;
  onChange: (value: PhoneNumberInput) => void;
}

export function PhoneNumberField({
  value,
  onChange,
  ...fieldProps
}: PhoneNumberFieldProps): ReactElement {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const callingCode = formatCallingCode(value.country);

  function selectCountry(country: CountryCode): void {
    onChange({ ...value, country });
    setIsPickerOpen(false);
  }

  return (
    <>
      <TextField
        label="Phone number"
        variant="headlineSmall"
        maxFontSizeMultiplier={maxFontScales.fixedBox}
        inputMode="tel"
        value={value.text}
        onChangeText={(text) => onChange(updatePhoneNumberInput(value, text))}
        leading={
          <Touchable
            aria-label={`Country code ${callingCode}`}
            onPress={() => setIsPickerOpen(true)}
            style={styles.countryButton}
          >
            <Text variant="headlineSmall">{callingCode}</Text>
            <Icon icon={ChevronDown} size="medium" />
          </Touchable>
        }
        {...fieldProps}
      />
      {isPickerOpen && (
        <CountryPicker onSelect={selectCountry} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  countryButton: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: sizes.border,
    borderColor: colors.textSecondary,
  },
}));
