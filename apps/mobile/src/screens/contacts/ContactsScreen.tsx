import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { ContactRow } from '../../components/ContactRow';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useLiveQuery } from '../../store/use-live-query';
import { StatusBanners } from '../status/StatusBanners';
import { filterContacts } from './filter-contacts';

export function ContactsScreen(): ReactElement {
  const navigation = useMainNavigation();
  const { contacts } = useServices();
  const savedContacts = useLiveQuery(useMemo(() => contacts.watchContacts(), [contacts]));
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => savedContacts && filterContacts(savedContacts, query),
    [savedContacts, query],
  );
  const openAddContact = (): void => navigation.navigate('AddContact');

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title="Contacts"
          actions={<IconButton icon={UserPlus} label="New contact" onPress={openAddContact} />}
        />
      }
    >
      <StatusBanners />
      <SearchField
        label="Search contacts"
        placeholder="Name or number"
        value={query}
        onChangeText={setQuery}
      />
      <RowList
        data={matches}
        keyExtractor={(contact) => contact.accountId}
        ListHeaderComponent={<SectionLabel>{`On Alcove · ${matches?.length ?? 0}`}</SectionLabel>}
        renderItem={({ item: contact }) => (
          <ContactRow
            contact={contact}
            onPress={() => navigation.navigate('Chat', { conversationId: contact.accountId })}
          />
        )}
        emptyState={
          <EmptyState
            title={query === '' ? 'No contacts yet' : 'No one found'}
            message="Add someone who uses Alcove by their phone number."
            action={{ label: 'Add by number', onPress: openAddContact }}
          />
        }
      />
    </Screen>
  );
}
