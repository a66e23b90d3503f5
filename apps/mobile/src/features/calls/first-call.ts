import { and, eq, inArray } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';
import type { Database, Transaction } from '../../database/database';
import { contacts } from '../../database/schema/contacts';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import { recordFailure } from '../../diagnostics/record-failure';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { ConversationService } from '../messaging/conversation-service';
import { findByAccount } from './call-members';
import { isCallProtected } from './call-protection';
import type { CallState, CallStore } from './call-store';
import { isPeerActive } from './machine/call';

interface Dependencies {
  conversations: Pick<ConversationService, 'addNotice'>;
  database: Database;
  diagnostics: Diagnostics;
  store: CallStore;
}

/** The first protected call after an in-person verification clears its flag and adds a chat line. */
export function startFirstCallWatcher({
  conversations,
  database,
  diagnostics,
  store,
}: Dependencies): Unsubscribe {
  async function confirmFirstCall(transaction: Transaction, accountIds: string[]): Promise<void> {
    const confirmedRows = await transaction
      .update(contacts)
      .set({ pendingFirstCallGreen: false })
      .where(and(inArray(contacts.accountId, accountIds), eq(contacts.pendingFirstCallGreen, true)))
      .returning({ accountId: contacts.accountId });
    for (const { accountId } of confirmedRows) {
      await conversations.addNotice(transaction, accountId, 'firstCallConfirmed');
    }
  }

  function handleAccounts(accountIds: string[]): void {
    if (accountIds.length === 0) return;
    const commit = database.runTransaction((transaction) =>
      confirmFirstCall(transaction, accountIds),
    );
    void recordFailure(diagnostics, 'call.confirmFirstCall', commit);
  }

  return store.subscribe(listAccountsToConfirm, handleAccounts, { equalityFn: isEqual });
}

function listAccountsToConfirm(state: CallState): string[] {
  if (!state.call || !isCallProtected(state)) return [];
  return state.call.peers
    .filter(isPeerActive)
    .map(({ accountId }) => accountId)
    .filter((accountId) => findByAccount(state.members, accountId)?.pendingFirstCallGreen);
}
