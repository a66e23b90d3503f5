import { primaryKey, sqliteTable } from 'drizzle-orm/sqlite-core';
import { bytes } from '../columns';
import { deviceReference } from './devices';

/** The secret by which this device and another recognize each other over Bluetooth. */
export const discoveryKeys = sqliteTable(
  'discovery_keys',
  { ...deviceReference, key: bytes('key').notNull() },
  (table) => [primaryKey({ columns: [table.deviceId] })],
);
