import { deriveGroupId, generateRandomId } from '@alcove/crypto';
import { memberIdsSchema, type CallParticipant, type CallType } from '@alcove/protocol';
import { without } from 'es-toolkit/array';
import type { RelayConnection } from '../../api/relay-connection';
import type { Database } from '../../database/database';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { findConversationRow } from '../messaging/conversation-queries';
import type { ConversationService } from '../messaging/conversation-service';
import type { CallDispatcher } from './call-dispatcher';
import {
  listMemberAddresses,
  readCallMembers,
  type CallMember,
  type MemberAddress,
} from './call-members';
import {
  canInvite,
  findMemberRefusal,
  requestCapturePermissions,
  type CallRefusal,
  type CapturePermission,
} from './call-refusal';
import type { CallStore } from './call-store';
import { hasUserJoined, type CallSetup } from './machine/call';
import type { CallEvent } from './machine/call-machine';
import { waitForConnection } from './wait-for-connection';

const PERMISSIONS_BY_TYPE: Record<CallType, CapturePermission[]> = {
  voice: ['microphone'],
  video: ['microphone', 'camera'],
};

export interface CallRequest {
  /** 1 to `MAX_CALL_INVITEE_COUNT` other people. Two or more make a group. */
  accountIds: string[];
  type: CallType;
}

export interface CallActions {
  startCall: (request: CallRequest) => Promise<CallRefusal | null>;
  /** After a refusal the call keeps ringing. Does nothing unless `callId` is ringing. */
  acceptCall: (callId: string) => Promise<CallRefusal | null>;
  /** Declines a ringing call, hangs up a joined one, or dismisses an ended one. */
  leaveCall: () => void;
}

export interface ActionDependencies extends Pick<
  PlatformAdapters,
  'appState' | 'clock' | 'crypto' | 'lockScreen' | 'permissions'
> {
  connection: Pick<RelayConnection, 'store'>;
  conversations: ConversationService;
  database: Database;
  dispatcher: CallDispatcher;
  local: CallParticipant;
  store: CallStore;
}

export function createCallActions(dependencies: ActionDependencies): CallActions {
  const {
    clock,
    connection,
    conversations,
    crypto,
    database,
    dispatcher,
    local,
    permissions,
    store,
  } = dependencies;

  function readMembers(addresses: MemberAddress[]): Promise<CallMember[]> {
    return database.runQuery((reader) => readCallMembers(reader, addresses));
  }

  /** The other members, without those who have left the group of `memberIds`. */
  async function readInvitees(memberIds: string[]): Promise<CallMember[]> {
    const groupId = deriveGroupId(crypto, memberIds);
    const group = await database.runQuery((reader) => findConversationRow(reader, groupId));
    const accountIds = without(memberIds, local.accountId, ...(group?.formerMemberIds ?? []));
    return readMembers(accountIds.map((accountId) => ({ accountId })));
  }

  async function findRefusal(members: CallMember[], type: CallType): Promise<CallRefusal | null> {
    return (
      findMemberRefusal(members) ??
      requestCapturePermissions(permissions, PERMISSIONS_BY_TYPE[type])
    );
  }

  /** Returns null if the user has left the group. */
  async function createSetup(memberIds: string[], type: CallType): Promise<CallSetup | null> {
    const conversation = await database.runTransaction((transaction) =>
      conversations.resolveConversation(transaction, memberIds, local.accountId),
    );
    if (!conversation) return null;
    return {
      callId: generateRandomId(crypto),
      type,
      memberIds,
      startedAt: clock.getTime(),
      conversationId: conversation.id,
      caller: local,
      local,
      hasCallerKeyChanged: false,
    };
  }

  /** If the first payload cannot be queued, nobody can answer, so the call does not wait. */
  async function joinCall(event: CallEvent): Promise<void> {
    try {
      await dispatcher.commitEvent(event);
    } catch (error) {
      leaveCall();
      throw error;
    }
  }

  async function startCall({ accountIds, type }: CallRequest): Promise<CallRefusal | null> {
    if (!(await waitForConnection(connection, clock))) return { reason: 'offline' };
    const memberIds = memberIdsSchema.parse([local.accountId, ...accountIds].sort());
    const members = await readInvitees(memberIds);
    if (members.length === 0) return { reason: 'emptyGroup' };
    const refusal = await findRefusal(members, type);
    if (refusal) return refusal;
    await requestHeadsetPermission(dependencies);
    const setup = await createSetup(memberIds, type);
    if (!setup) return { reason: 'leftGroup' };

    const invitedIds = members.filter(canInvite).map(({ accountId }) => accountId);
    const commit = joinCall({ kind: 'userStarted', setup, invitedIds });
    const { call } = store.getState();
    await commit;
    const hasStarted = hasUserJoined(call) && call?.conversationId === setup.conversationId;
    return hasStarted ? null : { reason: 'inAnotherCall' };
  }

  async function acceptCall(callId: string): Promise<CallRefusal | null> {
    const { call } = store.getState();
    if (call?.callId !== callId || call.phase !== 'ringing') return null;
    const refusal = await findRefusal(await readMembers(listMemberAddresses(call)), call.type);
    if (refusal) return refusal;
    await requestHeadsetPermission(dependencies);
    await joinCall({ kind: 'userAccepted', callId });
    return null;
  }

  function leaveCall(): void {
    dispatcher.dispatchEvent({ kind: 'userLeft' });
  }

  return { startCall, acceptCall, leaveCall };
}

/** Without this permission, the call goes ahead on the earpiece or the loudspeaker. */
async function requestHeadsetPermission(dependencies: ActionDependencies): Promise<void> {
  const { appState, lockScreen, permissions } = dependencies;
  // A call can be accepted from a notification or over the lock screen.
  const canShowPrompt = appState.getStatus() === 'active' && !lockScreen.isLocked();
  if (canShowPrompt) await permissions.requestPermission('headset');
}
