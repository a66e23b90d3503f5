import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatTimestamp } from '../../components/formatting/dates';
import { Icon } from '../../components/Icon';
import { NameWithBadge } from '../../components/NameWithBadge';
import { ListRow } from '../../components/Row';
import { Text } from '../../components/Text';
import type { ConversationSummary } from '../../features/messaging/conversation-queries';
import { useHourCycle } from '../../store/hour-cycle-context';
import { createStylesHook, maxFontScales, sizes, spacing, useHasLargeText } from '../../theme';
import { getConversationPreview } from './conversation-preview';
import { ConversationAvatar } from './ConversationAvatar';

interface ConversationRowProps {
  conversation: ConversationSummary;
  now: number;
  onPress: () => void;
  onLongPress: () => void;
}

export function ConversationRow({
  conversation,
  now,
  onPress,
  onLongPress,
}: ConversationRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hourCycle = useHourCycle();
  const { title, badgeState, lastMessage, unreadCount } = conversation;
  const isUndelivered =
    lastMessage?.status === 'failed' || lastMessage?.status === 'awaitingChoice';
  return (
    <ListRow
      leading={!hasLargeText && <ConversationAvatar conversation={conversation} />}
      title={<NameWithBadge name={title} badgeState={badgeState} />}
      subtitle={
        <Text variant="bodySmall" color="textSecondary" align="left" numberOfLines={1}>
          {getConversationPreview(conversation)}
        </Text>
      }
      trailing={
        <View style={styles.status}>
          <Text variant="caption" color="textSecondary">
            {lastMessage && formatTimestamp(lastMessage.createdAt, now, hourCycle)}
          </Text>
          {isUndelivered && (
            <Icon icon={CircleAlert} size="medium" color="danger" label="Not delivered" />
          )}
          {unreadCount > 0 && (
            <View accessible role="img" aria-label={`${unreadCount} unread`} style={styles.counter}>
              <Text
                variant="labelMedium"
                color="onAccent"
                maxFontSizeMultiplier={maxFontScales.fixedBox}
              >
                {unreadCount}
              </Text>
            </View>
          )}
        </View>
      }
      onPress={onPress}
      onLongPress={onLongPress}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  status: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
  counter: {
    minWidth: sizes.counter,
    minHeight: sizes.counter,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.accent,
  },
}));
