import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Spinner } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import type { Contact } from '../../features/contacts/contact-queries';
import { findRecipient } from '../../features/shortcuts/find-recipient';
import type { ShortcutRequest } from '../../features/shortcuts/shortcut-link';
import { useMainNavigation, type MainScreenProps } from '../../navigation/routes';
import { useStartCall } from '../../store/call-layer-context';
import { ShareLocationSheet } from '../location/ShareLocationSheet';
import { ConfirmCallSheet } from './ConfirmCallSheet';
import { RecipientPicker } from './RecipientPicker';
import { useUnblockedContacts } from './use-unblocked-contacts';

const TITLES = { call: 'Choose who to call', shareLocation: 'Choose who to share with' };

export function ShortcutRequestScreen({ route }: MainScreenProps<'ShortcutRequest'>): ReactElement {
  const request = route.params;
  const contacts = useUnblockedContacts();
  return (
    <Screen isScrollable={false} header={<Header title={TITLES[request.action]} />}>
      {contacts ? (
        // A second link replaces the parameters, and must not inherit the first one's recipient.
        <RequestSteps key={JSON.stringify(request)} request={request} contacts={contacts} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

interface RequestStepsProps {
  request: ShortcutRequest;
  contacts: Contact[];
}

function RequestSteps({ request, contacts }: RequestStepsProps): ReactElement {
  const navigation = useMainNavigation();
  const isFocused = useIsFocused();
  const startCall = useStartCall();
  const [recipientId, setRecipientId] = useState(() => findRecipient(request, contacts)?.accountId);
  const recipient = contacts.find(({ accountId }) => accountId === recipientId);

  function renderConfirmation(contact: Contact): ReactElement {
    const { accountId, displayName } = contact;
    const openChat = (): void => navigation.replace('Chat', { conversationId: accountId });
    if (request.action === 'shareLocation') {
      return (
        <ShareLocationSheet
          conversation={{ id: accountId, title: displayName }}
          onClose={openChat}
        />
      );
    }
    return (
      <ConfirmCallSheet
        contact={contact}
        onCancel={() => setRecipientId(undefined)}
        onConfirm={() => {
          openChat();
          startCall({ accountIds: [accountId], type: 'voice' });
        }}
      />
    );
  }

  return (
    <>
      <RecipientPicker
        contacts={contacts}
        spokenName={request.spokenName}
        onSelect={({ accountId }) => setRecipientId(accountId)}
      />
      {recipient && isFocused && renderConfirmation(recipient)}
    </>
  );
}
