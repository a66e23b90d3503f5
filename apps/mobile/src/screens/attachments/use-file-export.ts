import { useState } from 'react';
import type { PlaintextRequest } from '../../features/attachments/blob-store';
import { useServices } from '../../store/account-context';
import { useToast } from '../../store/toast-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useAbortController } from './use-abort-controller';

interface FileExport {
  /** Null unless the file is being decrypted. */
  fraction: number | null;
  startExport: (blobId: string, name: string) => void;
  cancelExport: () => void;
}

/** Decrypts a file for `exportFile`, which hands it to the system. */
export function useFileExport(
  exportFile: (request: PlaintextRequest) => Promise<void>,
): FileExport {
  const [createSignal, cancelExport] = useAbortController();
  const [fraction, setFraction] = useState<number | null>(null);

  const [startExport] = useAsyncAction(async (blobId: string, name: string) => {
    const signal = createSignal();
    const onProgress = (value: number): void => setFraction(value < 1 ? value : null);
    onProgress(0);
    try {
      await exportFile({ blobId, name, signal, onProgress });
    } catch (error) {
      setFraction(null);
      if (!signal.aborted) throw error;
    }
  });

  return { fraction, startExport, cancelExport };
}

export function useFileSaving(onFinished?: () => void): FileExport {
  const { attachments } = useServices();
  const showToast = useToast();
  return useFileExport(async (request) => {
    const result = await attachments.saveFile(request);
    if (result === 'saved') showToast('Saved. That copy is not encrypted.');
    onFinished?.();
  });
}
