import type { CallParticipant, CallSignalOf, MembershipSignal, PayloadOf } from '@alcove/protocol';
import { isOutgoingCall, isSameDevice, type Call, type CallSetup } from './call';
import { acceptInvitation, applyRoster } from './callee';
import { admitDevice, applyRejection, publishRoster } from './caller';
import { endCall, leaveCall } from './ending';
import { receiveInvitation, startOutgoingCall } from './new-call';
import { applyLinkStatus, findActivePeer, removePeer, type LinkStatus } from './peers';
import { applyTimeouts } from './timeouts';
import { keepCall, prependEffects, type Transition } from './transition';

/** Applies only to the current call, and not once it has ended. */
type CurrentCallEvent = { callId: string } & (
  | { kind: 'userAccepted' }
  | { kind: 'microphoneFailed' }
  | { kind: 'linkChanged'; peer: CallParticipant; status: LinkStatus }
  | { kind: 'signalReceived'; sender: CallParticipant; signal: MembershipSignal }
  | { kind: 'invitationEnded'; sender: CallParticipant; reason: PayloadOf<'missedCall'>['reason'] }
);

export type CallEvent =
  | { kind: 'userStarted'; setup: CallSetup; invitedIds: string[] }
  | { kind: 'userLeft' }
  | { kind: 'invitationReceived'; setup: CallSetup }
  | { kind: 'timerFired' }
  | CurrentCallEvent;

/** The call state machine: a pure function of the current call, one event and the time. */
export function reduceCall(call: Call | null, event: CallEvent, time: number): Transition {
  // Timers pause while the phone sleeps, so every event checks the deadlines first.
  const current = applyTimeouts(call, time);
  return prependEffects(current.effects, applyEvent(current.call, event, time));
}

function applyEvent(call: Call | null, event: CallEvent, time: number): Transition {
  switch (event.kind) {
    case 'userStarted':
      return startOutgoingCall(call, event.setup, event.invitedIds, time);
    case 'userLeft':
      return call ? leaveCall(call, time) : keepCall(null);
    case 'invitationReceived':
      return receiveInvitation(call, event.setup, time);
    case 'timerFired':
      return keepCall(call);
    default:
      if (call?.callId !== event.callId || call.phase === 'ended') return keepCall(call);
      return applyCurrentCallEvent(call, event, time);
  }
}

function applyCurrentCallEvent(call: Call, event: CurrentCallEvent, time: number): Transition {
  switch (event.kind) {
    case 'userAccepted':
      return call.phase === 'ringing' ? acceptInvitation(call, time) : keepCall(call);
    case 'microphoneFailed':
      return endCall(call, 'microphoneFailed', time);
    case 'linkChanged':
      return applyLinkStatus(call, event.peer, event.status, time);
    case 'signalReceived':
      if (!isSenderAuthorized(call, event.sender, event.signal)) return keepCall(call);
      return applySignal(call, event.sender, event.signal, time);
    case 'invitationEnded':
      if (call.phase === 'joined' || !isSameDevice(event.sender, call.caller))
        return keepCall(call);
      return endCall(call, event.reason, time);
  }
}

function isSenderAuthorized(
  call: Call,
  sender: CallParticipant,
  signal: MembershipSignal,
): boolean {
  switch (signal.kind) {
    case 'accept':
    case 'reject':
    case 'rosterRequest':
      return call.invitedIds.includes(sender.accountId);
    case 'roster':
      return isSameDevice(sender, call.caller);
    case 'disconnect':
      return findActivePeer(call, sender) !== undefined;
  }
}

function applySignal(
  call: Call,
  sender: CallParticipant,
  signal: MembershipSignal,
  time: number,
): Transition {
  switch (signal.kind) {
    case 'accept':
      return admitDevice(call, sender, time);
    case 'reject':
      return applyRejection(call, sender, signal.reason, time);
    case 'rosterRequest':
      return publishRoster(call, sender.accountId);
    case 'roster':
      return applyRoster(call, signal, time);
    case 'disconnect':
      return applyDisconnect(call, sender, signal, time);
  }
}

function applyDisconnect(
  call: Call,
  sender: CallParticipant,
  { reason }: CallSignalOf<'disconnect'>,
  time: number,
): Transition {
  const removal = removePeer(call, sender, reason, time);
  if (removal.call?.phase !== 'joined' || !isOutgoingCall(call)) return removal;
  return prependEffects(removal.effects, publishRoster(removal.call, sender.accountId));
}
