import { generateRandomId } from '@alcove/crypto';
import { memberIdsSchema, type CallParticipant, type CallType } from '@alcove/protocol';
import type { RelayConnection } from '../../api/relay-connection';
import type { Database } from '../../database/database';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { ConversationService } from '../messaging/conversation-service';
import type { CallDispatcher } from './call-dispatcher';
import {
  listMemberAddresses,
  readCallMembers,
  readCurrentMembers,
  type CallMember,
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
  /** Those who have left the group. They are not rung, but they are part of what identifies it. */
  formerMemberIds?: string[];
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

  async function findRefusal(members: CallMember[], type: CallType): Promise<CallRefusal | null> {
    return (
      findMemberRefusal(members) ??
      requestCapturePermissions(permissions, PERMISSIONS_BY_TYPE[type])
    );
  }

  /** Returns null if the user has left the group. */
  async function createSetup(accountIds: string[], type: CallType): Promise<CallSetup | null> {
    const memberIds = memberIdsSchema.parse([local.accountId, ...accountIds].sort());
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

  async function startCall(request: CallRequest): Promise<CallRefusal | null> {
    const { accountIds, formerMemberIds = [], type } = request;
    if (!(await waitForConnection(connection, clock))) return { reason: 'offline' };
    const addresses = accountIds.map((accountId) => ({ accountId }));
    const members = await database.runQuery((reader) => readCallMembers(reader, addresses));
    const refusal = await findRefusal(members, type);
    if (refusal) return refusal;
    await requestHeadsetPermission(dependencies);
    const setup = await createSetup([...accountIds, ...formerMemberIds], type);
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
    const members = await database.runQuery((reader) =>
      readCurrentMembers(reader, call.conversationId, listMemberAddresses(call)),
    );
    const refusal = await findRefusal(members, call.type);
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
