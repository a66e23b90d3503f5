import type { Diagnostics } from '../diagnostics/diagnostics';
import type { CancelTimer, Clock } from '../platform/clock';
import { computeRetryDelayMs } from './backoff';

/** Timers pause during sleep, so a distant run time is checked against the clock this often. */
const MAX_TIMER_DELAY_MS = 60_000;

export interface BackgroundJob {
  /** Runs the job now, or once more after the current run. Waits while the job is backing off. */
  requestRun: () => void;
  /** Like `requestRun`, but also ends the backoff. */
  retryNow: () => void;
  dispose: () => void;
}

interface BackgroundJobOptions {
  /** Identifies the job in diagnostics. */
  name: string;
  clock: Clock;
  diagnostics: Diagnostics;
  /** A rejection is retried with backoff. Resolving with a timestamp schedules the next run. */
  run: (() => Promise<number | undefined>) | (() => Promise<void>);
}

/** Creates an idle job. Runs never overlap, and requests during a run are merged into one. */
export function createBackgroundJob(options: BackgroundJobOptions): BackgroundJob {
  const { name, clock, diagnostics, run } = options;
  let state: 'idle' | 'running' | 'backingOff' | 'disposed' = 'idle';
  let pendingRequest: 'run' | 'retry' | null = null;
  let failureCount = 0;
  let cancelTimer: CancelTimer | undefined;

  function startRun(): void {
    cancelTimer?.();
    state = 'running';
    pendingRequest = null;
    run().then(handleSuccess, handleFailure);
  }

  function handleSuccess(nextRunTime: unknown): void {
    if (state === 'disposed') return;
    state = 'idle';
    failureCount = 0;
    if (pendingRequest) startRun();
    else if (typeof nextRunTime === 'number') scheduleRun(nextRunTime);
  }

  function handleFailure(error: unknown): void {
    if (state === 'disposed') return;
    diagnostics.recordError(name, error);
    state = 'backingOff';
    failureCount += 1;
    if (pendingRequest === 'retry') startRun();
    else scheduleRun(clock.getTime() + computeRetryDelayMs(failureCount, Math.random()));
  }

  function scheduleRun(runTime: number): void {
    const delayMs = Math.min(runTime - clock.getTime(), MAX_TIMER_DELAY_MS);
    if (delayMs <= 0) startRun();
    else cancelTimer = clock.startTimer(delayMs, () => scheduleRun(runTime));
  }

  return {
    requestRun() {
      if (state === 'idle') startRun();
      else pendingRequest ??= 'run';
    },
    retryNow() {
      failureCount = 0;
      if (state === 'idle' || state === 'backingOff') startRun();
      else pendingRequest = 'retry';
    },
    dispose() {
      state = 'disposed';
      cancelTimer?.();
    },
  };
}
