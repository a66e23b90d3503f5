import { systemClock } from '../../src/native/clock';
import type { CancelTimer, Clock } from '../../src/platform/clock';

interface Timer {
  dueTime: number;
  callback: () => void;
}

/** A clock whose time and timers move only when a test moves them. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private time: number;

  constructor(startTime = Date.now()) {
    this.time = startTime;
  }

  getTime = (): number => this.time;

  startTimer = (delayMs: number, callback: () => void): CancelTimer => {
    const timer = { dueTime: this.time + Math.max(delayMs, 0), callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  yieldToEventLoop = systemClock.yieldToEventLoop;

  /** Moves time forward and runs the timers that fall due, in order. */
  advanceTime(durationMs: number): void {
    const endTime = this.time + durationMs;
    for (let timer = this.findDueTimer(endTime); timer; timer = this.findDueTimer(endTime)) {
      this.timers.delete(timer);
      this.time = timer.dueTime;
      timer.callback();
    }
    this.time = endTime;
  }

  /** Moves time forward while timers are paused, as they are on a sleeping phone. */
  simulateSleep(durationMs: number): void {
    this.time += durationMs;
    for (const timer of this.timers) timer.dueTime += durationMs;
  }

  countTimers(): number {
    return this.timers.size;
  }

  private findDueTimer(endTime: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }
}
