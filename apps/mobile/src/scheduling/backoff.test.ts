import { describe, expect, it } from 'vitest';
import { computeRetryDelayMs } from './backoff';

describe('computeRetryDelayMs', () => {
  it.each([
    [1, 1_000],
    [2, 2_000],
    [5, 16_000],
    [10, 300_000],
    [5_000, 300_000],
  ])('waits at most, after %i failures, %i ms', (failureCount, expectedDelayMs) => {
    expect(computeRetryDelayMs(failureCount, 1)).toBe(expectedDelayMs);
  });

  it('shortens the delay by up to half with jitter', () => {
    expect(computeRetryDelayMs(3, 0)).toBe(2_000);
  });
});
