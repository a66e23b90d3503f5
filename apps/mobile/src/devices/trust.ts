import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/database';
import { defineStatement } from '../database/prepared-statement';
import { accounts, devices, trustedFingerprints } from '../database/schema/devices';
import { deriveBadgeState } from './badge-state';

/** What this device knows about one account's keys. `deriveBadgeState` turns it into a badge. */
export interface AccountTrust {
  isDeviceListCurrent: boolean;
  activeFingerprints: string[];
  verifiedFingerprints: string[];
  acceptedFingerprints: string[];
}

/** The ids in the parameter `accountIdsJson`, which can exceed SQLite's limit on parameters. */
export const ACCOUNT_IDS = sql`(select value from json_each(${sql.placeholder('accountIdsJson')}))`;

const selectAccounts = defineStatement((reader) =>
  reader.select().from(accounts).where(inArray(accounts.id, ACCOUNT_IDS)),
);
const selectActiveFingerprints = defineStatement((reader) =>
  reader
    .select({ accountId: devices.accountId, fingerprint: devices.fingerprint })
    .from(devices)
    .where(and(inArray(devices.accountId, ACCOUNT_IDS), eq(devices.status, 'active'))),
);
const selectTrustedFingerprints = defineStatement((reader) =>
  reader
    .select()
    .from(trustedFingerprints)
    .where(inArray(trustedFingerprints.accountId, ACCOUNT_IDS)),
);

/** Omits the accounts that this device does not know. */
export async function readTrustByAccount(
  reader: Reader,
  accountIds: string[],
): Promise<Map<string, AccountTrust>> {
  const parameters = { accountIdsJson: JSON.stringify(accountIds) };
  const accountRows = await selectAccounts(reader).all(parameters);
  const deviceRows = await selectActiveFingerprints(reader).all(parameters);
  const trustedRows = await selectTrustedFingerprints(reader).all(parameters);

  const trustByAccount = new Map(
    accountRows.map((row) => [row.id, createEmptyTrust(row.isDeviceListCurrent)]),
  );
  for (const { accountId, fingerprint } of deviceRows) {
    trustByAccount.get(accountId)?.activeFingerprints.push(fingerprint);
  }
  for (const { accountId, fingerprint, level } of trustedRows) {
    trustByAccount.get(accountId)?.[`${level}Fingerprints`].push(fingerprint);
  }
  return trustByAccount;
}

export async function readTrust(reader: Reader, accountId: string): Promise<AccountTrust> {
  return (await readTrustByAccount(reader, [accountId])).get(accountId) ?? createEmptyTrust(false);
}

export async function listVerifiedFingerprints(
  reader: Reader,
  accountId: string,
): Promise<string[]> {
  const rows = await selectTrustedFingerprints(reader).all({
    accountIdsJson: JSON.stringify([accountId]),
  });
  return rows.filter(({ level }) => level === 'verified').map(({ fingerprint }) => fingerprint);
}

/** The changed keys that hold back sending until the user verifies or accepts them. */
export function listUnacceptedFingerprints(trust: AccountTrust): string[] {
  if (deriveBadgeState(trust) !== 'keyChanged') return [];
  const trusted = [...trust.verifiedFingerprints, ...trust.acceptedFingerprints];
  return trust.activeFingerprints.filter((fingerprint) => !trusted.includes(fingerprint));
}

export function hasNewDevice(previousTrust: AccountTrust, trust: AccountTrust): boolean {
  return trust.activeFingerprints.some((key) => !previousTrust.activeFingerprints.includes(key));
}

export async function addAcceptedFingerprints(
  transaction: Transaction,
  accountId: string,
  fingerprints: string[],
): Promise<void> {
  for (const fingerprint of fingerprints) {
    await transaction
      .insert(trustedFingerprints)
      .values({ accountId, fingerprint, level: 'accepted' })
      .onConflictDoNothing();
  }
}

/** Makes `fingerprints` the account's only trusted ones. */
export async function replaceVerifiedFingerprints(
  transaction: Transaction,
  accountId: string,
  fingerprints: string[],
): Promise<void> {
  await transaction.delete(trustedFingerprints).where(eq(trustedFingerprints.accountId, accountId));
  for (const fingerprint of new Set(fingerprints)) {
    await transaction
      .insert(trustedFingerprints)
      .values({ accountId, fingerprint, level: 'verified' });
  }
}

function createEmptyTrust(isDeviceListCurrent: boolean): AccountTrust {
  return {
    isDeviceListCurrent,
    activeFingerprints: [],
    verifiedFingerprints: [],
    acceptedFingerprints: [],
  };
}
