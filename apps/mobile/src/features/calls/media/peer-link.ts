import type { CryptoPrimitives } from '@alcove/crypto';
import type { CallSignalOf, LinkSignal } from '@alcove/protocol';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate';
import type { Device } from '../../../database/schema/devices';
import type { LocalDevice } from '../../../devices/local-device';
import type { Diagnostics } from '../../../diagnostics/diagnostics';
import type { MediaSession } from '../../../platform/call-media';
import type { IceTransportPolicy } from '../../../platform/connection-policy';
import type {
  IceServer,
  PeerConnectionState,
  RemoteMedia,
} from '../../../platform/peer-connection';
import type { SessionService } from '../../../sessions/session-service';
import type { PeerMediaState } from '../call-store';
import type { LinkStatus } from '../machine/peers';
import { createIceRestart } from './ice-restart';
import type { LoadIceServers } from './ice-servers';
import { createKeyHandshake } from './key-handshake';
import { createSignalSender, type SignalSenderDependencies } from './signal-sender';

export type MediaFlags = Pick<PeerMediaState, 'isMuted' | 'isCameraOn'>;

/** The encrypted connection to one device. Its operations and the peer's signals run in order. */
export interface PeerLink {
  handleSignal: (signal: LinkSignal) => void;
  /** Tells the peer the result of `getLocalFlags`, if that has changed. */
  sendLocalFlags: () => void;
  restartIfInterrupted: () => void;
  closeLink: () => void;
}

export interface PeerLinkDependencies extends SignalSenderDependencies {
  crypto: CryptoPrimitives;
  diagnostics: Diagnostics;
  localDevice: LocalDevice;
  sessions: Pick<SessionService, 'activateChatKey' | 'deactivateChatKey'>;
}

interface PeerLinkOptions {
  callId: string;
  device: Device;
  session: MediaSession;
  iceServers: IceServer[];
  iceTransportPolicy: IceTransportPolicy;
  loadIceServers: LoadIceServers;
  getLocalFlags: () => MediaFlags;
  onStatusChange: (status: LinkStatus) => void;
  /** Reports null when the link closes. */
  onMediaChange: (peerMedia: PeerMediaState | null) => void;
}

export function createPeerLink(
  dependencies: PeerLinkDependencies,
  options: PeerLinkOptions,
): PeerLink {
  const { crypto, diagnostics, localDevice, sessions } = dependencies;
  const { callId, device, loadIceServers, onStatusChange, onMediaChange } = options;
  const isOfferer = localDevice.identity.deviceId < device.id;
  const mutex = new Mutex();
  const sendSignal = createSignalSender(dependencies, {
    callId,
    deviceId: device.id,
    onError: (error) => reportFailure('connectionFailed', error),
  });
  let transportState: PeerConnectionState = 'connecting';
  /** Null until the key exchange has succeeded. */
  let remoteMedia: RemoteMedia | null = null;
  /** The peer's first `mediaState` shows that it has verified this device's MAC and is sending. */
  let hasPeerStartedMedia = false;
  let sentFlags: MediaFlags | null = null;
  let isClosed = false;

  const peerConnection = options.session.createPeerConnection({
    iceServers: options.iceServers,
    iceTransportPolicy: options.iceTransportPolicy,
    onIceCandidate(candidate) {
      // Queued behind the running operation, so that it follows the description it belongs to.
      enqueueOperation(() => sendSignal({ kind: 'candidate', candidate }));
    },
    onStateChange(state) {
      transportState = state;
      reportStatus();
    },
    onEncryptionFailure(failure) {
      diagnostics.recordEvent(`call.${failure}`);
      onStatusChange('encryptionFailed');
    },
  });
  const context = {
    callId,
    local: localDevice,
    peer: { accountId: device.accountId, publicKeys: device },
  };
  const handshake = createKeyHandshake({ context, crypto, isOfferer, peerConnection, sendSignal });
  const iceRestart = createIceRestart({ isOfferer, loadIceServers, peerConnection, sendSignal });

  function enqueueOperation(
    operation: () => Promise<void> | void,
    failureStatus: LinkStatus = 'connectionFailed',
  ): void {
    mutex
      .runExclusive(() => (isClosed ? undefined : operation()))
      .catch((error: unknown) => reportFailure(failureStatus, error));
  }

  function reportFailure(status: LinkStatus, error: unknown): void {
    if (isClosed) return;
    diagnostics.recordError(`call.${status}`, error);
    onStatusChange(status);
  }

  function sendLocalFlags(): void {
    const flags = options.getLocalFlags();
    if (!remoteMedia || isEqual(flags, sentFlags)) return;
    sentFlags = flags;
    sendSignal({ kind: 'mediaState', ...flags });
  }

  async function advanceHandshake(
    signal: CallSignalOf<'offer' | 'answer' | 'confirm'>,
  ): Promise<void> {
    const chatKey = await handshake.handleSignal(signal);
    if (!chatKey) return;
    remoteMedia = await peerConnection.startMedia();
    if (isClosed) return;
    sessions.activateChatKey(device.id, chatKey);
    sendLocalFlags();
  }

  function applyPeerFlags({ isMuted, isCameraOn }: MediaFlags): void {
    if (!remoteMedia) return;
    onMediaChange({ remoteMedia, isMuted, isCameraOn });
    if (hasPeerStartedMedia) return;
    hasPeerStartedMedia = true;
    reportStatus();
  }

  function reportStatus(): void {
    if (!hasPeerStartedMedia) return;
    onStatusChange(transportState === 'connected' ? 'connected' : 'reconnecting');
    restartIfInterrupted();
  }

  function restartIfInterrupted(): void {
    const isInterrupted = transportState === 'disconnected' || transportState === 'failed';
    if (remoteMedia && isInterrupted) enqueueOperation(iceRestart.requestRestart);
  }

  function handleSignal(signal: LinkSignal): void {
    switch (signal.kind) {
      case 'offer':
      case 'answer':
      case 'confirm':
        enqueueOperation(() => advanceHandshake(signal), 'encryptionFailed');
        break;
      case 'candidate':
        enqueueOperation(() => peerConnection.addIceCandidates([signal.candidate]));
        break;
      case 'mediaState':
        enqueueOperation(() => applyPeerFlags(signal));
        break;
      case 'restartRequest':
      case 'restartOffer':
      case 'restartAnswer':
        enqueueOperation(() => (remoteMedia ? iceRestart.handleSignal(signal) : undefined));
        break;
    }
  }

  if (isOfferer) enqueueOperation(handshake.sendOffer);

  return {
    handleSignal,
    sendLocalFlags,
    restartIfInterrupted,
    closeLink() {
      isClosed = true;
      peerConnection.closeConnection();
      sessions.deactivateChatKey(device.id);
      onMediaChange(null);
    },
  };
}
