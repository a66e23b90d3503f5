import { sortBy } from 'es-toolkit/array';
import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Confirmation } from '../../components/Confirmation';
import { ContactRow } from '../../components/ContactRow';
import { Sheet } from '../../components/Sheet';
import { SheetAction } from '../../components/SheetAction';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { getDirectContact } from '../chat/direct-contact';
import { DeleteChatConfirmation } from './DeleteChatConfirmation';

interface ConversationSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

/** A conversation's actions, and the members of a group. */
export function ConversationSheet({ conversation, onClose }: ConversationSheetProps): ReactElement {
  const navigation = useMainNavigation();
  const { contacts, conversations } = useServices();
  const [confirmation, setConfirmation] = useState<'deleteChat' | 'leaveGroup' | null>(null);
  const contact = getDirectContact(conversation);

  const [leaveGroup] = useAsyncAction(() => {
    onClose();
    return conversations.leaveGroup(conversation.id);
  });
  const [setBlocked] = useAsyncAction((isBlocked: boolean) => {
    onClose();
    return contacts.setBlocked(conversation.id, isBlocked);
  });

  function openMember(accountId: string): void {
    onClose();
    navigation.navigate('ContactDetails', { accountId });
  }

  if (confirmation === 'deleteChat') {
    return <DeleteChatConfirmation conversationId={conversation.id} onClose={onClose} />;
  }
  if (confirmation === 'leaveGroup') {
    return (
      <Confirmation
        isVisible
        isDestructive
        title="Leave this group?"
        message="You won’t receive its new messages. The ones you have stay on this phone."
        confirmLabel="Leave"
        onConfirm={leaveGroup}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={contact?.displayName ?? 'Group'} onClose={onClose}>
      {contact ? (
        <SheetAction
          icon={Ban}
          label={contact.isBlocked ? 'Unblock' : 'Block'}
          onPress={() => setBlocked(!contact.isBlocked)}
        />
      ) : (
        <View>
          {sortBy(conversation.members, ['displayName']).map((member) => (
            <ContactRow
              key={member.accountId}
              contact={member}
              style={styles.member}
              onPress={() => openMember(member.accountId)}
            />
          ))}
        </View>
      )}
      {!contact && !conversation.hasLeft && (
        <SheetAction
          icon={LogOut}
          label="Leave group"
          onPress={() => setConfirmation('leaveGroup')}
        />
      )}
      <SheetAction
        isDestructive
        icon={Trash}
        label="Delete chat"
        onPress={() => setConfirmation('deleteChat')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  member: { paddingHorizontal: 0, borderBottomWidth: 0 },
});
