import type { FileContent } from '@alcove/protocol';
import { useState } from 'react';
import type { ProgressOptions } from '../../features/attachments/file-cipher';
import type { Draft } from '../../features/attachments/file-drafts';
import { waitForAbort } from '../../platform/abort-signal';
import type { FileSource, PickedFile } from '../../platform/attachments';
import { useServices } from '../../store/account-context';
import { useAdapters } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useAbortController } from './use-abort-controller';

export type FileDraftState =
  | { status: 'preparing'; fraction: number }
  | { status: 'ready'; draft: Draft<FileContent> }
  | { status: 'failed'; message: string };

interface FileDraft {
  /** Null until the user has picked a file. */
  state: FileDraftState | null;
  pickFile: (source: FileSource) => void;
  discardDraft: () => void;
}

type PrepareFile = (picked: PickedFile, options: ProgressOptions) => Promise<Draft<FileContent>>;

/** Picks and encrypts a file. A draft that is unused at unmount is discarded. */
export function useFileDraft(prepareFile: PrepareFile): FileDraft {
  const { filePicker } = useAdapters();
  const { attachments } = useServices();
  const [createSignal, abortSignal] = useAbortController();
  const [state, setState] = useState<FileDraftState | null>(null);

  async function prepareDraft(picked: PickedFile, signal: AbortSignal): Promise<void> {
    function reportState(nextState: FileDraftState): void {
      if (!signal.aborted) setState(nextState);
    }
    const onProgress = (fraction: number): void => reportState({ status: 'preparing', fraction });

    onProgress(0);
    try {
      const draft = await prepareFile(picked, { signal, onProgress });
      reportState({ status: 'ready', draft });
      void waitForAbort(signal).then(() => attachments.discardDraft(draft.blobId));
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  const [pickFile] = useAsyncAction(
    async (source: FileSource) => {
      const picked = await filePicker.pickFile(source);
      if (picked) await prepareDraft(picked, createSignal());
    },
    (message) => setState({ status: 'failed', message }),
  );

  function discardDraft(): void {
    abortSignal();
    setState(null);
  }

  return { state, pickFile, discardDraft };
}
