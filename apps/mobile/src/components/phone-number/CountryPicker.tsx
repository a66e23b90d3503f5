import type { CountryCode } from 'libphonenumber-js';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { useIsCallScreenOpen } from '../../store/call-layer-context';
import { EmptyState } from '../EmptyState';
import { normalizeSearchText } from '../formatting/search';
import { Header } from '../Header';
import { SettingsRow } from '../Row';
import { RowList } from '../RowList';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { listCountries } from './countries';

interface CountryPickerProps {
  onSelect: (country: CountryCode) => void;
  onClose: () => void;
}

export function CountryPicker({ onSelect, onClose }: CountryPickerProps): ReactElement {
  const isCallScreenOpen = useIsCallScreenOpen();
  const [countries] = useState(listCountries);
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query);
  const matches = countries.filter((country) => country.searchText.includes(searchText));

  return (
    <Modal
      visible={!isCallScreenOpen}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Screen isScrollable={false} header={<Header title="Country" onBack={onClose} />}>
        <SearchField
          label="Search countries"
          placeholder="Country or code"
          value={query}
          onChangeText={setQuery}
        />
        <RowList
          data={matches}
          keyExtractor={(country) => country.code}
          renderItem={({ item: country }) => (
            <SettingsRow
              title={country.name}
              trailing={<Text color="textSecondary">{country.callingCode}</Text>}
              onPress={() => onSelect(country.code)}
            />
          )}
          emptyState={
            <EmptyState
              title="No country found"
              message="Try its name in English, or its calling code."
            />
          }
        />
      </Screen>
    </Modal>
  );
}
