import type { CallType } from '@alcove/protocol';
import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { messages } from './messages';

export type CallEndReason =
  | 'hungUp'
  | 'unanswered'
  | 'declined'
  | 'busy'
  | 'missed'
  | 'full'
  | 'answeredElsewhere'
  | 'connectionFailed'
  | 'encryptionFailed'
  | 'microphoneFailed';

/** A call's line in its chat. The row's `senderId` is the caller. */
export interface CallRecord {
  kind: 'call';
  type: CallType;
  direction: 'incoming' | 'outgoing';
  /** Null while the call runs, and if the app was killed during it. */
  endReason: CallEndReason | null;
  /** Null unless the call connected and has ended. */
  durationMs: number | null;
}

/** Indexes the messages that hold a `CallRecord`. */
export const calls = sqliteTable(
  'calls',
  {
    messageSequence: integer('message_sequence')
      .primaryKey()
      .references(() => messages.sequence, { onDelete: 'cascade' }),
    /** Chosen by the caller, so unique only together with `callerId`. */
    callId: text('call_id').notNull(),
    callerId: text('caller_id').notNull(),
  },
  (table) => [uniqueIndex('calls_caller').on(table.callerId, table.callId)],
);
