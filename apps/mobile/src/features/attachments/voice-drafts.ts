import { MAX_VOICE_NOTE_DURATION_MS, type VoiceContent } from '@alcove/protocol';
import type { VoiceAudio } from '../../platform/attachments';
import type { BlobStore } from './blob-store';
import type { Draft } from './file-drafts';
import { runInTemporaryDirectory, type FileDependencies } from './temporary-directory';
import { computeBarLevel, computeLiveWaveform, computeWaveform } from './waveform';

/** iOS selects the container format by the extension. */
export const VOICE_NOTE_FILE_NAME = 'Voice note.m4a';
/** A shorter recording is an accidental tap. */
const MIN_DURATION_MS = 500;

export type RecordingProgress = Pick<VoiceContent, 'durationMs' | 'waveform'>;

export interface RecordingDependencies extends FileDependencies {
  blobStore: BlobStore;
  voiceAudio: VoiceAudio;
}

/** Records until `signal` aborts, then encrypts. Resolves null if the recording is too short. */
export function recordVoiceDraft(
  dependencies: RecordingDependencies,
  signal: AbortSignal,
  onProgress: (progress: RecordingProgress) => void,
): Promise<Draft<VoiceContent> | null> {
  const levels: number[] = [];
  let durationMs = 0;

  function handleSample(sample: { durationMs: number; levelDb: number }): void {
    durationMs = Math.min(Math.round(sample.durationMs), MAX_VOICE_NOTE_DURATION_MS);
    levels.push(computeBarLevel(sample.levelDb));
    onProgress({ durationMs, waveform: computeLiveWaveform(levels) });
  }

  onProgress({ durationMs, waveform: computeLiveWaveform(levels) });
  return runInTemporaryDirectory(dependencies, async (directory) => {
    const path = `${directory}/${VOICE_NOTE_FILE_NAME}`;
    try {
      await dependencies.voiceAudio.recordAudio({ path, signal, onSample: handleSample });
    } catch (error) {
      // Android's recorder throws if it is stopped before it has any audio.
      if (!signal.aborted || durationMs >= MIN_DURATION_MS) throw error;
    }
    if (durationMs < MIN_DURATION_MS) return null;

    const { id, file } = await dependencies.blobStore.createDraft({ path, mime: 'audio/mp4' });
    const waveform = computeWaveform(levels);
    return { blobId: id, content: { kind: 'voice', file, durationMs, waveform } };
  });
}
