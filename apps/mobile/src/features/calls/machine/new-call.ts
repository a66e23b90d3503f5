// What a new call, outgoing or incoming, does to the current one.
import type { CallParticipant } from '@alcove/protocol';
import { isGroupCall, isOutgoingCall, isSameDevice, type Call, type CallSetup } from './call';
import { acceptInvitation, openInvitation } from './callee';
import { admitDevice, inviteMembers } from './caller';
import { endCall } from './ending';
import { removePeer } from './peers';
import {
  createRecord,
  createReplyEffect,
  keepCall,
  prependEffects,
  type Transition,
} from './transition';

export function startOutgoingCall(
  call: Call | null,
  setup: CallSetup,
  invitedIds: string[],
  time: number,
): Transition {
  if (!call || call.phase === 'ended') return inviteMembers(setup, invitedIds, time);
  if (call.phase === 'probing') {
    return prependEffects(
      endCall(call, 'missed', time).effects,
      inviteMembers(setup, invitedIds, time),
    );
  }
  const isUnanswered = call.phase === 'invited' || call.phase === 'ringing';
  return isUnanswered && isEquivalentCall(call, setup)
    ? acceptInvitation(call, time)
    : keepCall(call);
}

export function receiveInvitation(
  previousCall: Call | null,
  setup: CallSetup,
  time: number,
): Transition {
  if (!previousCall || previousCall.phase === 'ended') return openInvitation(setup, time);
  if (previousCall.callId === setup.callId) return keepCall(previousCall);

  const { call, effects } = endSupersededCall(previousCall, setup.caller, time);
  if (!call || call.phase === 'ended') return prependEffects(effects, openInvitation(setup, time));
  if (isOutgoingCall(call) && call.peers.length === 0 && isEquivalentCall(call, setup)) {
    return resolveGlare(call, setup, time);
  }
  return {
    call,
    effects: [
      ...effects,
      createReplyEffect(setup, { kind: 'reject', reason: 'busy' }),
      { kind: 'storeRecord', setup, record: createRecord(setup, 'missed') },
    ],
  };
}

/** A device is in one call at a time, so its invitation shows that it has left any earlier one. */
function endSupersededCall(call: Call, inviter: CallParticipant, time: number): Transition {
  if (call.phase === 'joined') return removePeer(call, inviter, 'left', time);
  const isSuperseded = call.phase === 'probing' || isSameDevice(call.caller, inviter);
  return isSuperseded ? endCall(call, 'missed', time) : keepCall(call);
}

/** Both devices apply the same rule, so exactly one accepts the other's call. */
function resolveGlare(ownCall: Call, setup: CallSetup, time: number): Transition {
  if (ownCall.callId > setup.callId) return keepCall(ownCall);
  // The abandoned call's roster stops the ringing on the other person's remaining devices.
  const { effects } = admitDevice(ownCall, setup.caller, time);
  return prependEffects(effects, acceptInvitation(setup, time));
}

/** Whether starting one of the calls is consent to the other. */
function isEquivalentCall(first: CallSetup, second: CallSetup): boolean {
  return (
    first.conversationId === second.conversationId &&
    first.type === second.type &&
    !isGroupCall(first) &&
    !first.hasCallerKeyChanged &&
    !second.hasCallerKeyChanged
  );
}
