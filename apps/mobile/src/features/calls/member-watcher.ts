import { isEqual } from 'es-toolkit/predicate';
import type { Database } from '../../database/database';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { CallDispatcher } from './call-dispatcher';
import {
  findByAccount,
  listMemberAddresses,
  readCallMembers,
  type CallMember,
  type MemberAddress,
} from './call-members';
import type { CallStore } from './call-store';
import { isPeerActive } from './machine/call';

interface Dependencies {
  database: Database;
  diagnostics: Diagnostics;
  dispatcher: CallDispatcher;
  store: CallStore;
}

/** Keeps `members` current, and drops a peer whom the user blocks or removes during the call. */
export function startMemberWatcher({
  database,
  diagnostics,
  dispatcher,
  store,
}: Dependencies): Unsubscribe {
  let stopQuery: Unsubscribe | undefined;

  function watchMembers(addresses: MemberAddress[]): void {
    stopQuery?.();
    const { members } = store.getState();
    if (!isEqual(listAccountIds(members), listAccountIds(addresses)))
      store.setState({ members: [] });
    if (addresses.length === 0) return;
    stopQuery = database
      .watchQuery((reader) => readCallMembers(reader, addresses))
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

  return store.subscribe(({ call }) => (call ? listMemberAddresses(call) : []), watchMembers, {
    equalityFn: isEqual,
  });
}

function listAccountIds(addresses: MemberAddress[]): string[] {
  return addresses.map(({ accountId }) => accountId);
}
