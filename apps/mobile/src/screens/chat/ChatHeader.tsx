import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Header } from '../../components/Header';
import { NameWithBadge } from '../../components/NameWithBadge';
import { BADGE_LABELS } from '../../components/SecurityBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useMainNavigation } from '../../navigation/routes';
import { maxFontScales, sizes, spacing } from '../../theme';
import { useConversationTransport } from '../bluetooth/use-conversation-transport';
import { CallButtons } from '../calls/CallButtons';
import { ConversationAvatar } from '../chats/ConversationAvatar';
import { ConversationSheet } from '../chats/ConversationSheet';
import { TRANSPORT_LABELS } from './message-text';

export function ChatHeader({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useMainNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openDetails(): void {
    if (conversation.type === 'group') setIsSheetOpen(true);
    else navigation.navigate('ContactDetails', { accountId: conversation.id });
  }

  return (
    <>
      <Header
        title={<ChatTitle conversation={conversation} onPress={openDetails} />}
        actions={<CallButtons conversation={conversation} />}
      />
      {isSheetOpen && (
        <ConversationSheet conversation={conversation} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface ChatTitleProps {
  conversation: Conversation;
  onPress: () => void;
}

function ChatTitle({ conversation, onPress }: ChatTitleProps): ReactElement {
  const { title, badgeState } = conversation;
  const transport = useConversationTransport(conversation);
  const { width, fontScale } = useWindowDimensions();
  // A compact header has room only for the name, the badge and the transport.
  const isCompact = width / fontScale < sizes.compactScreenWidth;
  return (
    <Touchable accessibilityHint="Opens details" onPress={onPress} style={styles.title}>
      {!isCompact && <ConversationAvatar conversation={conversation} size="small" />}
      <View style={styles.labels}>
        <NameWithBadge
          name={title}
          badgeState={badgeState}
          variant="titleMedium"
          maxFontSizeMultiplier={maxFontScales.bar}
        />
        <Text
          variant="labelSmall"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.fixedBox}
        >
          {!isCompact && badgeState === 'verified' && `${BADGE_LABELS.verified} · `}
          {TRANSPORT_LABELS[transport]}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
});
