import { useMemo, type ReactElement } from 'react';
import { ContactRow } from '../../components/ContactRow';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useLiveQuery } from '../../store/use-live-query';

export function BlockedContactsScreen(): ReactElement {
  const { contacts } = useServices();
  const blockedContacts = useLiveQuery(useMemo(() => contacts.watchBlockedContacts(), [contacts]));
  const [setBlocked] = useAsyncAction(contacts.setBlocked);
  return (
    <Screen isScrollable={false} header={<Header title="Blocked people" />}>
      <RowList
        data={blockedContacts}
        keyExtractor={(contact) => contact.accountId}
        renderItem={({ item: contact }) => (
          <ContactRow
            contact={contact}
            trailing={
              <TextLink label="Unblock" onPress={() => setBlocked(contact.accountId, false)} />
            }
          />
        )}
        emptyState={
          <EmptyState
            title="No one is blocked"
            message="To block someone, open their chat and tap their name."
          />
        }
      />
    </Screen>
  );
}
