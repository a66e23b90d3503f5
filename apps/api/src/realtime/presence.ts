import { presenceRequestSchema, type Presence, type PresenceResponse } from '@alcove/protocol';
import { readPresences } from '../devices/device-lists';
import { createMemoryRateLimiter } from '../rate-limiter';
import type { Services } from '../services';
import { createBatcher } from './batcher';
import type { DeviceSocket } from './socket-types';

/** Hashing this many device lists blocks the event loop for a few milliseconds. */
const MAX_ACCOUNTS_PER_READ = 500;

interface PresenceTracker {
  addSocket: (socket: DeviceSocket) => void;
  /** Tells the account's subscribers on this instance if its active devices have changed. */
  refreshAccount: (accountId: string) => void;
  refreshAllAccounts: () => Promise<unknown>;
  waitUntilIdle: () => Promise<unknown>;
}

interface Subscription {
  sockets: Set<DeviceSocket>;
  /** Null until it has been read once. */
  presence: Presence | null;
}

function isResponseCallback(value: unknown): value is (response: PresenceResponse) => void {
  return typeof value === 'function';
}

export function createPresenceTracker(
  { database, clock, limits, logger }: Services<'database' | 'clock' | 'limits' | 'logger'>,
  isConnected: (deviceId: string) => boolean,
): PresenceTracker {
  const subscriptionsByAccountId = new Map<string, Subscription>();
  const consumeRateLimit = createMemoryRateLimiter(limits.presenceAccountsPerDevice);
  // Every read passes through one batcher, so an older result never overwrites a newer one.
  const batcher = createBatcher(refreshBatch, MAX_ACCOUNTS_PER_READ);

  function publishPresence(presence: Presence): void {
    const subscription = subscriptionsByAccountId.get(presence.accountId);
    if (!subscription) return;
    const previous = subscription.presence;
    subscription.presence = presence;
    if (!previous || previous.deviceListHash === presence.deviceListHash) return;
    for (const socket of subscription.sockets) socket.emit('presence', presence);
  }

  /** Resolves with whether the read succeeded. */
  async function refreshBatch(accountIds: string[]): Promise<boolean> {
    try {
      const activity = { now: clock.getTime(), isConnected };
      (await readPresences(database, accountIds, activity)).forEach(publishPresence);
      return true;
    } catch (error) {
      logger.error({ err: error }, 'reading device lists failed');
      return false;
    }
  }

  async function refreshAccounts(accountIds: string[]): Promise<boolean> {
    const batchResults = new Set(accountIds.map(batcher.addItem));
    return (await Promise.all(batchResults)).every(Boolean);
  }

  function addSubscriptions(socket: DeviceSocket, accountIds: string[]): void {
    for (const accountId of accountIds) {
      const subscription = subscriptionsByAccountId.get(accountId);
      if (subscription) subscription.sockets.add(socket);
      else subscriptionsByAccountId.set(accountId, { sockets: new Set([socket]), presence: null });
    }
  }

  function removeSubscriptions(socket: DeviceSocket, accountIds: string[]): void {
    for (const accountId of accountIds) {
      const sockets = subscriptionsByAccountId.get(accountId)?.sockets;
      sockets?.delete(socket);
      if (sockets?.size === 0) subscriptionsByAccountId.delete(accountId);
    }
  }

  function addSocket(socket: DeviceSocket): void {
    let subscribedIds = new Set<string>();

    function replaceSubscriptions(accountIds: string[]): void {
      const previousIds = [...subscribedIds];
      subscribedIds = new Set(accountIds);
      const droppedIds = previousIds.filter((accountId) => !subscribedIds.has(accountId));
      removeSubscriptions(socket, droppedIds);
      addSubscriptions(socket, accountIds);
    }

    async function handleRequest(value: unknown): Promise<PresenceResponse> {
      const accountIds = presenceRequestSchema.safeParse(value).data?.accountIds;
      if (!accountIds) return { error: 'invalidRequest' };
      const isWithinRate = await consumeRateLimit(socket.data.deviceId, accountIds.length);
      if (!isWithinRate) return { error: 'rateLimited' };

      if (socket.connected) replaceSubscriptions(accountIds);
      if (!(await refreshAccounts(accountIds))) return { error: 'serverError' };
      return {
        presences: accountIds.flatMap((id) => subscriptionsByAccountId.get(id)?.presence ?? []),
      };
    }

    socket.on('disconnect', () => replaceSubscriptions([]));
    socket.on('presence', (value, respond) => {
      if (isResponseCallback(respond)) void handleRequest(value).then(respond);
    });
  }

  return {
    addSocket,
    refreshAccount(accountId) {
      if (subscriptionsByAccountId.has(accountId)) void batcher.addItem(accountId);
    },
    refreshAllAccounts: () => refreshAccounts([...subscriptionsByAccountId.keys()]),
    waitUntilIdle: batcher.waitUntilProcessed,
  };
}
