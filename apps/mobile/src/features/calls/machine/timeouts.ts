import type { Call } from './call';
import { startRinging } from './callee';
import { expireInvitations } from './caller';
import { endCall } from './ending';
import { applyLinkStatus } from './peers';
import { keepCall, prependEffects, type Transition } from './transition';

/** Applies every deadline that has passed. After the phone has slept there can be several. */
export function applyTimeouts(call: Call | null, time: number): Transition {
  const transition = call && applyNextTimeout(call, time);
  if (!transition) return keepCall(call);
  return prependEffects(transition.effects, applyTimeouts(transition.call, time));
}

function applyNextTimeout(call: Call, time: number): Transition | null {
  const expiredPeer = call.peers.find(({ deadline }) => deadline !== null && deadline <= time);
  if (expiredPeer) return applyLinkStatus(call, expiredPeer, 'connectionFailed', time);
  if (call.deadline === null || call.deadline > time) return null;

  switch (call.phase) {
    case 'invited':
      return keepCall(startRinging(call, call.deadline));
    case 'probing':
    case 'ringing':
      return endCall(call, 'missed', time);
    case 'joining':
      return endCall(call, 'connectionFailed', time);
    case 'joined':
      return expireInvitations(call, time);
    case 'ended':
      return keepCall(null);
  }
}
