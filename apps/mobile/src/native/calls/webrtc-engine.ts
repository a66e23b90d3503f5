// The part of the W3C WebRTC API on which phones and browsers agree, and the engine that supplies
// what they do differently.
import type { IceTransportPolicy } from '../../platform/connection-policy';
import type {
  EncryptionFailure,
  IceCandidate,
  IceServer,
  MediaKeys,
  PeerConnectionState,
  RemoteMedia,
} from '../../platform/peer-connection';

export type TrackKind = 'audio' | 'video';

export interface RtcTrack {
  readonly id: string;
  readonly kind: string;
  enabled: boolean;
}

export interface RtcCodec {
  readonly mimeType: string;
}

export interface RtcTransceiver {
  direction: string;
  readonly sender: { replaceTrack(track: RtcTrack | null): Promise<void> };
  readonly receiver: { readonly track: RtcTrack | null };
  setCodecPreferences(codecs: RtcCodec[]): void;
}

export interface RtcDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface RtcConfiguration {
  iceServers: IceServer[];
  iceTransportPolicy: IceTransportPolicy;
  bundlePolicy: 'max-bundle';
}

export interface RtcIceCandidateEvent {
  candidate: IceCandidate | null;
}

export interface RtcConnection {
  readonly connectionState: PeerConnectionState | 'new' | 'closed';
  // Each implementation has its own event classes; `never` accepts the handler types of all of them.
  onconnectionstatechange: ((event: never) => void) | null;
  onicecandidate: ((event: never) => void) | null;
  addTransceiver(kind: TrackKind, options: { direction: 'sendrecv' }): RtcTransceiver;
  getTransceivers(): RtcTransceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: RtcDescription): Promise<void>;
  setRemoteDescription(description: RtcDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
}

export interface CameraConstraints {
  facingMode: 'user' | 'environment';
  width: number;
  height: number;
  frameRate: number;
}

export type CaptureConstraints = { audio: true } | { video: CameraConstraints };

export interface Capture {
  track: RtcTrack;
  streamId: string;
  dispose(): void;
}

export interface EngineConnection {
  rtcConnection: RtcConnection;
  setConfiguration(configuration: RtcConfiguration): void;
  enableFrameEncryption(
    keys: MediaKeys,
    onFailure: (failure: EncryptionFailure) => void,
  ): Promise<void>;
  openRemoteMedia(): RemoteMedia;
  /** Closes `rtcConnection` and releases its keys and remote media. */
  dispose(): void;
}

/** Serves one call. */
export interface WebRtcEngine {
  startCapture(constraints: CaptureConstraints): Promise<Capture>;
  listCodecs(kind: TrackKind): RtcCodec[];
  createConnection(configuration: RtcConfiguration): EngineConnection;
  dispose(): Promise<void>;
}
