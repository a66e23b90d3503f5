// The caller's transitions: it rings the members, admits their devices and publishes the roster.
import {
  CALL_RINGING_TIMEOUT_MS,
  MAX_CALL_PARTICIPANT_COUNT,
  type CallParticipant,
  type CallSignalOf,
} from '@alcove/protocol';
import type { CallEndReason } from '../../../database/schema/calls';
import { createCall, isPeerActive, type Call, type CallSetup } from './call';
import { endCallIfEmpty, endInvitations } from './ending';
import { createPeer } from './peers';
import {
  createMissedCallEffect,
  createSignalEffect,
  getDescription,
  prependEffects,
  type CallEffect,
  type Transition,
} from './transition';

export function inviteMembers(setup: CallSetup, accountIds: string[], time: number): Transition {
  const call = createCall(setup, 'joined', time + CALL_RINGING_TIMEOUT_MS);
  const payload = { kind: 'callInvitation', ...getDescription(setup) } as const;
  return {
    call: { ...call, invitedIds: accountIds },
    effects: [
      { kind: 'shareProfile', accountIds },
      { kind: 'sendPayload', to: { accountIds }, payload },
    ],
  };
}

export function admitDevice(call: Call, device: CallParticipant, time: number): Transition {
  const peers = [...call.peers, createPeer(device, time)];
  const admitted = publishRoster({ ...removeInvitee(call, device), peers }, device.accountId);
  const isFull = listParticipants(admitted.call).length === MAX_CALL_PARTICIPANT_COUNT;
  return isFull
    ? prependEffects(admitted.effects, endInvitations(admitted.call, 'full'))
    : admitted;
}

export function applyRejection(
  call: Call,
  device: CallParticipant,
  reason: CallSignalOf<'reject'>['reason'],
  time: number,
): Transition {
  const remaining = removeInvitee(call, device);
  // Either payload stops the ringing on the account's other devices.
  const notified =
    reason === 'busy'
      ? { call: remaining, effects: [createMissedCallEffect(call, [device.accountId], 'missed')] }
      : publishRoster(remaining, device.accountId);
  return prependEffects(notified.effects, endCallIfUnanswered(notified.call, reason, time));
}

export function expireInvitations(call: Call, time: number): Transition {
  const expired = endInvitations(call, 'missed');
  return prependEffects(expired.effects, endCallIfUnanswered(expired.call, 'unanswered', time));
}

/** Sends the next roster to the other participants, and to every device of `accountId`. */
export function publishRoster(
  call: Call,
  accountId: string,
): { call: Call; effects: CallEffect[] } {
  const version = call.rosterVersion + 1;
  const { invitedIds } = call;
  const roster = {
    kind: 'roster',
    version,
    participants: listParticipants(call),
    invitedIds,
  } as const;
  const otherPeers = call.peers.filter(
    (peer) => isPeerActive(peer) && peer.accountId !== accountId,
  );
  const recipients = [
    { accountIds: [accountId] },
    ...otherPeers.map(({ deviceId }) => ({ deviceId })),
  ];
  return {
    call: { ...call, rosterVersion: version },
    effects: recipients.map((to) => createSignalEffect(call, to, roster)),
  };
}

/** A peer whose link to the caller failed may still hear the others, so it counts. */
function listParticipants({ local, peers }: Call): CallParticipant[] {
  const presentPeers = peers.filter(({ status }) => status !== 'left');
  return [local, ...presentPeers].map(({ accountId, deviceId }) => ({ accountId, deviceId }));
}

function removeInvitee(call: Call, { accountId }: CallParticipant): Call {
  const invitedIds = call.invitedIds.filter((invitedId) => invitedId !== accountId);
  return { ...call, invitedIds, deadline: invitedIds.length > 0 ? call.deadline : null };
}

function endCallIfUnanswered(call: Call, endReason: CallEndReason, time: number): Transition {
  return endCallIfEmpty(call, call.connectedAt === null ? endReason : 'hungUp', time);
}
