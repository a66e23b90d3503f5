import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { bytes } from '../columns';
import { accountReference } from './devices';

export const voiceProfiles = sqliteTable(
  'voice_profiles',
  {
    ...accountReference,
    /** The background model that computed `embedding`, which is meaningless under any other. */
    modelId: text('model_id').notNull(),
    embedding: bytes('embedding').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId] })],
);
