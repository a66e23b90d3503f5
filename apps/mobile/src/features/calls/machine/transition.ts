import type { CallDescription, CallPayload, MembershipSignal, PayloadOf } from '@alcove/protocol';
import type { CallEndReason, CallRecord } from '../../../database/schema/calls';
import type { Recipients } from '../../../delivery/fan-out';
import { isOutgoingCall, type Call, type CallSetup } from './call';

/** A database write. Ringing, capture and connections are not effects: they follow the state. */
export type CallEffect =
  | { kind: 'sendPayload'; to: Recipients; payload: CallPayload }
  | { kind: 'cancelInvitation'; callId: string }
  | { kind: 'shareProfile'; accountIds: string[] }
  | { kind: 'storeRecord'; setup: CallSetup; record: CallRecord };

export interface Transition {
  call: Call | null;
  effects: CallEffect[];
}

export function keepCall(call: Call | null): Transition {
  return { call, effects: [] };
}

export function prependEffects(effects: CallEffect[], transition: Transition): Transition {
  return { call: transition.call, effects: [...effects, ...transition.effects] };
}

export function getDescription({
  callId,
  type,
  memberIds,
  startedAt,
}: CallDescription): CallDescription {
  return { callId, type, memberIds, startedAt };
}

export function createSignalEffect(
  { callId }: CallSetup,
  to: Recipients,
  signal: MembershipSignal,
): CallEffect {
  return { kind: 'sendPayload', to, payload: { kind: 'callMembership', callId, signal } };
}

export function createReplyEffect(setup: CallSetup, signal: MembershipSignal): CallEffect {
  return createSignalEffect(setup, { deviceId: setup.caller.deviceId }, signal);
}

export function createMissedCallEffect(
  setup: CallSetup,
  accountIds: string[],
  reason: PayloadOf<'missedCall'>['reason'],
): CallEffect {
  const payload = { kind: 'missedCall', ...getDescription(setup), reason } as const;
  return { kind: 'sendPayload', to: { accountIds }, payload };
}

export function createRecord(
  setup: CallSetup,
  endReason: CallEndReason | null,
  durationMs: number | null = null,
): CallRecord {
  const direction = isOutgoingCall(setup) ? 'outgoing' : 'incoming';
  return { kind: 'call', type: setup.type, direction, endReason, durationMs };
}
