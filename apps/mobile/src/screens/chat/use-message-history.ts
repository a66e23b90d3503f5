import { useMemo, useState } from 'react';
import type { MessagePage } from '../../features/messaging/conversation-queries';
import { useServices } from '../../store/account-context';
import { useLiveQuery } from '../../store/use-live-query';

const PAGE_SIZE = 50;

interface MessageHistory {
  page: MessagePage | undefined;
  loadOlderMessages: () => void;
}

/** The latest messages of a conversation, extended backwards one page at a time. */
export function useMessageHistory(conversationId: string): MessageHistory {
  const { messaging } = useServices();
  const [messageCount, setMessageCount] = useState(PAGE_SIZE);
  const page = useLiveQuery(
    useMemo(
      () => messaging.watchMessages(conversationId, messageCount),
      [conversationId, messageCount, messaging],
    ),
    { keepPreviousValue: true },
  );

  function loadOlderMessages(): void {
    if (page?.hasOlderMessages) setMessageCount(page.messages.length + PAGE_SIZE);
  }

  return { page, loadOlderMessages };
}
