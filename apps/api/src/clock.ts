export type CancelInterval = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getTime: () => number;
  /** `task` must not reject. */
  startInterval: (intervalMs: number, task: () => Promise<void>) => CancelInterval;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startInterval(intervalMs, task) {
    const timer = setInterval(() => void task(), intervalMs);
    return () => clearInterval(timer);
  },
};
