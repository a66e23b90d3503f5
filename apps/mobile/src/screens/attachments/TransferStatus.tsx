import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import type { BlobState } from '../../database/schema/blobs';
import { ATTACHMENT_ERROR_MESSAGES } from '../../store/attachment-error-message';
import type { BubbleColors } from '../chat/bubble-colors';
import type { MessageBlob } from './use-message-blob';

const STATE_DESCRIPTIONS: Partial<Record<BlobState, string>> = {
  uploading: 'Waiting to upload',
  downloading: 'Waiting to download',
  failed: 'The download didn’t finish.',
  expired: 'This file has expired. Ask for it to be sent again.',
  damaged: ATTACHMENT_ERROR_MESSAGES.damagedBlob,
};

interface TransferStatusProps {
  blob: MessageBlob;
  colors: BubbleColors;
}

export function TransferStatus({ blob, colors }: TransferStatusProps): ReactElement | null {
  const { state, fraction } = blob;
  if (fraction !== undefined) {
    const label = state === 'uploading' ? 'Uploading' : 'Downloading';
    return <ProgressBar label={label} fraction={fraction} color={colors.accent} />;
  }
  const description = state && STATE_DESCRIPTIONS[state];
  if (description === undefined) return null;
  return (
    <Text variant="bodySmall" color={colors.secondary}>
      {description}
    </Text>
  );
}
