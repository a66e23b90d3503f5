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

const CONFIRMATION_TEXTS = {
  deleteConversation: {
    title: 'Delete this chat?',
    message: 'Its messages and files are deleted from this phone. Other people keep their copies.',
    confirmLabel: 'Delete from this phone',
  },
  leaveGroup: {
    title: 'Leave this group?',
    message: 'You won’t receive its new messages. The ones you have stay on this phone.',
    confirmLabel: 'Leave',
  },
};

type ConfirmedOperation = keyof typeof CONFIRMATION_TEXTS;

interface ConversationSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

/** A conversation's actions, and the members of a group. */
export function ConversationSheet({ conversation, onClose }: ConversationSheetProps): ReactElement {
  const navigation = useMainNavigation();
  const { contacts, conversations } = useServices();
  const [operation, setOperation] = useState<ConfirmedOperation | null>(null);
  const contact = getDirectContact(conversation);

  const [runOperation] = useAsyncAction((name: ConfirmedOperation) => {
    onClose();
    return conversations[name](conversation.id);
  });
  const [setBlocked] = useAsyncAction((isBlocked: boolean) => {
    onClose();
    return contacts.setBlocked(conversation.id, isBlocked);
  });

  function openMember(accountId: string): void {
    onClose();
    navigation.navigate('ContactDetails', { accountId });
  }

  if (operation !== null) {
    return (
      <Confirmation
        isVisible
        isDestructive
        {...CONFIRMATION_TEXTS[operation]}
        onConfirm={() => runOperation(operation)}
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
          {conversation.members.map((member) => (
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
        <SheetAction icon={LogOut} label="Leave group" onPress={() => setOperation('leaveGroup')} />
      )}
      <SheetAction
        isDestructive
        icon={Trash}
        label="Delete chat"
        onPress={() => setOperation('deleteConversation')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  member: { paddingHorizontal: 0, borderBottomWidth: 0 },
});
