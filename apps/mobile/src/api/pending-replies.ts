import { ACK_TIMEOUT_MS } from '@alcove/protocol';
import type { Clock } from '../platform/clock';

interface PendingReplies<Reply> {
  /** Resolves with null after `ACK_TIMEOUT_MS` or `cancelReplies`. */
  waitForReply: (key: string) => Promise<Reply | null>;
  resolveReply: (key: string, reply: Reply) => void;
  cancelReplies: () => void;
}

/** Matches replies on a socket to the requests that wait for them. */
export function createPendingReplies<Reply>(
  clock: Clock,
  onTimeout: () => void,
): PendingReplies<Reply> {
  const resolversByKey = new Map<string, ((reply: Reply | null) => void)[]>();

  function resolveReply(key: string, reply: Reply | null): void {
    for (const resolve of resolversByKey.get(key) ?? []) resolve(reply);
    resolversByKey.delete(key);
  }

  function waitForReply(key: string): Promise<Reply | null> {
    return new Promise((resolve) => {
      const cancelTimeout = clock.startTimer(ACK_TIMEOUT_MS, () => {
        resolveReply(key, null);
        onTimeout();
      });
      const handleReply = (reply: Reply | null): void => {
        cancelTimeout();
        resolve(reply);
      };
      resolversByKey.set(key, [...(resolversByKey.get(key) ?? []), handleReply]);
    });
  }

  function cancelReplies(): void {
    for (const key of resolversByKey.keys()) resolveReply(key, null);
  }

  return { waitForReply, resolveReply, cancelReplies };
}
