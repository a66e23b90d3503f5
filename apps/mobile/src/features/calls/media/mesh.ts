import type { CallParticipant, PayloadOf } from '@alcove/protocol';
import { omit } from 'es-toolkit/object';
import type { RelayConnection } from '../../../api/relay-connection';
import type { DeviceDirectory } from '../../../devices/device-directory';
import type { MediaSession } from '../../../platform/call-media';
import type { ConnectionPolicy } from '../../../platform/connection-policy';
import type { CallDispatcher } from '../call-dispatcher';
import { hasUnacceptedKey, readCallMember, type CallMember } from '../call-members';
import type { CallStore, PeerMediaState } from '../call-store';
import { isPeerActive, type Call } from '../machine/call';
import { findActivePeer, type LinkStatus } from '../machine/peers';
import { createIceServerLoader, type IceServerDependencies } from './ice-servers';
import {
  createPeerLink,
  type MediaFlags,
  type PeerLink,
  type PeerLinkDependencies,
} from './peer-link';
import { createSignalBuffer } from './signal-buffer';

/** Keeps one link open to each active peer of the current call. */
export interface Mesh {
  handleSignal: (sender: CallParticipant, payload: PayloadOf<'callLink'>) => void;
  dispose: () => void;
}

export interface MeshDependencies extends PeerLinkDependencies, IceServerDependencies {
  connection: Pick<RelayConnection, 'store'>;
  connectionPolicy: ConnectionPolicy;
  devices: Pick<DeviceDirectory, 'discoverDevice'>;
  dispatcher: CallDispatcher;
  store: CallStore;
}

export function createMesh(
  dependencies: MeshDependencies,
  pendingSession: Promise<MediaSession>,
): Mesh {
  const { clock, connection, connectionPolicy, diagnostics, dispatcher, store } = dependencies;
  const loadIceServers = createIceServerLoader(dependencies);
  const signalBuffer = createSignalBuffer(clock);
  /** Both are keyed by account id. An account's link is opened at most once in a call. */
  const openedAccountIds = new Set<string>();
  const links = new Map<string, PeerLink>();
  let isDisposed = false;

  function isActive(peer: CallParticipant): boolean {
    const { call } = store.getState();
    return !isDisposed && call !== null && findActivePeer(call, peer) !== undefined;
  }

  function updateLinks(call: Call | null): void {
    if (!call) return;
    for (const peer of call.peers) {
      if (!isPeerActive(peer)) closeLink(peer.accountId);
      else if (!openedAccountIds.has(peer.accountId)) void openLink(call.callId, peer);
    }
  }

  async function openLink(callId: string, peer: CallParticipant): Promise<void> {
    const onStatusChange = (status: LinkStatus): void =>
      dispatcher.dispatchEvent({ kind: 'linkChanged', callId, peer, status });
    openedAccountIds.add(peer.accountId);
    try {
      const [member, session, iceServers] = await Promise.all([
        resolveMember(dependencies, peer),
        pendingSession,
        loadIceServers(),
      ]);
      if (!isActive(peer)) return;
      if (!member.device || member.isBlocked || hasUnacceptedKey(member)) {
        onStatusChange('refused');
        return;
      }
      const link = createPeerLink(dependencies, {
        callId,
        device: member.device,
        session,
        iceServers,
        iceTransportPolicy: member.isSaved ? connectionPolicy.contact : connectionPolicy.nonContact,
        loadIceServers,
        getLocalFlags: () => getLocalFlags(store),
        onStatusChange,
        onMediaChange: (peerMedia) => setPeerMedia(store, peer.accountId, peerMedia),
      });
      links.set(peer.accountId, link);
      signalBuffer.takeSignals(peer.deviceId).forEach(link.handleSignal);
    } catch (error) {
      diagnostics.recordError('call.openLink', error);
      onStatusChange('connectionFailed');
    }
  }

  function closeLink(accountId: string): void {
    const link = links.get(accountId);
    links.delete(accountId);
    link?.closeLink();
  }

  const subscriptions = [
    store.subscribe(({ call }) => call, updateLinks),
    store.subscribe(
      ({ localMedia }) => localMedia,
      () => links.forEach((link) => link.sendLocalFlags()),
    ),
    // A restart that began while the phone had no network gathered no candidates.
    connection.store.subscribe(({ status }) => {
      if (status === 'connected') links.forEach((link) => link.restartIfInterrupted());
    }),
  ];

  return {
    handleSignal(sender, { callId, signals }) {
      const { call } = store.getState();
      if (call?.callId !== callId || !call.memberIds.includes(sender.accountId)) return;
      const link = isActive(sender) ? links.get(sender.accountId) : undefined;
      if (link) signals.forEach(link.handleSignal);
      else signalBuffer.addSignals(sender.deviceId, signals);
    },
    dispose() {
      isDisposed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      [...links.keys()].forEach(closeLink);
    },
  };
}

/** The roster only names a device. Its keys come from the device list of its own account. */
async function resolveMember(
  { database, devices }: MeshDependencies,
  peer: CallParticipant,
): Promise<CallMember> {
  const readMember = (): Promise<CallMember> =>
    database.runQuery((reader) => readCallMember(reader, peer));
  const member = await readMember();
  if (member.device) return member;
  await devices.discoverDevice(peer.accountId, peer.deviceId);
  return readMember();
}

function getLocalFlags(store: CallStore): MediaFlags {
  const { isMuted, cameraFacing } = store.getState().localMedia;
  return { isMuted, isCameraOn: cameraFacing !== null };
}

function setPeerMedia(store: CallStore, accountId: string, entry: PeerMediaState | null): void {
  store.setState(({ peerMedia }) => ({
    peerMedia: entry ? { ...peerMedia, [accountId]: entry } : omit(peerMedia, [accountId]),
  }));
}
