import type { Clock } from '../platform/clock';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
