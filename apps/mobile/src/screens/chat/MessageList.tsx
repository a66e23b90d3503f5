import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Progress';
import type { Message } from '../../database/schema/messages';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useCurrentTime } from '../../store/use-current-time';
import { createStylesHook, sizes, spacing } from '../../theme';
import { useStopAudioOnBlur } from '../attachments/use-stop-audio-on-blur';
import { listMessageItems, type MessageItem } from './message-items';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { useEndAnchor } from './use-end-anchor';
import { useMessageHistory } from './use-message-history';
import { useReadMarker } from './use-read-marker';

// The threshold is a fraction of the list's height.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({ conversation }: { conversation: Conversation }): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const now = useCurrentTime();
  const { page, loadOlderMessages } = useMessageHistory(conversation.id);
  const items = useMemo(() => page && listMessageItems(page, now), [page, now]);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  useReadMarker(conversation.id, page?.messages);
  useStopAudioOnBlur();
  const scrollToEnd = useCallback(() => listRef.current?.scrollToEnd({ animated: false }), []);
  const endAnchor = useEndAnchor(scrollToEnd);

  // An incoming message leaves a reader in place, but the user's own is always brought into view.
  const lastMessage = page?.messages.at(-1);
  const lastSentSequence = lastMessage?.direction === 'outgoing' ? lastMessage.sequence : null;
  useEffect(() => {
    if (lastSentSequence !== null) scrollToEnd();
  }, [lastSentSequence, scrollToEnd]);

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
    <View onLayout={endAnchor.handleResize} style={styles.container}>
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
        onScroll={endAnchor.handleScroll}
        onContentSizeChange={endAnchor.handleResize}
        contentContainerStyle={styles.content}
      />
      {endAnchor.isFarFromEnd && (
        <View style={styles.endButton}>
          <IconButton
            icon={ChevronDown}
            label="Go to the latest message"
            color="accentText"
            onPress={scrollToEnd}
          />
        </View>
      )}
      {selectedMessage && (
        <MessageSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  content: { paddingBottom: spacing.md },
  endButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    backgroundColor: colors.background,
    borderWidth: sizes.border,
    borderColor: colors.textSecondary,
  },
}));
