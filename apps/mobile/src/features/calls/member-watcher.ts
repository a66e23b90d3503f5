import { isEqual } from 'es-toolkit/predicate';
import type { Database } from '../../database/database';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { CallDispatcher } from './call-dispatcher';
import {
  findByAccount,
  listMemberAddresses,
  readCurrentMembers,
  type CallMember,
  type MemberAddress,
} from './call-members';
import type { CallState, CallStore } from './call-store';
import { isPeerActive } from './machine/call';

interface Dependencies {
  database: Database;
  diagnostics: Diagnostics;
  dispatcher: CallDispatcher;
  store: CallStore;
}

interface MemberSelection {
  conversationId: string;
  addresses: MemberAddress[];
}

/** Keeps `members` current, and drops a peer whom the user blocks or removes during the call. */
export function startMemberWatcher({
  database,
  diagnostics,
  dispatcher,
  store,
}: Dependencies): Unsubscribe {
  let stopQuery: Unsubscribe | undefined;

  function watchMembers(selection: MemberSelection | null, previous: MemberSelection | null): void {
    stopQuery?.();
    if (selection?.conversationId !== previous?.conversationId) store.setState({ members: [] });
    if (!selection) return;
    const { conversationId, addresses } = selection;
    stopQuery = database
      .watchQuery((reader) => readCurrentMembers(reader, conversationId, addresses))
      .subscribe(handleMembers, (error) => diagnostics.recordError('call.readMembers', error));
  }

  function handleMembers(members: CallMember[]): void {
    store.setState({ members });
    const { call } = store.getState();
    if (!call) return;
    for (const peer of call.peers.filter(isPeerActive)) {
      const member = findByAccount(members, peer.accountId);
      const wasRemoved = peer.status !== 'connecting' && member?.device === null;
      if (member?.isBlocked || wasRemoved) {
        dispatcher.dispatchEvent({
          kind: 'linkChanged',
          callId: call.callId,
          peer,
          status: 'refused',
        });
      }
    }
  }

  return store.subscribe(selectMembers, watchMembers, { equalityFn: isEqual });
}

function selectMembers({ call }: CallState): MemberSelection | null {
  return call && { conversationId: call.conversationId, addresses: listMemberAddresses(call) };
}
