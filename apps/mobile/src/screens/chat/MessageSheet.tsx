import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Confirmation } from '../../components/Confirmation';
import { formatDate, formatTime, type HourCycle } from '../../components/formatting/dates';
import { Sheet } from '../../components/Sheet';
import { SheetAction } from '../../components/SheetAction';
import { Text } from '../../components/Text';
import type { Message } from '../../database/schema/messages';
import { useServices } from '../../store/account-context';
import { useAdapters } from '../../store/app-context';
import { useHourCycle } from '../../store/hour-cycle-context';
import { useToast } from '../../store/toast-context';
import { useAsyncAction } from '../../store/use-async-action';
import { SaveFileAction } from '../attachments/SaveFileAction';
import { CALL_PROTECTION_LABEL, STATUS_LABELS, TRANSPORT_LABELS } from './message-text';

interface MessageSheetProps {
  message: Message;
  onClose: () => void;
}

export function MessageSheet({ message, onClose }: MessageSheetProps): ReactElement {
  const { content } = message;
  const { messaging } = useServices();
  const { clipboard } = useAdapters();
  const hourCycle = useHourCycle();
  const showToast = useToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const [deleteMessage] = useAsyncAction(() => {
    onClose();
    return messaging.deleteMessage(message.sequence);
  });

  function copyText(text: string): void {
    clipboard.copyText(text);
    showToast('Copied');
    onClose();
  }

  if (isConfirmingDeletion) {
    return (
      <Confirmation
        isVisible
        isDestructive
        title="Delete this message?"
        message="It is deleted from this phone. Other people keep their copies."
        confirmLabel="Delete from this phone"
        onConfirm={deleteMessage}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title="Message" onClose={onClose}>
      <Text variant="bodySmall" color="textSecondary">
        {describeDelivery(message, hourCycle)}
      </Text>
      {content.kind === 'file' && (
        <SaveFileAction
          messageSequence={message.sequence}
          name={content.name}
          onFinished={onClose}
        />
      )}
      {content.kind === 'text' && (
        <SheetAction icon={Copy} label="Copy" onPress={() => copyText(content.text)} />
      )}
      <SheetAction
        isDestructive
        icon={Trash}
        label="Delete message"
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </Sheet>
  );
}

function describeDelivery(
  { createdAt, direction, isCallProtected, status, transport }: Message,
  hourCycle: HourCycle,
): string {
  const details = [
    `${formatDate(createdAt)}, ${formatTime(createdAt, hourCycle)}`,
    TRANSPORT_LABELS[transport],
  ];
  if (direction === 'outgoing') details.push(STATUS_LABELS[status]);
  if (isCallProtected) details.push(CALL_PROTECTION_LABEL);
  return details.join(' · ');
}
