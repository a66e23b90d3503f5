import type { Clock } from './clock';
import type { Logger } from './logging';

export interface PeriodicTask {
  /** Resolves when the run in progress, if any, has ended. */
  dispose: () => Promise<void>;
}

interface PeriodicTaskOptions {
  name: string;
  intervalMs: number;
  run: () => Promise<void>;
}

/** Runs never overlap, at most one waits, and a failed run is logged. */
export function startPeriodicTask(
  { clock, logger }: { clock: Clock; logger: Logger },
  { name, intervalMs, run }: PeriodicTaskOptions,
): PeriodicTask {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    try {
      await run();
    } catch (error) {
      logger.error({ err: error }, `${name} failed`);
    }
  }

  const cancelInterval = clock.startInterval(intervalMs, () => {
    if (!isRunQueued) lastRun = lastRun.then(executeRun);
    isRunQueued = true;
    return lastRun;
  });

  return {
    dispose() {
      cancelInterval();
      return lastRun;
    },
  };
}
