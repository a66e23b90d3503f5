import { and, eq } from 'drizzle-orm';
import type { Reader, Transaction } from '../../database/database';
import type { Device } from '../../database/schema/devices';
import { liveLocations, type LiveLocation } from '../../database/schema/location';
import { messages } from '../../database/schema/messages';
import { listVerifiedFingerprints } from '../../devices/trust';

export function hasEnded({ expiresAt, stoppedAt }: LiveLocation, time: number): boolean {
  return stoppedAt !== null || time >= expiresAt;
}

export async function readLiveLocation(
  reader: Reader,
  messageSequence: number,
): Promise<LiveLocation | null> {
  const isRow = eq(liveLocations.messageSequence, messageSequence);
  return (await reader.select().from(liveLocations).where(isRow).get()) ?? null;
}

export async function updateLiveLocation(
  transaction: Transaction,
  messageSequence: number,
  changes: Partial<LiveLocation>,
): Promise<void> {
  await transaction
    .update(liveLocations)
    .set(changes)
    .where(eq(liveLocations.messageSequence, messageSequence));
}

/** Finds the running share `shareId`, if `sender` may change it. */
export async function findChangeableShare(
  reader: Reader,
  { sender, shareId, time }: { sender: Device; shareId: string; time: number },
): Promise<LiveLocation | undefined> {
  const row = await reader
    .select({ liveLocation: liveLocations, isFromUnverifiedKey: messages.isFromUnverifiedKey })
    .from(messages)
    .innerJoin(liveLocations, eq(liveLocations.messageSequence, messages.sequence))
    .where(and(eq(messages.senderId, sender.accountId), eq(messages.id, shareId)))
    .get();
  if (!row || hasEnded(row.liveLocation, time)) return undefined;

  // An unverified key must not change a message that shows no warning about it.
  const verifiedFingerprints = await listVerifiedFingerprints(reader, sender.accountId);
  const isKeyUnverified =
    verifiedFingerprints.length > 0 && !verifiedFingerprints.includes(sender.fingerprint);
  return isKeyUnverified && !row.isFromUnverifiedKey ? undefined : row.liveLocation;
}
