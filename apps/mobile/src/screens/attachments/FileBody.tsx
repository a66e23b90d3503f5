import type { FileContent } from '@alcove/protocol';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { formatFileSize } from '../../components/formatting/quantities';
import { ProgressBar } from '../../components/Progress';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../store/account-context';
import { getBubbleColors } from '../chat/bubble-colors';
import type { MessageBodyProps } from '../chat/MessageBody';
import { FileSummary } from './FileSummary';
import { TransferStatus } from './TransferStatus';
import { useFileExport } from './use-file-export';
import { useMessageBlob } from './use-message-blob';

export function FileBody(props: MessageBodyProps & { content: FileContent }): ReactElement {
  const { content, message, onSelect } = props;
  const colors = getBubbleColors(message);
  const blob = useMessageBlob(message.sequence);
  const { fraction, startExport, cancelExport } = useFileExport(useServices().attachments.openFile);

  const { readableBlobId, transferAction } = blob;
  const cancelAction = { icon: X, label: 'Cancel opening', onPress: cancelExport };
  const openAction = readableBlobId
    ? { label: 'Open', onPress: () => startExport(readableBlobId, content.name) }
    : { label: 'Options for', onPress: onSelect };
  const pendingAction = fraction === null ? transferAction : cancelAction;
  const { label, onPress } = pendingAction ?? openAction;

  return (
    <>
      <Touchable
        aria-label={`${label} ${content.name}, ${formatFileSize(content.file.sizeBytes)}`}
        onPress={onPress}
        onLongPress={onSelect}
      >
        <FileSummary content={content} icon={pendingAction?.icon} colors={colors} />
      </Touchable>
      <TransferStatus blob={blob} colors={colors} />
      {fraction !== null && (
        <ProgressBar label="Opening" fraction={fraction} color={colors.accent} />
      )}
    </>
  );
}
