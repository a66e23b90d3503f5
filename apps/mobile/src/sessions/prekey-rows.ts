import {
  generatePrekey,
  type CryptoPrimitives,
  type Identity,
  type PublicPrekey,
} from '@alcove/crypto';
import { PREKEY_RETENTION_MS, type PrekeyUpload } from '@alcove/protocol';
import { and, desc, eq, isNull, lt, lte, notInArray, type SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/database';
import { prekeys } from '../database/schema/sessions';

export type PrekeyKind = (typeof prekeys.$inferSelect)['kind'];

export async function addPrekey(
  transaction: Transaction,
  { crypto, identity }: { crypto: CryptoPrimitives; identity: Identity },
  kind: PrekeyKind,
  createdAt: number,
): Promise<void> {
  // The signature covers the id, so the row is inserted first to obtain one.
  const { id } = await transaction
    .insert(prekeys)
    .values({ kind, createdAt, privatePrekey: new Uint8Array(1) })
    .returning({ id: prekeys.id })
    .get();
  const { privatePrekey, publicPrekey } = generatePrekey(crypto, identity, kind, id);
  await transaction.update(prekeys).set({ privatePrekey, publicPrekey }).where(eq(prekeys.id, id));
}

export async function findPrivatePrekey(
  reader: Reader,
  kind: PrekeyKind,
  id: number | null,
): Promise<Uint8Array | null> {
  if (id === null) return null;
  const row = await reader
    .select()
    .from(prekeys)
    .where(and(eq(prekeys.id, id), eq(prekeys.kind, kind)))
    .get();
  return row?.privatePrekey ?? null;
}

export function findCurrentSignedPrekey(
  reader: Reader,
): Promise<{ publicPrekey: PublicPrekey | null; createdAt: number } | undefined> {
  return reader
    .select({ publicPrekey: prekeys.publicPrekey, createdAt: prekeys.createdAt })
    .from(prekeys)
    .where(eq(prekeys.kind, 'signed'))
    .orderBy(desc(prekeys.id))
    .get();
}

export async function readPendingUpload(reader: Reader): Promise<PrekeyUpload | null> {
  const rows = await reader
    .select()
    .from(prekeys)
    .where(eq(prekeys.isUploaded, false))
    .orderBy(prekeys.id);
  if (rows.length === 0) return null;
  const upload: PrekeyUpload = { oneTimePrekeys: [] };
  for (const { kind, publicPrekey } of rows) {
    if (!publicPrekey) continue;
    if (kind === 'signed') upload.signedPrekey = publicPrekey;
    else upload.oneTimePrekeys.push(publicPrekey);
  }
  return upload;
}

export async function markUploaded(
  transaction: Transaction,
  upload: PrekeyUpload,
  time: number,
): Promise<void> {
  await transaction.update(prekeys).set({ isUploaded: true }).where(eq(prekeys.isUploaded, false));
  if (upload.signedPrekey) {
    await retirePrekeys(transaction, 'signed', lt(prekeys.id, upload.signedPrekey.id), time);
  }
}

export function retireClaimedPrekeys(
  transaction: Transaction,
  listedIds: number[],
  time: number,
): Promise<void> {
  return retirePrekeys(transaction, 'oneTime', notInArray(prekeys.id, listedIds), time);
}

export async function deleteExpiredPrekeys(transaction: Transaction, time: number): Promise<void> {
  await transaction.delete(prekeys).where(lte(prekeys.retiredAt, time - PREKEY_RETENTION_MS));
}

async function retirePrekeys(
  transaction: Transaction,
  kind: PrekeyKind,
  condition: SQL,
  retiredAt: number,
): Promise<void> {
  await transaction
    .update(prekeys)
    .set({ retiredAt })
    .where(and(eq(prekeys.kind, kind), isNull(prekeys.retiredAt), condition));
}
