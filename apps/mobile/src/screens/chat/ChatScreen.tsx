import { useMemo, type ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Spinner } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import type { MainScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useLiveQuery } from '../../store/use-live-query';
import { OutOfRangeBanner } from '../bluetooth/OutOfRangeBanner';
import { ChatCallBanner } from '../calls/ChatCallBanner';
import { StatusBanners } from '../status/StatusBanners';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { MessageList } from './MessageList';

/** A direct or a group conversation. */
export function ChatScreen({ route }: MainScreenProps<'Chat'>): ReactElement {
  const { conversationId } = route.params;
  const { conversations } = useServices();
  const conversation = useLiveQuery(
    useMemo(() => conversations.watchConversation(conversationId), [conversations, conversationId]),
  );

  if (!conversation) {
    return (
      <Screen header={<Header title={null} />}>
        <Spinner />
      </Screen>
    );
  }
  return (
    <Screen
      key={conversation.id}
      isScrollable={false}
      header={<ChatHeader conversation={conversation} />}
    >
      <StatusBanners conversationId={conversation.id}>
        <OutOfRangeBanner conversation={conversation} />
        <ChatCallBanner conversation={conversation} />
      </StatusBanners>
      <MessageList conversation={conversation} />
      <ChatFooter conversation={conversation} />
    </Screen>
  );
}
