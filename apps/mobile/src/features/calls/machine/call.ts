import type { CallDescription, CallParticipant, CallSignalOf } from '@alcove/protocol';
import type { CallEndReason } from '../../../database/schema/calls';

type CallPhase =
  /** The invitation's timestamp is not recent, so the caller was asked whether it still holds. */
  | 'probing'
  /** The invitation has arrived, and the phone is about to ring. */
  | 'invited'
  | 'ringing'
  /** The user has accepted, and the caller has not yet admitted this device. */
  | 'joining'
  | 'joined'
  /** The screen shows why the call ended. */
  | 'ended';

export type PeerStatus =
  | 'connecting'
  /** The transport is up, the peer's MAC has verified and frame encryption is on. */
  | 'connected'
  | 'reconnecting'
  /** This device sends the peer nothing: they are blocked, or their key change is not accepted. */
  | 'refused'
  | CallSignalOf<'disconnect'>['reason'];

export interface Peer extends CallParticipant {
  status: PeerStatus;
  /** Null while connected, when ICE consent checks time out instead, and in a final status. */
  deadline: number | null;
}

/** The facts about a call that never change. */
export interface CallSetup extends CallDescription {
  conversationId: string;
  caller: CallParticipant;
  local: CallParticipant;
  /** When the invitation arrived, the caller had a key change that the user had not accepted. */
  hasCallerKeyChanged: boolean;
}

export interface Call extends CallSetup {
  phase: CallPhase;
  /** When `phase` times out. In `joined` it ends the invitations, and is null without any. */
  deadline: number | null;
  /** The accounts that this device is ringing. Empty unless it is the caller. */
  invitedIds: string[];
  rosterVersion: number;
  /** Every other device that was admitted, at most one for each account. */
  peers: Peer[];
  connectedAt: number | null;
  endReason: CallEndReason | null;
}

type CallStatus = 'calling' | 'connecting' | 'active' | 'reconnecting';

export function createCall(setup: CallSetup, phase: CallPhase, deadline: number): Call {
  const initialState = { invitedIds: [], rosterVersion: 0, peers: [] };
  return { ...setup, ...initialState, phase, deadline, connectedAt: null, endReason: null };
}

export function isSameDevice(first: CallParticipant, second: CallParticipant): boolean {
  return first.accountId === second.accountId && first.deviceId === second.deviceId;
}

export function isOutgoingCall({ caller, local }: CallSetup): boolean {
  return isSameDevice(caller, local);
}

export function isGroupCall({ memberIds }: CallSetup): boolean {
  return memberIds.length > 2;
}

export function listOtherMemberIds({ memberIds, local }: CallSetup): string[] {
  return memberIds.filter((accountId) => accountId !== local.accountId);
}

/** Whether the user has started or accepted the call. Nothing is captured or connected before. */
export function hasUserJoined(call: Call | null): boolean {
  return call?.phase === 'joining' || call?.phase === 'joined';
}

export function isCallOngoing(call: Call | null): boolean {
  return call?.phase === 'ringing' || hasUserJoined(call);
}

export function isPeerActive({ status }: Peer): boolean {
  return status === 'connecting' || status === 'connected' || status === 'reconnecting';
}

/** For a call that the user has joined. */
export function getCallStatus({ phase, peers }: Call): CallStatus {
  const statuses = peers.map(({ status }) => status);
  if (statuses.includes('connected')) return 'active';
  if (statuses.includes('reconnecting')) return 'reconnecting';
  return phase === 'joining' || statuses.includes('connecting') ? 'connecting' : 'calling';
}

export function findNextDeadline(call: Call): number | null {
  const deadlines = [call, ...call.peers].flatMap(({ deadline }) => deadline ?? []);
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
}
