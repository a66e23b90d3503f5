import type { EnvelopeType } from '@alcove/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
/** An id or a hash. Bytewise collation compares much faster than a locale's. */
const hex = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
/** Every time is in epoch milliseconds, taken from the relay's `Clock`. */
const AS_NUMBER = { mode: 'number' } as const;

export const accounts = pgTable('accounts', {
  id: hex().primaryKey(),
  avatarFileId: hex(),
  createdAt: bigint(AS_NUMBER).notNull(),
});

export const devices = pgTable(
  'devices',
  {
    id: hex().primaryKey(),
    accountId: hex()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    identityPublicKey: bytes().notNull(),
    pqPublicKey: bytes().notNull(),
    highestOneTimePrekeyId: bigint(AS_NUMBER).notNull().default(-1),
    createdAt: bigint(AS_NUMBER).notNull(),
    lastSeenAt: bigint(AS_NUMBER).notNull(),
    removedAt: bigint(AS_NUMBER),
  },
  (table) => [index('devices_account').on(table.accountId)],
);

/** The newest code and the failed attempts of a number, which may have no account yet. */
export const signIns = pgTable('sign_ins', {
  accountId: hex().primaryKey(),
  codeHash: hex(),
  codeExpiresAt: bigint(AS_NUMBER).notNull(),
  failedAttemptCount: integer().notNull().default(0),
  lockedUntil: bigint(AS_NUMBER).notNull().default(0),
});

/** `deviceId` is null until a device registers. Both ids are null once the account is deleted. */
export const sessionTokens = pgTable(
  'session_tokens',
  {
    tokenHash: hex().primaryKey(),
    accountId: hex(),
    deviceId: hex().references(() => devices.id, { onDelete: 'cascade' }),
    expiresAt: bigint(AS_NUMBER),
  },
  (table) => [uniqueIndex('session_tokens_device').on(table.deviceId)],
);

const prekeyColumns = {
  deviceId: hex()
    .notNull()
    .references(() => devices.id, { onDelete: 'cascade' }),
  id: bigint(AS_NUMBER).notNull(),
  agreementPublicKey: bytes().notNull(),
  pqPublicKey: bytes().notNull(),
  signature: bytes().notNull(),
};

export const signedPrekeys = pgTable('signed_prekeys', prekeyColumns, (table) => [
  primaryKey({ columns: [table.deviceId] }),
]);

export const oneTimePrekeys = pgTable('one_time_prekeys', prekeyColumns, (table) => [
  primaryKey({ columns: [table.deviceId, table.id] }),
]);

/** Has no foreign keys: each would lock a device row for every envelope. */
export const envelopes = pgTable(
  'envelopes',
  {
    id: bigint(AS_NUMBER).generatedByDefaultAsIdentity(),
    toDevice: hex().notNull(),
    fromDevice: hex().notNull(),
    fromAccount: hex().notNull(),
    type: text().$type<EnvelopeType>().notNull(),
    nonce: hex().notNull(),
    ciphertext: bytes().notNull(),
    expiresAt: bigint(AS_NUMBER).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.toDevice, table.id] }),
    // An expression, so that the planner cannot prefer this index to the primary key.
    uniqueIndex('envelopes_identity').on(sql`(nonce || from_device || to_device)`),
    index('envelopes_expiry').on(table.expiresAt),
  ],
);

/** Totals of `envelopes`, maintained by triggers (see the `queue_usage_triggers` migration). */
export const queueUsage = pgTable(
  'queue_usage',
  {
    toDevice: hex().notNull(),
    fromAccount: hex().notNull(),
    envelopeCount: integer().notNull(),
    sizeBytes: bigint(AS_NUMBER).notNull(),
  },
  (table) => [primaryKey({ columns: [table.toDevice, table.fromAccount] })],
);

/** One row for each upload attempt, so that a row exists for every file on the disk. */
export const files = pgTable(
  'files',
  {
    blobName: uuid().primaryKey(),
    id: hex().notNull(),
    accountId: hex().references(() => accounts.id, { onDelete: 'set null' }),
    sizeBytes: integer().notNull(),
    isComplete: boolean().notNull().default(false),
    /** Null for an account's current avatar. */
    expiresAt: bigint(AS_NUMBER),
  },
  (table) => [
    uniqueIndex('files_complete')
      .on(table.id)
      .where(sql`is_complete`),
    index('files_account').on(table.accountId),
    index('files_expiry').on(table.expiresAt),
  ],
);

export const organizationMembers = pgTable(
  'organization_members',
  {
    /** Derived from the number, so a member can be listed before signing up. */
    accountId: hex().primaryKey(),
    organizationName: text().notNull(),
  },
  (table) => [index('organization_members_name').on(table.organizationName)],
);

/** The columns that rate-limiter-flexible expects, in its order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint(AS_NUMBER),
});

/** Keyed hashes that identify the secrets with which this database was written. */
export const secretChecks = pgTable('secret_checks', {
  settingName: text().primaryKey(),
  checkValue: hex().notNull(),
});
