import { MAX_RETRY_DELAY_MS, SECOND_MS } from '@alcove/protocol';

/**
 * Exponential backoff with equal jitter.
 * @param failureCount consecutive failures so far, from 1
 * @param jitter a random number in [0, 1)
 */
export function computeRetryDelayMs(failureCount: number, jitter: number): number {
  const ceilingMs = Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (ceilingMs * (1 + jitter)) / 2;
}
