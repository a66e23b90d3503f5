import type { Database } from '../../database/database';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { Clock } from '../../platform/clock';
import type { RemoteAudioListener } from '../../platform/peer-connection';
import type { Unsubscribe } from '../../platform/unsubscribe';
import { createBackgroundJob } from '../../scheduling/background-job';
import type { BackgroundModel } from './recognition/background-model';
import type { Computation } from './recognition/computation';
import { createFramer, type FrameBlock } from './recognition/framing';
import { extractFeatures } from './recognition/mfcc';
import {
  calibrateEmbedding,
  computeVoiceprint,
  MATCH_THRESHOLD,
  PROFILE_FRAME_COUNT,
  scoreVoiceprints,
  SEGMENT_FRAME_COUNT,
  type Voiceprint,
} from './recognition/scoring';
import type { SliceScheduler } from './slice-scheduler';
import { findVoiceProfile, saveVoiceProfile } from './voice-profiles';

/** When the analysis falls further behind than this many seconds, the oldest audio is dropped. */
const MAX_QUEUED_BLOCK_COUNT = 15;

export type VoiceStatus =
  /** There is no profile yet. `progress` runs from 0 to 1, and stays 0 while the badge is red. */
  | { state: 'learning'; progress: number }
  /** There is a profile, and not yet enough speech to compare with it. */
  | { state: 'listening' }
  | { state: 'match' }
  | { state: 'noMatch' };

export interface VoiceSource {
  accountId: string;
  subscribeToAudio: (listener: RemoteAudioListener) => Unsubscribe;
  isBadgeRed: () => boolean;
}

export interface VoiceCheck {
  source: VoiceSource;
  dispose: () => void;
}

interface VoiceCheckDependencies {
  database: Database;
  clock: Clock;
  diagnostics: Diagnostics;
  scheduler: SliceScheduler;
  loadModel: () => Promise<BackgroundModel>;
  source: VoiceSource;
  onStatus: (status: VoiceStatus) => void;
}

/**
 * Learns one account's voice if it has no profile, then compares each segment with the profile.
 * A stored profile is never updated, so no later speaker can shift it toward their own voice.
 */
export function createVoiceCheck(dependencies: VoiceCheckDependencies): VoiceCheck {
  const { database, clock, diagnostics, scheduler, loadModel, source, onStatus } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;
  let framer = createFramer();
  let queuedBlocks: FrameBlock[] = [];
  let features: Float32Array[] = [];
  /** Undefined until the database has been read. */
  let profile: Voiceprint | null | undefined;
  /** Whether any audio since the last discard arrived under a red badge. */
  let hasUntrustedAudio = false;

  function receiveAudio(samples: Float32Array): void {
    hasUntrustedAudio ||= source.isBadgeRed();
    const blocks = framer.appendSamples(samples);
    if (blocks.length === 0) return;
    queuedBlocks = [...queuedBlocks, ...blocks].slice(-MAX_QUEUED_BLOCK_COUNT);
    job.requestRun();
  }

  async function analyzeQueuedAudio(): Promise<void> {
    if (profile === undefined) await loadProfile();
    features.push(...(await runInSlices(extractFeatures(queuedBlocks.splice(0)))));
    await (profile ? compareSegment(profile) : learnProfile());
  }

  async function loadProfile(): Promise<void> {
    const embedding = await database.runQuery((reader) =>
      findVoiceProfile(reader, source.accountId),
    );
    reportStatus(embedding ? { state: 'listening' } : { state: 'learning', progress: 0 });
    const model = await loadModel();
    profile = embedding && (await runInSlices(calibrateEmbedding(model, embedding)));
  }

  async function learnProfile(): Promise<void> {
    if (!canLearn()) discardAudio();
    reportStatus({
      state: 'learning',
      progress: Math.min(features.length / PROFILE_FRAME_COUNT, 1),
    });
    if (features.length < PROFILE_FRAME_COUNT) return;

    const voiceprint = await consumeFeatures();
    await database.runTransaction(async (transaction) => {
      if (!canLearn()) return;
      await saveVoiceProfile(transaction, source.accountId, voiceprint.embedding);
      transaction.afterCommit(() => {
        profile = voiceprint;
        reportStatus({ state: 'listening' });
      });
    });
  }

  async function compareSegment(expected: Voiceprint): Promise<void> {
    if (features.length < SEGMENT_FRAME_COUNT) return;
    const score = scoreVoiceprints(expected, await consumeFeatures());
    reportStatus({ state: score >= MATCH_THRESHOLD ? 'match' : 'noMatch' });
  }

  async function consumeFeatures(): Promise<Voiceprint> {
    const model = await loadModel();
    return runInSlices(computeVoiceprint(model, features.splice(0)));
  }

  function canLearn(): boolean {
    return !signal.aborted && !hasUntrustedAudio && !source.isBadgeRed();
  }

  function discardAudio(): void {
    framer = createFramer();
    queuedBlocks = [];
    features = [];
    hasUntrustedAudio = false;
  }

  function runInSlices<Result>(computation: Computation<Result>): Promise<Result> {
    return scheduler.runInSlices(computation, signal);
  }

  function reportStatus(status: VoiceStatus): void {
    if (!signal.aborted) onStatus(status);
  }

  const job = createBackgroundJob({
    name: 'voice.analyzeAudio',
    clock,
    diagnostics,
    run: analyzeQueuedAudio,
  });
  const unsubscribeFromAudio = source.subscribeToAudio(receiveAudio);
  job.requestRun();

  return {
    source,
    dispose() {
      abortController.abort();
      job.dispose();
      discardAudio();
      unsubscribeFromAudio();
    },
  };
}
