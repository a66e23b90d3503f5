import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { CheckboxIndicator } from '../../components/CheckboxIndicator';
import { ContactRow } from '../../components/ContactRow';
import { Header } from '../../components/Header';
import { Spinner } from '../../components/Progress';
import { SettingsRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import type { Contact } from '../../features/contacts/contact-queries';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useLiveQuery } from '../../store/use-live-query';
import { ShortcutsIntroduction } from './ShortcutsIntroduction';
import { useUnblockedContacts } from './use-unblocked-contacts';

export function ShortcutsScreen(): ReactElement {
  const navigation = useMainNavigation();
  const { shortcuts } = useServices();
  const contacts = useUnblockedContacts();
  const chosenContacts = useLiveQuery(
    useMemo(() => shortcuts.watchShortcutContacts(), [shortcuts]),
  );
  const [setShortcutEnabled] = useAsyncAction(shortcuts.setShortcutEnabled);

  function renderContact({ item: contact }: { item: Contact }): ReactElement {
    const isChosen =
      chosenContacts?.some(({ accountId }) => accountId === contact.accountId) ?? false;
    return (
      <ContactRow
        contact={contact}
        role="checkbox"
        aria-checked={isChosen}
        trailing={<CheckboxIndicator isChecked={isChosen} />}
        onPress={() => setShortcutEnabled(contact.accountId, !isChosen)}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<Header title="Shortcuts" />}>
      {contacts && chosenContacts ? (
        <FlashList
          data={contacts}
          keyExtractor={({ accountId }) => accountId}
          renderItem={renderContact}
          ListHeaderComponent={ShortcutsIntroduction}
          ListEmptyComponent={
            <SettingsRow
              title="No contacts yet"
              subtitle="Add someone by their phone number"
              onPress={() => navigation.navigate('AddContact')}
            />
          }
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
