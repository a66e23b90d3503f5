import { useState, type ReactElement } from 'react';
import { ContactRow } from '../../components/ContactRow';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/RowList';
import type { Contact } from '../../features/contacts/contact-queries';
import { useMainNavigation } from '../../navigation/routes';
import { ContactSearchField } from '../contacts/ContactSearchField';
import { filterContacts } from '../contacts/filter-contacts';

interface RecipientPickerProps {
  contacts: Contact[];
  spokenName: string;
  onSelect: (contact: Contact) => void;
}

export function RecipientPicker({
  contacts,
  spokenName,
  onSelect,
}: RecipientPickerProps): ReactElement {
  const navigation = useMainNavigation();
  // A name that matches nobody was probably misheard, so the list then starts unfiltered.
  const [query, setQuery] = useState(() =>
    filterContacts(contacts, spokenName).length > 0 ? spokenName : '',
  );

  return (
    <>
      <ContactSearchField value={query} onChangeText={setQuery} />
      <RowList
        data={filterContacts(contacts, query)}
        keyExtractor={({ accountId }) => accountId}
        renderItem={({ item }) => <ContactRow contact={item} onPress={() => onSelect(item)} />}
        emptyState={
          <EmptyState
            title="No one found"
            message="Shortcuts work with the people in your contacts."
            action={{ label: 'Add by number', onPress: () => navigation.navigate('AddContact') }}
          />
        }
      />
    </>
  );
}
