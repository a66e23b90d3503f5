import type { Identity } from '@alcove/crypto';
import type { Transaction } from '../database/database';
import { accounts, trustedFingerprints } from '../database/schema/devices';

/** This phone, and the account that it is signed in to. */
export interface LocalDevice {
  accountId: string;
  identity: Identity;
}

/** Stores the own account, in which a device at first confirms only itself. Safe to repeat. */
export async function storeLocalDevice(
  transaction: Transaction,
  { accountId, identity }: LocalDevice,
): Promise<void> {
  await transaction.insert(accounts).values({ id: accountId }).onConflictDoNothing();
  await transaction
    .insert(trustedFingerprints)
    .values({ accountId, fingerprint: identity.fingerprint, level: 'verified' })
    .onConflictDoNothing();
}
