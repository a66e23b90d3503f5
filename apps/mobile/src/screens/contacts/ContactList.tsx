import { useMemo, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from '../../components/Button';
import { ContactRow } from '../../components/ContactRow';
import { EmptyState } from '../../components/EmptyState';
import { NoticeCard } from '../../components/NoticeCard';
import { RowList } from '../../components/RowList';
import { SectionLabel } from '../../components/SectionLabel';
import { Tag } from '../../components/Tag';
import type { Contact } from '../../features/contacts/contact-queries';
import { useMainNavigation } from '../../navigation/routes';
import { spacing, useColors } from '../../theme';
import { ContactSearchField } from './ContactSearchField';
import { filterContacts } from './filter-contacts';
import type { AddressBookState } from './use-address-book';

interface ContactListProps {
  contacts: Contact[];
  addressBook: AddressBookState;
  addAction: ButtonAction;
}

export function ContactList({ contacts, addressBook, addAction }: ContactListProps): ReactElement {
  const navigation = useMainNavigation();
  const colors = useColors();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterContacts(contacts, query), [contacts, query]);

  return (
    <>
      <ContactSearchField value={query} onChangeText={setQuery} />
      <RowList
        data={matches}
        keyExtractor={(contact) => contact.accountId}
        refreshControl={
          <RefreshControl
            refreshing={addressBook.isMatching}
            onRefresh={addressBook.matchContacts}
            tintColor={colors.accentText}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponent={<SectionLabel>{`On Alcove · ${matches.length}`}</SectionLabel>}
        ListFooterComponent={query === '' ? <AddressBookFooter {...addressBook} /> : null}
        renderItem={({ item: contact }) => (
          <ContactRow
            contact={contact}
            trailing={contact.isBlocked && <Tag label="Blocked" />}
            onPress={() => navigation.navigate('ContactDetails', { accountId: contact.accountId })}
          />
        )}
        emptyState={
          <EmptyState
            title="No one found"
            message="Add someone who uses Alcove by their phone number."
            action={addAction}
          />
        }
      />
    </>
  );
}

function AddressBookFooter(addressBook: AddressBookState): ReactElement {
  const { accessPrompt, hasAccess, isMatching, matchContacts } = addressBook;
  return (
    <View style={styles.footer}>
      {accessPrompt && (
        <NoticeCard title={accessPrompt.title} message={accessPrompt.message}>
          <Button variant="secondary" {...accessPrompt.action} />
        </NoticeCard>
      )}
      {hasAccess && (
        <Button
          variant="text"
          label="Check for new contacts"
          isDisabled={isMatching}
          onPress={matchContacts}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.lg },
});
