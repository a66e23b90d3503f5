import type { RateLimit } from '@alcove/protocol';
import type { Clock } from '../../platform/clock';

interface RateLimiter {
  /** Returns false, and consumes nothing, if every point was consumed within the last window. */
  consumePoint: () => boolean;
}

export function createRateLimiter(clock: Clock, { points, windowMs }: RateLimit): RateLimiter {
  let consumptionTimes: number[] = [];
  return {
    consumePoint() {
      const now = clock.getTime();
      // The absolute value keeps a clock that was set back from blocking for longer than a window.
      consumptionTimes = consumptionTimes.filter((time) => Math.abs(now - time) < windowMs);
      if (consumptionTimes.length >= points) return false;
      consumptionTimes.push(now);
      return true;
    },
  };
}
