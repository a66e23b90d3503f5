import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatTimestamp } from '../../components/formatting/dates';
import { NameWithBadge } from '../../components/NameWithBadge';
import { ListRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { isMissedCall, type CallHistoryEntry } from '../../features/calls/call-records';
import { useHourCycle } from '../../store/hour-cycle-context';
import { createStylesHook, sizes, spacing, useHasLargeText } from '../../theme';
import { ConversationAvatar } from '../chats/ConversationAvatar';
import { describeCallRecord } from './call-text';
import { CallButton } from './CallButtons';
import { CallRecordIcon } from './CallRecordIcon';

interface CallHistoryRowProps {
  entry: CallHistoryEntry;
  now: number;
  onPress: () => void;
}

export function CallHistoryRow({ entry, now, onPress }: CallHistoryRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hourCycle = useHourCycle();
  const { record, startedAt, conversation } = entry;
  return (
    // The button is beside the row, because a screen reader cannot reach one inside it.
    <View style={styles.container}>
      <ListRow
        leading={!hasLargeText && <ConversationAvatar conversation={conversation} />}
        title={<NameWithBadge name={conversation.title} badgeState={conversation.badgeState} />}
        subtitle={
          <View style={styles.subtitle}>
            <CallRecordIcon record={record} />
            <Text
              variant="bodySmall"
              color={isMissedCall(record) ? 'danger' : 'textSecondary'}
              style={styles.description}
            >
              {describeCallRecord(record)} · {formatTimestamp(startedAt, now, hourCycle)}
            </Text>
          </View>
        }
        onPress={onPress}
        style={styles.row}
      />
      <CallButton conversation={conversation} type={record.type} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  row: { flex: 1, paddingRight: 0, borderBottomWidth: 0 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flexShrink: 1 },
}));
