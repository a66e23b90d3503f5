import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/Progress';
import { SheetAction } from '../../components/SheetAction';
import { useFileSaving } from './use-file-export';
import { useMessageBlob } from './use-message-blob';

interface SaveFileActionProps {
  messageSequence: number;
  name: string;
  onFinished: () => void;
}

/** Closing the sheet cancels the decryption. */
export function SaveFileAction({
  messageSequence,
  name,
  onFinished,
}: SaveFileActionProps): ReactElement | null {
  const { readableBlobId } = useMessageBlob(messageSequence);
  const { fraction, startExport } = useFileSaving(onFinished);
  if (!readableBlobId) return null;
  return (
    <>
      <SheetAction
        icon={Download}
        label="Save a copy"
        description="Outside Alcove, and not encrypted"
        isDisabled={fraction !== null}
        onPress={() => startExport(readableBlobId, name)}
      />
      {fraction !== null && <ProgressBar label="Saving" fraction={fraction} />}
    </>
  );
}
