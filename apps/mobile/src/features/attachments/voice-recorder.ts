import { MAX_VOICE_NOTE_DURATION_MS, type VoiceContent } from '@alcove/protocol';
import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../platform/clock';
import type { AttachmentService } from './attachment-service';
import type { AudioSession } from './audio-session';
import type { Draft } from './file-drafts';
import {
  recordVoiceDraft,
  type RecordingDependencies,
  type RecordingProgress,
} from './voice-drafts';

export type Recording =
  ({ status: 'recording' } & RecordingProgress) | ({ status: 'stopped' } & Draft<VoiceContent>);

export interface VoiceRecorder {
  /** The unsent recording of each conversation, by its id. */
  store: StoreApi<Record<string, Recording>>;
  /**
   * Needs the microphone permission, and resolves when the recording stops. Whatever stops it (the
   * user, the time limit, a call, the app leaving the foreground), it is kept as a draft.
   */
  recordVoiceNote: (conversationId: string) => Promise<void>;
  sendRecording: (conversationId: string) => Promise<void>;
  discardRecording: (conversationId: string) => Promise<void>;
}

interface Dependencies extends RecordingDependencies {
  attachments: Pick<AttachmentService, 'sendDraft'>;
  audioSession: AudioSession;
  clock: Clock;
}

export function createVoiceRecorder(dependencies: Dependencies): VoiceRecorder {
  const { attachments, audioSession, blobStore, clock } = dependencies;
  const store = createStore<Record<string, Recording>>(() => ({}));

  function removeRecording(conversationId: string): void {
    store.setState((recordings) => omit(recordings, [conversationId]), true);
  }

  async function runRecording(conversationId: string, signal: AbortSignal): Promise<void> {
    const stopAtLimit = (): void => void audioSession.stopOperation();
    const cancelTimer = clock.startTimer(MAX_VOICE_NOTE_DURATION_MS, stopAtLimit);
    try {
      const draft = await recordVoiceDraft(dependencies, signal, (progress) =>
        store.setState({ [conversationId]: { status: 'recording', ...progress } }),
      );
      if (draft) store.setState({ [conversationId]: { status: 'stopped', ...draft } });
    } finally {
      cancelTimer();
      if (store.getState()[conversationId]?.status === 'recording') removeRecording(conversationId);
    }
  }

  async function stopRecording(conversationId: string): Promise<Draft | null> {
    await audioSession.stopOperation();
    const recording = store.getState()[conversationId];
    return recording?.status === 'stopped' ? recording : null;
  }

  return {
    store,
    async recordVoiceNote(conversationId) {
      if (conversationId in store.getState()) return;
      await audioSession.runOperation((signal) => runRecording(conversationId, signal));
    },
    async sendRecording(conversationId) {
      const draft = await stopRecording(conversationId);
      if (draft) await attachments.sendDraft(conversationId, draft);
      removeRecording(conversationId);
    },
    async discardRecording(conversationId) {
      const draft = await stopRecording(conversationId);
      if (draft) blobStore.discardDraft(draft.blobId);
      removeRecording(conversationId);
    },
  };
}
