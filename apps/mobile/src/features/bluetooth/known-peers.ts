import {
  deriveDiscoveryKey,
  KeyExchangeError,
  MAX_KNOWN_PEERS,
  type CryptoPrimitives,
  type KnownPeer,
} from '@alcove/crypto';
import { and, desc, eq, isNotNull, or } from 'drizzle-orm';
import type { Database, Reader } from '../../database/database';
import { discoveryKeys } from '../../database/schema/bluetooth';
import { contacts } from '../../database/schema/contacts';
import { devices } from '../../database/schema/devices';
import { profileRecipients } from '../../database/schema/profile';
import { findDevice } from '../../devices/device-lists';
import type { LocalDevice } from '../../devices/local-device';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { Clock } from '../../platform/clock';
import type { Unsubscribe } from '../../platform/unsubscribe';
import { createBackgroundJob } from '../../scheduling/background-job';
import type { LinkPeer } from './link';

/** The devices that this one may link with, by device id. */
export type KnownPeers = ReadonlyMap<string, KnownPeer & LinkPeer>;

export interface KnownPeerDependencies {
  clock: Clock;
  crypto: CryptoPrimitives;
  database: Database;
  diagnostics: Diagnostics;
  localDevice: LocalDevice;
}

/** Reports the known peers once each has a stored discovery key, and again after every change. */
export function watchKnownPeers(
  dependencies: KnownPeerDependencies,
  listener: (knownPeers: KnownPeers) => void,
): Unsubscribe {
  const { clock, crypto, database, diagnostics, localDevice } = dependencies;
  const eligiblePeers = database.watchQuery(listEligiblePeers);
  const job = createBackgroundJob({
    name: 'bluetooth.loadKnownPeers',
    clock,
    diagnostics,
    run: loadKnownPeers,
  });
  let isStopped = false;

  async function loadKnownPeers(): Promise<void> {
    const storedKeys = await database.runQuery(readDiscoveryKeys);
    const knownPeers = new Map<string, KnownPeer & LinkPeer>();
    for (const peer of await eligiblePeers.getValue()) {
      const discoveryKey = storedKeys.get(peer.deviceId) ?? (await addDiscoveryKey(peer.deviceId));
      if (discoveryKey) knownPeers.set(peer.deviceId, { ...peer, discoveryKey });
    }
    if (!isStopped) listener(knownPeers);
  }

  async function addDiscoveryKey(deviceId: string): Promise<Uint8Array | undefined> {
    // One derivation blocks Hermes for more than a frame.
    await clock.yieldToEventLoop();
    if (isStopped) return undefined;
    try {
      return await database.runTransaction(async (transaction) => {
        const device = await findDevice(transaction, deviceId);
        if (!device) return undefined;
        const key = deriveDiscoveryKey(crypto, localDevice.identity, device);
        await transaction.insert(discoveryKeys).values({ deviceId, key }).onConflictDoNothing();
        return key;
      });
    } catch (error) {
      if (!(error instanceof KeyExchangeError)) throw error;
      // One device with an invalid public key must not keep the others from linking.
      diagnostics.recordError('bluetooth.deriveDiscoveryKey', error);
      return undefined;
    }
  }

  const unsubscribe = eligiblePeers.subscribe(job.retryNow, job.requestRun);
  return () => {
    isStopped = true;
    unsubscribe();
    job.dispose();
  };
}

/**
 * A link tells the peer that this phone is near. Anyone can get a device list stored by sending a
 * message, so a peer must also be a saved contact or someone whom the user has written to.
 */
async function listEligiblePeers(reader: Reader): Promise<LinkPeer[]> {
  return reader
    .select({ deviceId: devices.id, accountId: devices.accountId })
    .from(devices)
    .innerJoin(contacts, eq(contacts.accountId, devices.accountId))
    .leftJoin(profileRecipients, eq(profileRecipients.accountId, devices.accountId))
    .where(
      and(
        eq(devices.status, 'active'),
        eq(contacts.isBlocked, false),
        or(eq(contacts.isSaved, true), isNotNull(profileRecipients.accountId)),
      ),
    )
    .orderBy(desc(isNotNull(profileRecipients.accountId)), desc(devices.lastSeenAt))
    .limit(MAX_KNOWN_PEERS);
}

async function readDiscoveryKeys(reader: Reader): Promise<Map<string, Uint8Array>> {
  const rows = await reader.select().from(discoveryKeys);
  return new Map(rows.map(({ deviceId, key }) => [deviceId, key]));
}
