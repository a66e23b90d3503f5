import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../components/formatting/dates';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Message, MessageStatus } from '../../database/schema/messages';
import { useHourCycle } from '../../store/hour-cycle-context';
import { spacing } from '../../theme';
import { getBubbleColors } from './bubble-colors';
import { CALL_PROTECTION_LABEL, STATUS_LABELS, TRANSPORT_LABELS } from './message-text';

const TRANSPORT_ICONS: Record<Message['transport'], LucideIcon> = {
  internet: Globe,
  bluetooth: Bluetooth,
};

const STATUS_ICONS: Record<MessageStatus, LucideIcon> = {
  queued: Clock,
  sending: ArrowUp,
  sent: Check,
  delivered: CheckCheck,
  read: CheckCheck,
  failed: CircleAlert,
  awaitingChoice: CircleAlert,
};

/** The last line of a bubble: transport, time and delivery status. */
export function MessageMetadata({ message }: { message: Message }): ReactElement {
  const { createdAt, direction, isCallProtected, status, transport } = message;
  const hourCycle = useHourCycle();
  const color = getBubbleColors(message).secondary;
  const isOutgoing = direction === 'outgoing';
  return (
    <View style={styles.row}>
      {isCallProtected && (
        <Icon icon={Lock} size="tiny" color={color} label={CALL_PROTECTION_LABEL} />
      )}
      <Icon
        icon={TRANSPORT_ICONS[transport]}
        size="tiny"
        color={color}
        label={TRANSPORT_LABELS[transport]}
      />
      <Text variant="caption" color={color}>
        {formatTime(createdAt, hourCycle)}
      </Text>
      {isOutgoing && (
        <Icon icon={STATUS_ICONS[status]} size="tiny" color={color} label={STATUS_LABELS[status]} />
      )}
      {isOutgoing && status === 'read' && (
        <Text aria-hidden variant="caption" color={color}>
          {STATUS_LABELS.read}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
