import type { IceTransportPolicy } from '../../platform/connection-policy';
import type {
  EncryptionFailure,
  IceCandidate,
  IceServer,
  MediaKeys,
  PeerConnection,
  PeerConnectionOptions,
  RemoteMedia,
} from '../../platform/peer-connection';
import { createOperationQueue } from './operation-queue';
import {
  configureTransceivers,
  getTransceiver,
  hasOneTransceiverPerKind,
  setRemoteTracksEnabled,
  TRACK_KINDS,
} from './transceivers';
import type {
  RtcConfiguration,
  RtcDescription,
  RtcIceCandidateEvent,
  RtcTrack,
  TrackKind,
  WebRtcEngine,
} from './webrtc-engine';

const MEDIA_KEY_LENGTH_BYTES = 32;
const MAX_PENDING_CANDIDATE_COUNT = 256;

interface PeerConnectionDependencies {
  engine: WebRtcEngine;
  getLocalTrack: (kind: TrackKind) => RtcTrack | null;
  onClose: () => void;
}

export interface SessionPeerConnection extends PeerConnection {
  /** Sends the session's current camera track, if media has started. */
  updateVideoTrack(): Promise<void>;
}

export function createPeerConnection(
  { engine, getLocalTrack, onClose }: PeerConnectionDependencies,
  options: PeerConnectionOptions,
): SessionPeerConnection {
  const engineConnection = engine.createConnection(
    createConfiguration(options.iceServers, options.iceTransportPolicy),
  );
  const { rtcConnection } = engineConnection;
  const queue = createOperationQueue();
  const pendingCandidates: IceCandidate[] = [];
  let hasRemoteDescription = false;
  let mediaState: 'unencrypted' | 'encrypted' | 'started' = 'unencrypted';

  rtcConnection.onicecandidate = (event: RtcIceCandidateEvent) => {
    if (!event.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    options.onIceCandidate({ candidate, sdpMid, sdpMLineIndex });
  };
  rtcConnection.onconnectionstatechange = () => {
    const state = rtcConnection.connectionState;
    if (state !== 'new' && state !== 'closed') options.onStateChange(state);
  };

  function assertMediaState(expectedState: typeof mediaState): void {
    if (mediaState !== expectedState) {
      throw new Error(`mediaState must be '${expectedState}', received '${mediaState}'`);
    }
  }

  async function applyLocalDescription(
    type: RtcDescription['type'],
    { sdp }: { sdp?: string },
  ): Promise<string> {
    if (!sdp) throw new Error(`local ${type} has no sdp`);
    await rtcConnection.setLocalDescription({ type, sdp });
    return sdp;
  }

  async function applyRemoteDescription(description: RtcDescription): Promise<void> {
    await rtcConnection.setRemoteDescription(description);
    // A further media section would play without frame decryption.
    if (!hasOneTransceiverPerKind(rtcConnection)) handleEncryptionFailure('unexpectedTrack');
    queue.assertOpen();
    if (mediaState !== 'started') setRemoteTracksEnabled(rtcConnection, false);
    hasRemoteDescription = true;
    await addIceCandidates(pendingCandidates.splice(0));
  }

  async function createOffer(): Promise<string> {
    for (const kind of TRACK_KINDS) rtcConnection.addTransceiver(kind, { direction: 'sendrecv' });
    configureTransceivers(rtcConnection, engine);
    return applyLocalDescription('offer', await rtcConnection.createOffer({ iceRestart: false }));
  }

  async function acceptOffer(sdp: string): Promise<string> {
    await applyRemoteDescription({ type: 'offer', sdp });
    queue.assertOpen();
    configureTransceivers(rtcConnection, engine);
    return applyLocalDescription('answer', await rtcConnection.createAnswer());
  }

  async function acceptAnswer(sdp: string): Promise<void> {
    // The answer completes the transport, so frames can arrive as soon as it is applied.
    if (!hasRemoteDescription) assertMediaState('encrypted');
    await applyRemoteDescription({ type: 'answer', sdp });
  }

  async function restartIce(iceServers: IceServer[]): Promise<string> {
    engineConnection.setConfiguration(createConfiguration(iceServers, options.iceTransportPolicy));
    return applyLocalDescription('offer', await rtcConnection.createOffer({ iceRestart: true }));
  }

  async function addIceCandidates(candidates: IceCandidate[]): Promise<void> {
    if (!hasRemoteDescription) {
      const freeCount = MAX_PENDING_CANDIDATE_COUNT - pendingCandidates.length;
      pendingCandidates.push(...candidates.slice(0, freeCount));
      return;
    }
    // ICE needs only one working pair, so an unusable candidate is not an error.
    await Promise.allSettled(candidates.map((entry) => rtcConnection.addIceCandidate(entry)));
  }

  async function enableFrameEncryption(keys: MediaKeys): Promise<void> {
    assertMediaState('unencrypted');
    assertKeyLength('sendKey', keys.sendKey);
    assertKeyLength('receiveKey', keys.receiveKey);
    if (!hasOneTransceiverPerKind(rtcConnection)) {
      throw new Error('enableFrameEncryption requires a local or remote offer');
    }
    await engineConnection.enableFrameEncryption(keys, handleEncryptionFailure);
    mediaState = 'encrypted';
  }

  function attachLocalTrack(kind: TrackKind): Promise<void> {
    return getTransceiver(rtcConnection, kind).sender.replaceTrack(getLocalTrack(kind));
  }

  async function startMedia(): Promise<RemoteMedia> {
    assertMediaState('encrypted');
    if (!hasRemoteDescription) throw new Error('startMedia requires a remote description');
    mediaState = 'started';
    setRemoteTracksEnabled(rtcConnection, true);
    const remoteMedia = engineConnection.openRemoteMedia();
    await Promise.all(TRACK_KINDS.map(attachLocalTrack));
    return remoteMedia;
  }

  async function updateVideoTrack(): Promise<void> {
    if (mediaState !== 'started') return;
    try {
      await queue.runOperation(() => attachLocalTrack('video'));
    } catch (error) {
      if (!queue.isClosed()) throw error;
    }
  }

  function closeConnection(): void {
    if (queue.isClosed()) return;
    queue.closeQueue();
    rtcConnection.onicecandidate = null;
    rtcConnection.onconnectionstatechange = null;
    engineConnection.dispose();
    onClose();
  }

  function handleEncryptionFailure(failure: EncryptionFailure): void {
    if (queue.isClosed()) return;
    closeConnection();
    options.onEncryptionFailure(failure);
  }

  return {
    createOffer: () => queue.runOperation(createOffer),
    acceptOffer: (offer) => queue.runOperation(() => acceptOffer(offer)),
    acceptAnswer: (answer) => queue.runOperation(() => acceptAnswer(answer)),
    restartIce: (iceServers) => queue.runOperation(() => restartIce(iceServers)),
    addIceCandidates: (candidates) => queue.runOperation(() => addIceCandidates(candidates)),
    enableFrameEncryption: (keys) => queue.runOperation(() => enableFrameEncryption(keys)),
    startMedia: () => queue.runOperation(startMedia),
    updateVideoTrack,
    closeConnection,
  };
}

function createConfiguration(
  iceServers: IceServer[],
  iceTransportPolicy: IceTransportPolicy,
): RtcConfiguration {
  return {
    // The phone's library modifies the objects that it receives.
    iceServers: iceServers.map((server) => ({ ...server })),
    iceTransportPolicy,
    bundlePolicy: 'max-bundle',
  };
}

function assertKeyLength(name: keyof MediaKeys, key: Uint8Array): void {
  if (key.length !== MEDIA_KEY_LENGTH_BYTES) {
    throw new RangeError(`${name} must be ${MEDIA_KEY_LENGTH_BYTES} bytes, received ${key.length}`);
  }
}
