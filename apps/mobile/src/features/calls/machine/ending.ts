import { SECOND_MS, type CallParticipant, type PayloadOf } from '@alcove/protocol';
import type { CallEndReason } from '../../../database/schema/calls';
import { hasUserJoined, isPeerActive, type Call, type Peer } from './call';
import {
  createMissedCallEffect,
  createRecord,
  createReplyEffect,
  createSignalEffect,
  keepCall,
  prependEffects,
  type CallEffect,
  type Transition,
} from './transition';

const HANG_UP_DISPLAY_MS = 2 * SECOND_MS;
/** Any other reason comes with a sentence to read. */
const END_REASON_DISPLAY_MS = 15 * SECOND_MS;

export function endCall(call: Call, endReason: CallEndReason, time: number): Transition {
  const durationMs = call.connectedAt === null ? null : Math.max(time - call.connectedAt, 0);
  const effects: CallEffect[] = [
    ...listDevicesToNotify(call).map(({ deviceId }) =>
      createSignalEffect(call, { deviceId }, { kind: 'disconnect', reason: 'left' }),
    ),
    ...endInvitations(call, 'missed').effects,
    { kind: 'storeRecord', setup: call, record: createRecord(call, endReason, durationMs) },
  ];
  if (!hasUserJoined(call)) return { call: null, effects };

  const deadline = time + (endReason === 'hungUp' ? HANG_UP_DISPLAY_MS : END_REASON_DISPLAY_MS);
  const peers = call.peers.map((peer): Peer => ({ ...peer, status: 'left', deadline: null }));
  return { call: { ...call, phase: 'ended', endReason, deadline, invitedIds: [], peers }, effects };
}

export function endCallIfEmpty(call: Call, endReason: CallEndReason, time: number): Transition {
  const isEmpty = call.invitedIds.length === 0 && !call.peers.some(isPeerActive);
  return isEmpty ? endCall(call, endReason, time) : keepCall(call);
}

export function endInvitations(
  call: Call,
  reason: PayloadOf<'missedCall'>['reason'],
): { call: Call; effects: CallEffect[] } {
  if (call.invitedIds.length === 0) return { call, effects: [] };
  return {
    call: { ...call, invitedIds: [], deadline: null },
    effects: [
      { kind: 'cancelInvitation', callId: call.callId },
      createMissedCallEffect(call, call.invitedIds, reason),
    ],
  };
}

/** The user's End, Decline or Close. They know the reason, so the `ended` phase is skipped. */
export function leaveCall(call: Call, time: number): Transition {
  if (call.phase === 'ended') return keepCall(null);
  if (hasUserJoined(call)) return { ...endCall(call, 'hungUp', time), call: null };
  const rejection = createReplyEffect(call, { kind: 'reject', reason: 'declined' });
  return prependEffects([rejection], endCall(call, 'declined', time));
}

function listDevicesToNotify(call: Call): CallParticipant[] {
  return call.phase === 'joining' ? [call.caller] : call.peers.filter(isPeerActive);
}
