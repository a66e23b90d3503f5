import { systemClock, type CancelInterval, type Clock } from '../src/clock';

/** The system time plus an offset. */
export class AdjustableClock implements Clock {
  offsetMs = 0;
  private readonly intervals = new Set<{ intervalMs: number; task: () => Promise<void> }>();

  getTime(): number {
    return systemClock.getTime() + this.offsetMs;
  }

  startInterval(intervalMs: number, task: () => Promise<void>): CancelInterval {
    const interval = { intervalMs, task };
    const cancelInterval = systemClock.startInterval(intervalMs, task);
    this.intervals.add(interval);
    return () => {
      this.intervals.delete(interval);
      cancelInterval();
    };
  }

  /** Moves the time at once, and resolves when each periodic task that fell due has run once. */
  async advanceTime(durationMs: number): Promise<void> {
    this.offsetMs += durationMs;
    const dueIntervals = [...this.intervals].filter(({ intervalMs }) => intervalMs <= durationMs);
    await Promise.all(dueIntervals.map(({ task }) => task()));
  }
}
