import { normalizePhoneNumber, ONE_TIME_CODE_LENGTH } from '@alcove/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import {
  createPhoneNumberInput,
  INVALID_PHONE_NUMBER_MESSAGE,
} from '../../components/phone-number/phone-number-input';
import { PhoneNumberField } from '../../components/phone-number/PhoneNumberField';
import { StepScreen } from '../../components/StepScreen';
import type { SignUpScreenProps } from '../../navigation/routes';
import { useAdapters } from '../../store/app-context';
import { useAuth } from '../../store/auth-context';
import { useAsyncAction } from '../../store/use-async-action';
import { getAuthFailureMessage } from './auth-failure-message';

export function PhoneNumberScreen({ navigation }: SignUpScreenProps<'PhoneNumber'>): ReactElement {
  const auth = useAuth();
  const { clock, deviceInfo } = useAdapters();
  const [input, setInput] = useState(() => createPhoneNumberInput(deviceInfo.getDefaultCountry()));
  const [error, setError] = useState<string | null>(null);

  const [sendCode, isSending] = useAsyncAction(async () => {
    const phoneE164 = normalizePhoneNumber(input.text, input.country);
    if (phoneE164 === null) {
      setError(INVALID_PHONE_NUMBER_MESSAGE);
      return;
    }
    setError(null);
    const result = await auth.requestCode(phoneE164);
    if (result.status === 'sent') {
      navigation.navigate('Code', { phoneE164 });
    } else {
      setError(getAuthFailureMessage(result, clock.getTime()));
    }
  });

  return (
    <StepScreen
      hasBackButton
      overline="Step 1 of 3"
      title="Your phone number."
      footer={<Button label="Send code" isLoading={isSending} onPress={sendCode} />}
    >
      <PhoneNumberField
        isLabelHidden
        autoFocus
        autoComplete="tel"
        value={input}
        hint={`We’ll text you a ${ONE_TIME_CODE_LENGTH}-digit code. No invitation needed.`}
        error={error}
        onChange={(value) => {
          setInput(value);
          setError(null);
        }}
        onSubmitEditing={isSending ? undefined : sendCode}
      />
    </StepScreen>
  );
}
