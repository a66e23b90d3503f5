import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useLiveQuery } from '../../store/use-live-query';
import { StatusBanners } from '../status/StatusBanners';
import { ContactList } from './ContactList';
import { useAddressBook } from './use-address-book';

const NO_CONTACTS_TEXTS = {
  title: 'No contacts yet',
  message: 'People in your address book appear here once they join Alcove.',
};

export function ContactsScreen(): ReactElement {
  const navigation = useMainNavigation();
  const { contacts } = useServices();
  const savedContacts = useLiveQuery(useMemo(() => contacts.watchContacts(), [contacts]));
  const addressBook = useAddressBook();
  const addAction = { label: 'Add by number', onPress: () => navigation.navigate('AddContact') };

  function renderContent(): ReactElement {
    if (!savedContacts || !addressBook) return <Spinner />;
    if (savedContacts.length > 0) {
      return (
        <ContactList contacts={savedContacts} addressBook={addressBook} addAction={addAction} />
      );
    }
    if (addressBook.isMatching) return <Spinner label="Checking your address book" />;

    const matchAction = { label: 'Check again', onPress: addressBook.matchContacts };
    return (
      <EmptyState
        {...(addressBook.accessPrompt ?? { ...NO_CONTACTS_TEXTS, action: addAction })}
        secondaryAction={
          addressBook.hasAccess ? matchAction : addressBook.accessPrompt && addAction
        }
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title="Contacts"
          actions={<IconButton icon={UserPlus} label="New contact" onPress={addAction.onPress} />}
        />
      }
    >
      <StatusBanners />
      {renderContent()}
    </Screen>
  );
}
