import type { ChatKey, CryptoPrimitives } from '@alcove/crypto';
import { MAX_CANDIDATE_BATCH_SIZE, type CallSignalOf, type LinkSignal } from '@alcove/protocol';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate';
import type { Database } from '../../../database/database';
import type { Device } from '../../../database/schema/devices';
import type { Outbox } from '../../../delivery/outbox';
import type { LocalDevice } from '../../../devices/local-device';
import type { Diagnostics } from '../../../diagnostics/diagnostics';
import type { MediaSession } from '../../../platform/call-media';
import type { Clock } from '../../../platform/clock';
import type { IceTransportPolicy } from '../../../platform/connection-policy';
import type {
  IceCandidate,
  IceServer,
  PeerConnectionState,
} from '../../../platform/peer-connection';
import { storeChatKey } from '../../../sessions/chat-keys';
import type { SessionService } from '../../../sessions/session-service';
import type { PeerMediaState } from '../call-store';
import { enqueueCallPayload } from '../enqueue-call-payload';
import type { LinkStatus } from '../machine/peers';
import { createIceRestart } from './ice-restart';
import type { LoadIceServers } from './ice-servers';
import { createKeyHandshake } from './key-handshake';

export type MediaFlags = Pick<PeerMediaState, 'isMuted' | 'isCameraOn'>;

/** The encrypted connection to one device. Its operations and the peer's signals run in order. */
export interface PeerLink {
  handleSignal: (signal: LinkSignal) => void;
  /** Tells the peer the result of `getLocalFlags`, if that has changed. */
  sendLocalFlags: () => void;
  restartIfInterrupted: () => void;
  closeLink: () => void;
}

export interface PeerLinkDependencies {
  clock: Clock;
  crypto: CryptoPrimitives;
  database: Database;
  diagnostics: Diagnostics;
  localDevice: LocalDevice;
  outbox: Outbox;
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

const INITIAL_FLAGS: MediaFlags = { isMuted: false, isCameraOn: false };

export function createPeerLink(
  dependencies: PeerLinkDependencies,
  options: PeerLinkOptions,
): PeerLink {
  const { clock, crypto, database, diagnostics, localDevice, outbox, sessions } = dependencies;
  const { callId, device, loadIceServers, onStatusChange, onMediaChange } = options;
  const isOfferer = localDevice.identity.deviceId < device.id;
  const mutex = new Mutex();
  const unsentCandidates: IceCandidate[] = [];
  let transportState: PeerConnectionState = 'connecting';
  /** Null until the key exchange has succeeded. */
  let peerMedia: PeerMediaState | null = null;
  let sentFlags = INITIAL_FLAGS;
  let isClosed = false;

  const peerConnection = options.session.createPeerConnection({
    iceServers: options.iceServers,
    iceTransportPolicy: options.iceTransportPolicy,
    onIceCandidate(candidate) {
      unsentCandidates.push(candidate);
      // Queued behind the running operation, so that it follows the description it belongs to.
      if (unsentCandidates.length === 1) enqueueOperation(sendCandidates);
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
      .catch((error: unknown) => {
        if (isClosed) return;
        diagnostics.recordError(`call.${failureStatus}`, error);
        onStatusChange(failureStatus);
      });
  }

  function sendSignal(signal: LinkSignal, chatKey?: ChatKey): Promise<void> {
    return database.runTransaction(async (transaction) => {
      if (chatKey) await storeChatKey(transaction, device.id, chatKey, clock.getTime());
      const payload = { kind: 'callLink', callId, signal } as const;
      await enqueueCallPayload(transaction, outbox, { deviceId: device.id }, payload);
    });
  }

  async function sendCandidates(): Promise<void> {
    // Candidates are gathered in bursts, and one envelope carries a whole burst.
    await clock.yieldToEventLoop();
    while (unsentCandidates.length > 0) {
      const candidates = unsentCandidates.splice(0, MAX_CANDIDATE_BATCH_SIZE);
      await sendSignal({ kind: 'candidates', candidates });
    }
  }

  async function sendLocalFlags(): Promise<void> {
    const flags = options.getLocalFlags();
    if (!peerMedia || isEqual(flags, sentFlags)) return;
    sentFlags = flags;
    await sendSignal({ kind: 'mediaState', ...flags });
  }

  async function advanceHandshake(
    signal: CallSignalOf<'offer' | 'answer' | 'confirm'>,
  ): Promise<void> {
    const chatKey = await handshake.handleSignal(signal);
    if (!chatKey) return;
    const remoteMedia = await peerConnection.startMedia();
    if (isClosed) return;
    sessions.activateChatKey(device.id, chatKey);
    peerMedia = { remoteMedia, ...INITIAL_FLAGS };
    onMediaChange(peerMedia);
    reportStatus();
    enqueueOperation(sendLocalFlags);
  }

  function applyPeerFlags({ isMuted, isCameraOn }: MediaFlags): void {
    if (peerMedia) onMediaChange({ ...peerMedia, isMuted, isCameraOn });
  }

  function reportStatus(): void {
    if (!peerMedia) return;
    onStatusChange(transportState === 'connected' ? 'connected' : 'reconnecting');
    restartIfInterrupted();
  }

  function restartIfInterrupted(): void {
    const isInterrupted = transportState === 'disconnected' || transportState === 'failed';
    if (peerMedia && isInterrupted) enqueueOperation(iceRestart.requestRestart);
  }

  function handleSignal(signal: LinkSignal): void {
    switch (signal.kind) {
      case 'offer':
      case 'answer':
      case 'confirm':
        enqueueOperation(() => advanceHandshake(signal), 'encryptionFailed');
        break;
      case 'candidates':
        enqueueOperation(() => peerConnection.addIceCandidates(signal.candidates));
        break;
      case 'mediaState':
        enqueueOperation(() => applyPeerFlags(signal));
        break;
      case 'restartRequest':
      case 'restartOffer':
      case 'restartAnswer':
        enqueueOperation(() => (peerMedia ? iceRestart.handleSignal(signal) : undefined));
        break;
    }
  }

  if (isOfferer) enqueueOperation(handshake.sendOffer);

  return {
    handleSignal,
    sendLocalFlags: () => enqueueOperation(sendLocalFlags),
    restartIfInterrupted,
    closeLink() {
      isClosed = true;
      peerConnection.closeConnection();
      sessions.deactivateChatKey(device.id);
      onMediaChange(null);
    },
  };
}
