import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ButtonAction } from '../../components/Button';
import type { BlobState } from '../../database/schema/blobs';
import { isBlobReadable } from '../../features/attachments/blob-rows';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useLiveQuery } from '../../store/use-live-query';

export interface MessageBlob {
  /** Undefined while loading. */
  state?: BlobState;
  /** Set if the blob is on this device. */
  readableBlobId?: string;
  /** Set while a transfer runs. */
  fraction?: number;
  /** Starts or cancels the transfer. */
  transferAction?: ButtonAction & { icon: LucideIcon };
}

export function useMessageBlob(messageSequence: number): MessageBlob {
  const { attachments, transfers } = useServices();
  const blob = useLiveQuery(
    useMemo(() => attachments.watchBlob(messageSequence), [attachments, messageSequence]),
  );
  const fraction = useStore(transfers.store, (fractions) => blob && fractions[blob.id]);
  const [requestDownload] = useAsyncAction(transfers.requestDownload);
  const [cancelTransfer] = useAsyncAction(transfers.cancelTransfer);
  if (!blob) return {};

  const download = { icon: Download, label: 'Download', onPress: () => requestDownload(blob.id) };
  const retry = { ...download, icon: RotateCw, label: 'Download again' };
  const cancel = { icon: X, onPress: () => cancelTransfer(blob.id) };
  const transferActions: Partial<Record<BlobState, MessageBlob['transferAction']>> = {
    uploading: { ...cancel, label: 'Cancel upload' },
    downloading: { ...cancel, label: 'Cancel download' },
    remote: download,
    failed: retry,
    damaged: retry,
  };
  return {
    state: blob.state,
    readableBlobId: isBlobReadable(blob) ? blob.id : undefined,
    fraction,
    transferAction: transferActions[blob.state],
  };
}
