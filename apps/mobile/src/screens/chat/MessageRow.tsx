import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { Message } from '../../database/schema/messages';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { spacing } from '../../theme';
import { DeliveryProblem } from './DeliveryProblem';
import { EncryptionLabel } from './EncryptionLabel';
import type { MessageItem } from './message-items';
import { MessageBubble } from './MessageBubble';
import { NoticeLine } from './NoticeLine';

interface MessageRowProps extends MessageItem {
  conversation: Conversation;
  onSelect: (message: Message) => void;
}

export function MessageRow({
  message,
  isFirstOfConversation,
  dayLabel,
  conversation,
  onSelect,
}: MessageRowProps): ReactElement {
  return (
    <View role="listitem" style={styles.row}>
      {isFirstOfConversation && <EncryptionLabel />}
      {dayLabel !== null && (
        <Text
          role="heading"
          variant="labelSmall"
          color="textSecondary"
          align="center"
          style={styles.day}
        >
          {dayLabel}
        </Text>
      )}
      {message.direction === 'local' ? (
        <NoticeLine message={message} conversation={conversation} />
      ) : (
        <MessageBubble
          message={message}
          conversation={conversation}
          onSelect={() => onSelect(message)}
        />
      )}
      {message.direction === 'outgoing' && <DeliveryProblem message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  day: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
