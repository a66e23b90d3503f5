import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Progress';
import type { Message } from '../../database/schema/messages';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useCurrentTime } from '../../store/use-current-time';
import { spacing } from '../../theme';
import { useStopAudioOnBlur } from '../attachments/use-stop-audio-on-blur';
import { listMessageItems, type MessageItem } from './message-items';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { useMessageHistory } from './use-message-history';
import { useReadMarker } from './use-read-marker';

// The threshold is a fraction of the list's height.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({ conversation }: { conversation: Conversation }): ReactElement {
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const now = useCurrentTime();
  const { page, loadOlderMessages } = useMessageHistory(conversation.id);
  const items = useMemo(() => page && listMessageItems(page, now), [page, now]);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  useReadMarker(conversation.id, page?.messages);
  useStopAudioOnBlur();

  // An incoming message leaves a reader in place, but the user's own is always brought into view.
  const lastMessage = page?.messages.at(-1);
  const lastSentSequence = lastMessage?.direction === 'outgoing' ? lastMessage.sequence : null;
  useEffect(() => {
    if (lastSentSequence !== null) listRef.current?.scrollToEnd({ animated: false });
  }, [lastSentSequence]);

  if (!page) return <Spinner />;
  if (!lastMessage) {
    return (
      <EmptyState
        title="No messages yet"
        message="Everything in this chat is end-to-end encrypted."
      />
    );
  }
  return (
    <>
      <FlashList
        ref={listRef}
        role="list"
        aria-label="Messages"
        data={items}
        keyExtractor={({ message }) => String(message.sequence)}
        getItemType={({ message }) => message.content.kind}
        renderItem={({ item }) => (
          <MessageRow {...item} conversation={conversation} onSelect={setSelectedMessage} />
        )}
        ListHeaderComponent={page.hasOlderMessages ? <Spinner /> : null}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        contentContainerStyle={styles.content}
      />
      {selectedMessage && (
        <MessageSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
});
