import { systemClock } from '../../src/native/clock';
import type { CancelTimer, Clock } from '../../src/platform/clock';

interface Timer {
  dueTime: number;
  callback: () => void;
  cancel?: CancelTimer;
}

/** A clock that runs in real time and can also jump forward. */
export class PreviewClock implements Clock {
  private readonly timers = new Set<Timer>();
  private offsetMs = 0;

  getTime = (): number => systemClock.getTime() + this.offsetMs;

  startTimer = (delayMs: number, callback: () => void): CancelTimer => {
    const timer: Timer = { dueTime: this.getTime() + delayMs, callback };
    this.timers.add(timer);
    this.scheduleTimer(timer);
    return () => {
      this.timers.delete(timer);
      timer.cancel?.();
    };
  };

  yieldToEventLoop = systemClock.yieldToEventLoop;

  /** Each timer that the jump passes runs once, in order, and sees the new time. */
  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
    const timers = [...this.timers].sort((first, second) => first.dueTime - second.dueTime);
    for (const timer of timers) this.scheduleTimer(timer);
  }

  private scheduleTimer(timer: Timer): void {
    timer.cancel?.();
    timer.cancel = systemClock.startTimer(Math.max(timer.dueTime - this.getTime(), 0), () => {
      this.timers.delete(timer);
      timer.callback();
    });
  }
}
