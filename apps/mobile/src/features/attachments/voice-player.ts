import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VoiceAudio } from '../../platform/attachments';
import type { AudioSession } from './audio-session';
import type { BlobStore } from './blob-store';
import { VOICE_NOTE_FILE_NAME } from './voice-drafts';

export interface PlaybackState {
  playingBlobId: string | null;
  /** Where each voice note continues, by blob id. */
  positionsMs: Record<string, number>;
}

export interface VoicePlayer {
  store: StoreApi<PlaybackState>;
  /** Resolves when playback ends or is paused. The plaintext exists only until then. */
  playVoiceNote: (blobId: string) => Promise<void>;
  pauseVoiceNote: (blobId: string) => Promise<void>;
  /** A playing voice note goes on playing, and the result is that of `playVoiceNote`. */
  seekVoiceNote: (blobId: string, positionMs: number) => Promise<void>;
}

interface Dependencies {
  audioSession: AudioSession;
  blobStore: BlobStore;
  voiceAudio: VoiceAudio;
}

export function createVoicePlayer(dependencies: Dependencies): VoicePlayer {
  const { audioSession, blobStore, voiceAudio } = dependencies;
  const store = createStore<PlaybackState>(() => ({ playingBlobId: null, positionsMs: {} }));

  function setPosition(blobId: string, positionMs: number): void {
    store.setState(({ positionsMs }) => ({
      positionsMs: { ...positionsMs, [blobId]: positionMs },
    }));
  }

  async function playFile(blobId: string, path: string, signal: AbortSignal): Promise<void> {
    // After a pause or a seek, this playback must not move the position again.
    const onPosition = (positionMs: number): void => {
      if (!signal.aborted) setPosition(blobId, positionMs);
    };
    if (signal.aborted) return;
    const startPositionMs = store.getState().positionsMs[blobId] ?? 0;
    await voiceAudio.playAudio({ path, signal, startPositionMs, onPosition });
    onPosition(0);
  }

  function playVoiceNote(blobId: string): Promise<void> {
    return audioSession.runOperation(async (signal) => {
      store.setState({ playingBlobId: blobId });
      try {
        const request = { blobId, name: VOICE_NOTE_FILE_NAME };
        await blobStore.runWithPlaintext(request, (path) => playFile(blobId, path, signal));
      } finally {
        store.setState({ playingBlobId: null });
      }
    });
  }

  async function pauseVoiceNote(blobId: string): Promise<void> {
    if (store.getState().playingBlobId === blobId) await audioSession.stopOperation();
  }

  blobStore.onBeforeDelete(pauseVoiceNote);

  return {
    store,
    playVoiceNote,
    pauseVoiceNote,
    async seekVoiceNote(blobId, positionMs) {
      setPosition(blobId, positionMs);
      if (store.getState().playingBlobId === blobId) await playVoiceNote(blobId);
    },
  };
}
