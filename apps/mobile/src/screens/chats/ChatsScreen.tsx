import SquarePen from 'lucide-react-native/icons/square-pen';
import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { ShrinkableView } from '../../components/ShrinkableView';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useCurrentTime } from '../../store/use-current-time';
import { useLiveQuery } from '../../store/use-live-query';
import { AccountNotice } from '../status/AccountNotice';
import { StatusBanners } from '../status/StatusBanners';
import { ConversationRow } from './ConversationRow';
import { ConversationSheet } from './ConversationSheet';

export function ChatsScreen(): ReactElement {
  const navigation = useMainNavigation();
  const { conversations } = useServices();
  const summaries = useLiveQuery(
    useMemo(() => conversations.watchConversations(), [conversations]),
  );
  const now = useCurrentTime();
  const [selectedConversation, setSelectedConversation] = useState<Conversation | null>(null);
  const openContacts = (): void => navigation.navigate('Tabs', { screen: 'Contacts' });

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title="Chats"
          actions={<IconButton icon={SquarePen} label="New chat" onPress={openContacts} />}
        />
      }
    >
      <StatusBanners />
      <ShrinkableView>
        <AccountNotice />
      </ShrinkableView>
      <RowList
        data={summaries}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item: conversation }) => (
          <ConversationRow
            conversation={conversation}
            now={now}
            onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
            onLongPress={() => setSelectedConversation(conversation)}
          />
        )}
        emptyState={
          <EmptyState
            title="Start a conversation"
            message="Find the people you know. Only their phones can read what you send."
            action={{ label: 'Open Contacts', onPress: openContacts }}
          />
        }
      />
      {selectedConversation && (
        <ConversationSheet
          conversation={selectedConversation}
          onClose={() => setSelectedConversation(null)}
        />
      )}
    </Screen>
  );
}
