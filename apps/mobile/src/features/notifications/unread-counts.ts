import { sql } from 'drizzle-orm';
import type { Database, Reader } from '../../database/database';
import { messages } from '../../database/schema/messages';
import type { IncomingMessageEvent } from '../../platform/push-service';
import type { Unsubscribe } from '../../platform/unsubscribe';
import { IS_UNREAD } from '../messaging/conversation-queries';

interface UnreadListeners {
  onUnreadAdded: (event: IncomingMessageEvent) => void;
  onUnreadCleared: (conversationId: string) => void;
  onError: (error: unknown) => void;
}

interface UnreadRow extends IncomingMessageEvent {
  lastSequence: number;
}

/** Reports once for each commit, so a backlog does not produce one event for each message. */
export function subscribeToUnreadCounts(
  database: Database,
  listeners: UnreadListeners,
): Unsubscribe {
  let previousSequences: Map<string, number> | undefined;

  return database.watchQuery(readUnreadRows).subscribe((rows) => {
    const sequences = new Map(rows.map((row) => [row.conversationId, row.lastSequence]));
    // What was unread at launch has been announced before.
    previousSequences ??= sequences;

    for (const { lastSequence, ...event } of rows) {
      const previousSequence = previousSequences.get(event.conversationId) ?? 0;
      if (lastSequence > previousSequence) listeners.onUnreadAdded(event);
    }
    for (const conversationId of previousSequences.keys()) {
      if (!sequences.has(conversationId)) listeners.onUnreadCleared(conversationId);
    }
    previousSequences = sequences;
  }, listeners.onError);
}

function readUnreadRows(reader: Reader): Promise<UnreadRow[]> {
  return reader
    .select({
      conversationId: messages.conversationId,
      lastSequence: sql<number>`max(${messages.sequence})`,
      unreadMessageCount: sql<number>`sum(${messages.direction} = 'incoming')`,
      // A missed call is the only local row that is stored as unread.
      missedCallCount: sql<number>`sum(${messages.direction} = 'local')`,
    })
    .from(messages)
    .where(IS_UNREAD)
    .groupBy(messages.conversationId);
}
