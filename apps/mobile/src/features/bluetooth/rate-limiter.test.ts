import { describe, expect, it } from 'vitest';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { createRateLimiter } from './rate-limiter';

describe('a rate limiter whose points are consumed', () => {
  it.each([
    ['refuses within the window', 999, false],
    ['permits after the window', 1000, true],
    ['permits after the clock was set back', -3_600_000, true],
  ])('%s', (_name, elapsedMs, expected) => {
    const clock = new FakeClock();
    const limiter = createRateLimiter(clock, { points: 1, windowMs: 1000 });
    limiter.consumePoint();

    clock.simulateSleep(elapsedMs);

    expect(limiter.consumePoint()).toBe(expected);
  });
});
