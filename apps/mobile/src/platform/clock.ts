export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time in epoch milliseconds. */
  getTime: () => number;
  /** A timer pauses while the phone sleeps, so a deadline must also be compared with `getTime`. */
  startTimer: (delayMs: number, callback: () => void) => CancelTimer;
  /** Resolves after pending input and rendering have run. */
  yieldToEventLoop: () => Promise<void>;
}
