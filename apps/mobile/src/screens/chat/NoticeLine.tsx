import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../components/formatting/dates';
import { SecurityBadge } from '../../components/SecurityBadge';
import { Text } from '../../components/Text';
import type { Message } from '../../database/schema/messages';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useHourCycle } from '../../store/hour-cycle-context';
import { spacing } from '../../theme';
import { CallRecordIcon } from '../calls/CallRecordIcon';
import { describeMessage } from './message-text';

interface NoticeLineProps {
  message: Message;
  conversation: Conversation;
}

/** A line that this device added to the chat. */
export function NoticeLine({ message, conversation }: NoticeLineProps): ReactElement {
  const hourCycle = useHourCycle();
  return (
    <View style={styles.line}>
      <View aria-hidden>
        <NoticeSymbol content={message.content} />
      </View>
      <Text variant="bodySmall" color="textSecondary" align="center" style={styles.text}>
        {describeMessage(message, conversation)} · {formatTime(message.createdAt, hourCycle)}
      </Text>
    </View>
  );
}

function NoticeSymbol({ content }: Pick<Message, 'content'>): ReactElement | null {
  if (content.kind === 'call') return <CallRecordIcon record={content} />;
  if (content.kind !== 'notice') return null;
  if (content.notice === 'firstCallConfirmed') return <SecurityBadge state="verified" />;
  const { notice } = content;
  return notice === 'keyChanged' || notice === 'verified' ? <SecurityBadge state={notice} /> : null;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
