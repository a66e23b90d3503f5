import { CALL_CONNECTING_TIMEOUT_MS, type CallParticipant } from '@alcove/protocol';
import {
  isGroupCall,
  isPeerActive,
  isSameDevice,
  type Call,
  type Peer,
  type PeerStatus,
} from './call';
import { endCallIfEmpty } from './ending';
import {
  createRecord,
  createSignalEffect,
  keepCall,
  prependEffects,
  type CallEffect,
  type Transition,
} from './transition';

/** What this device can observe about its own link to a peer. */
export type LinkStatus = Exclude<PeerStatus, 'connecting' | 'left'>;

const END_REASON_BY_FINAL_STATUS = {
  left: 'hungUp',
  refused: 'hungUp',
  connectionFailed: 'connectionFailed',
  encryptionFailed: 'encryptionFailed',
} as const;

export function createPeer({ accountId, deviceId }: CallParticipant, time: number): Peer {
  return { accountId, deviceId, status: 'connecting', deadline: time + CALL_CONNECTING_TIMEOUT_MS };
}

export function findActivePeer(call: Call, participant: CallParticipant): Peer | undefined {
  return call.peers.find((peer) => isSameDevice(peer, participant) && isPeerActive(peer));
}

export function applyLinkStatus(
  call: Call,
  participant: CallParticipant,
  status: LinkStatus,
  time: number,
): Transition {
  const peer = findActivePeer(call, participant);
  if (!peer) return keepCall(call);

  switch (status) {
    case 'connected':
      return connectPeer(call, peer, time);
    case 'reconnecting':
      // Only a connected peer gets a new deadline, so repeated reports cannot extend one.
      if (peer.status !== 'connected') return keepCall(call);
      return keepCall(setPeerStatus(call, peer, status, time + CALL_CONNECTING_TIMEOUT_MS));
    case 'refused':
      return removePeer(call, peer, status, time);
    case 'connectionFailed':
    case 'encryptionFailed':
      return prependEffects(
        [
          createSignalEffect(
            call,
            { deviceId: peer.deviceId },
            { kind: 'disconnect', reason: status },
          ),
        ],
        removePeer(call, peer, status, time),
      );
  }
}

export function removePeer(
  call: Call,
  participant: CallParticipant,
  status: keyof typeof END_REASON_BY_FINAL_STATUS,
  time: number,
): Transition {
  const peer = findActivePeer(call, participant);
  if (!peer) return keepCall(call);
  return endCallIfEmpty(
    setPeerStatus(call, peer, status),
    END_REASON_BY_FINAL_STATUS[status],
    time,
  );
}

function connectPeer(call: Call, peer: Peer, time: number): Transition {
  const effects: CallEffect[] = [];
  if (call.connectedAt === null) {
    // Stored now, so that the history has the call even if the app is killed during it.
    effects.push({ kind: 'storeRecord', setup: call, record: createRecord(call, null) });
  }
  if (isGroupCall(call) && peer.status === 'connecting') {
    effects.push({ kind: 'shareProfile', accountIds: [peer.accountId] });
  }
  const connectedAt = call.connectedAt ?? time;
  return { call: { ...setPeerStatus(call, peer, 'connected'), connectedAt }, effects };
}

function setPeerStatus(
  call: Call,
  target: Peer,
  status: PeerStatus,
  deadline: number | null = null,
): Call {
  const peers = call.peers.map((peer) => (peer === target ? { ...peer, status, deadline } : peer));
  return { ...call, peers };
}
