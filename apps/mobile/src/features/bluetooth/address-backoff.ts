import { MAX_RETRY_DELAY_MS, UNKNOWN_PEER_RETRY_DELAY_MS } from '@alcove/protocol';
import type { Clock } from '../../platform/clock';
import { computeRetryDelayMs } from '../../scheduling/backoff';

/** Remembers the addresses that did not lead to a link, and when to try each again. */
interface AddressBackoff {
  isBackingOff: (address: string) => boolean;
  recordFailure: (address: string, reason: 'unknownPeer' | 'failed') => void;
  recordSuccess: (address: string) => void;
  clearFailures: () => void;
}

export function createAddressBackoff(clock: Clock): AddressBackoff {
  const failures = new Map<string, { count: number; retryAt: number }>();

  // Phones change their addresses, so most entries are never looked up again.
  function deleteStaleFailures(): void {
    for (const [address, { retryAt }] of failures) {
      if (retryAt + MAX_RETRY_DELAY_MS < clock.getTime()) failures.delete(address);
    }
  }

  return {
    isBackingOff: (address) => clock.getTime() < (failures.get(address)?.retryAt ?? 0),
    recordFailure(address, reason) {
      deleteStaleFailures();
      const count = (failures.get(address)?.count ?? 0) + 1;
      const delayMs =
        reason === 'unknownPeer'
          ? UNKNOWN_PEER_RETRY_DELAY_MS
          : computeRetryDelayMs(count, Math.random());
      failures.set(address, { count, retryAt: clock.getTime() + delayMs });
    },
    recordSuccess: (address) => failures.delete(address),
    clearFailures: () => failures.clear(),
  };
}
