import { useState, type ReactElement } from 'react';
import { Confirmation } from '../../components/Confirmation';
import { isolateText } from '../../components/formatting/names';
import { SettingsRow } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import type { Contact } from '../../features/contacts/contact-queries';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { VoiceProfileRow } from '../calls/VoiceProfileRow';
import { DeleteChatConfirmation } from '../chats/DeleteChatConfirmation';

export function ContactOptions({ contact }: { contact: Contact }): ReactElement {
  const { accountId, isBlocked, isSaved } = contact;
  const { contacts } = useServices();
  const [saveContact] = useAsyncAction(contacts.saveContact);
  const [setBlocked] = useAsyncAction(contacts.setBlocked);
  const [confirmation, setConfirmation] = useState<'deleteChat' | 'removeContact' | null>(null);
  const closeConfirmation = (): void => setConfirmation(null);
  return (
    <>
      <SectionLabel>Options</SectionLabel>
      <VoiceProfileRow contact={contact} />
      {!isSaved && <SettingsRow title="Add to contacts" onPress={() => saveContact(accountId)} />}
      <SettingsRow
        title={isBlocked ? 'Unblock' : 'Block'}
        subtitle={`${isBlocked ? 'Receive' : 'Stop'} their messages and calls on this phone`}
        onPress={() => setBlocked(accountId, !isBlocked)}
      />
      <SettingsRow
        title="Delete chat"
        titleColor="danger"
        onPress={() => setConfirmation('deleteChat')}
      />
      <SettingsRow
        title="Remove contact"
        titleColor="danger"
        onPress={() => setConfirmation('removeContact')}
      />
      {confirmation === 'deleteChat' && (
        <DeleteChatConfirmation conversationId={accountId} onClose={closeConfirmation} />
      )}
      {confirmation === 'removeContact' && (
        <RemoveContactConfirmation contact={contact} onClose={closeConfirmation} />
      )}
    </>
  );
}

interface RemoveContactConfirmationProps {
  contact: Contact;
  onClose: () => void;
}

function RemoveContactConfirmation({
  contact,
  onClose,
}: RemoveContactConfirmationProps): ReactElement {
  const navigation = useMainNavigation();
  const { contacts, voiceRecorder } = useServices();
  const [removeContact] = useAsyncAction(async () => {
    onClose();
    // The chat closes first, or it would save its draft again after the deletion.
    navigation.popToTop();
    await voiceRecorder.discardRecording(contact.accountId);
    await contacts.removeContact(contact.accountId);
  });
  const consequence = contact.isBlocked ? 'They stay blocked.' : 'They can still write to you.';
  return (
    <Confirmation
      isVisible
      isDestructive
      title={`Remove ${isolateText(contact.displayName)}?`}
      message={`Their messages, files, verification and voice profile are deleted from this phone. ${consequence}`}
      confirmLabel="Remove and delete"
      onConfirm={removeContact}
      onCancel={onClose}
    />
  );
}
