// An invited device's transitions, from the invitation to its admission.
import {
  CALL_CONNECTING_TIMEOUT_MS,
  CALL_PROBE_TIMEOUT_MS,
  CALL_RING_DELAY_MS,
  CALL_RINGING_TIMEOUT_MS,
  type CallSignalOf,
} from '@alcove/protocol';
import { uniqBy } from 'es-toolkit/array';
import {
  createCall,
  hasUserJoined,
  isSameDevice,
  listOtherMemberIds,
  type Call,
  type CallSetup,
  type Peer,
} from './call';
import { endCall, endCallIfEmpty } from './ending';
import { createPeer } from './peers';
import { createReplyEffect, keepCall, type Transition } from './transition';

type Roster = CallSignalOf<'roster'>;

export function openInvitation(setup: CallSetup, time: number): Transition {
  if (Math.abs(time - setup.startedAt) < CALL_RINGING_TIMEOUT_MS) {
    return keepCall(createCall(setup, 'invited', time + CALL_RING_DELAY_MS));
  }
  // The invitation is stale or one of the clocks is wrong. Only the caller knows which.
  return {
    call: createCall(setup, 'probing', time + CALL_PROBE_TIMEOUT_MS),
    effects: [createReplyEffect(setup, { kind: 'rosterRequest' })],
  };
}

export function startRinging(call: Call, time: number): Call {
  return { ...call, phase: 'ringing', deadline: time + CALL_RINGING_TIMEOUT_MS };
}

export function acceptInvitation(setup: CallSetup, time: number): Transition {
  return {
    call: createCall(setup, 'joining', time + CALL_CONNECTING_TIMEOUT_MS),
    effects: [createReplyEffect(setup, { kind: 'accept' })],
  };
}

export function applyRoster(previousCall: Call, roster: Roster, time: number): Transition {
  if (roster.version <= previousCall.rosterVersion) return keepCall(previousCall);
  const call = { ...previousCall, rosterVersion: roster.version };
  if (call.phase === 'joined') return joinRoster(call, roster, time);

  const { local } = call;
  if (roster.invitedIds.includes(local.accountId)) {
    return keepCall(call.phase === 'probing' ? startRinging(call, time) : call);
  }
  const admittedDevice = roster.participants.find(({ accountId }) => accountId === local.accountId);
  if (!admittedDevice) return endCall(call, 'declined', time);
  if (!isSameDevice(admittedDevice, local)) return endCall(call, 'answeredElsewhere', time);
  // A caller cannot answer on the user's behalf.
  return hasUserJoined(call) ? joinRoster(call, roster, time) : endCall(call, 'missed', time);
}

function joinRoster(call: Call, { participants }: Roster, time: number): Transition {
  const admissibleIds = listOtherMemberIds(call).filter(
    (accountId) => !call.peers.some((peer) => peer.accountId === accountId),
  );
  const newPeers = uniqBy(participants, ({ accountId }) => accountId)
    .filter(({ accountId }) => admissibleIds.includes(accountId))
    .map((participant) => createPeer(participant, time));

  // A peer that left before it learnt of this device sent it no `disconnect`. An established link
  // is ended only by its own two devices.
  const knownPeers = call.peers.map((peer): Peer => {
    const isListed = participants.some((participant) => isSameDevice(participant, peer));
    return peer.status === 'connecting' && !isListed
      ? { ...peer, status: 'left', deadline: null }
      : peer;
  });
  const peers = [...knownPeers, ...newPeers];
  return endCallIfEmpty({ ...call, phase: 'joined', deadline: null, peers }, 'hungUp', time);
}
