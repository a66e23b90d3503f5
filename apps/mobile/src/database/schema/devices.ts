import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { bytes } from '../columns';

/**
 * Every account that this device knows, its own included. All data about an account references
 * this table, so deleting the row deletes everything stored about that person.
 */
export const accounts = sqliteTable('accounts', {
  id: text('id').primaryKey(),
  /** Hash of the stored active devices; null until the first fetch. */
  deviceListHash: text('device_list_hash'),
  isDeviceListCurrent: integer('is_device_list_current', { mode: 'boolean' })
    .notNull()
    .default(false),
});

/** The `account_id` column of a table whose rows are deleted with their account. */
export const accountReference = {
  accountId: text('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
};

export const devices = sqliteTable(
  'devices',
  {
    id: text('id').primaryKey(),
    ...accountReference,
    fingerprint: text('fingerprint').notNull(),
    status: text('status', { enum: ['active', 'retired'] }).notNull(),
    /** The name that the device sent in its profile. The relay never has it. */
    name: text('name'),
    createdAt: integer('created_at').notNull(),
    lastSeenAt: integer('last_seen_at').notNull(),
    /** Null for a device that retired through disuse, which is active again when it connects. */
    removedAt: integer('removed_at'),
    identityPublicKey: bytes('identity_public_key').notNull(),
    pqPublicKey: bytes('pq_public_key').notNull(),
  },
  (table) => [index('devices_account').on(table.accountId, table.status, table.fingerprint)],
);

/** The `device_id` column of a table whose rows are deleted with their device. */
export const deviceReference = {
  deviceId: text('device_id')
    .notNull()
    .references(() => devices.id, { onDelete: 'cascade' }),
};

export const trustedFingerprints = sqliteTable(
  'trusted_fingerprints',
  {
    ...accountReference,
    fingerprint: text('fingerprint').notNull(),
    /**
     * `verified`: compared in person or, for the own account, confirmed by its key code.
     * `accepted`: not verified, but the user chose to continue after a key change.
     */
    level: text('level', { enum: ['verified', 'accepted'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.fingerprint] })],
);

export type Device = typeof devices.$inferSelect;
