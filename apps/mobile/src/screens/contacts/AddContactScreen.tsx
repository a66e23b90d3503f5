import { getPhoneNumberCountry, normalizePhoneNumber, parseDisplayName } from '@alcove/protocol';
import { useState, type ReactElement } from 'react';
import { DISPLAY_NAME_ERRORS } from '../../components/formatting/display-name-errors';
import { FormScreen } from '../../components/FormScreen';
import {
  createPhoneNumberInput,
  INVALID_PHONE_NUMBER_MESSAGE,
} from '../../components/phone-number/phone-number-input';
import { PhoneNumberField } from '../../components/phone-number/PhoneNumberField';
import { TextField } from '../../components/TextField';
import type { MainScreenProps } from '../../navigation/routes';
import { useAccount, useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';

const MATCH_ERRORS = {
  notRegistered: 'Not on Alcove yet. You can add them once they sign up.',
  ownNumber: 'That’s your own number.',
};

export function AddContactScreen({ navigation }: MainScreenProps<'AddContact'>): ReactElement {
  const { contacts } = useServices();
  const account = useAccount();
  const [phoneInput, setPhoneInput] = useState(() =>
    createPhoneNumberInput(getPhoneNumberCountry(account.phoneE164)),
  );
  const [name, setName] = useState('');
  const [phoneError, setPhoneError] = useState<string | null>(null);
  const parsedName = parseDisplayName(name);
  const nameError = parsedName.status === 'tooLong' ? DISPLAY_NAME_ERRORS.tooLong : null;

  const [addContact, isAdding] = useAsyncAction(async () => {
    const phoneE164 = normalizePhoneNumber(phoneInput.text, phoneInput.country);
    setPhoneError(phoneE164 === null ? INVALID_PHONE_NUMBER_MESSAGE : null);
    if (phoneE164 === null || nameError !== null) return;

    const localName = parsedName.status === 'valid' ? parsedName.displayName : undefined;
    const result = await contacts.addContactByNumber(phoneE164, localName);
    if (result.status !== 'added') {
      setPhoneError(MATCH_ERRORS[result.status]);
    } else if (navigation.isFocused()) {
      navigation.replace('Chat', { conversationId: result.accountId });
    }
  }, setPhoneError);

  return (
    <FormScreen
      title="New contact"
      submitLabel="Add contact"
      hasChanges={phoneInput.text !== '' || name !== ''}
      isSubmitting={isAdding}
      onSubmit={addContact}
    >
      <PhoneNumberField
        autoFocus
        value={phoneInput}
        error={phoneError}
        onChange={(value) => {
          setPhoneInput(value);
          setPhoneError(null);
        }}
        onSubmitEditing={addContact}
      />
      <TextField
        label="Name"
        autoCapitalize="words"
        enterKeyHint="done"
        value={name}
        hint="Optional. Only you see this name."
        error={nameError}
        onChangeText={setName}
        onSubmitEditing={addContact}
      />
    </FormScreen>
  );
}
