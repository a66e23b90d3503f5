import type { IceTransportPolicy } from './connection-policy';
import type { Unsubscribe } from './unsubscribe';

export const REMOTE_AUDIO_SAMPLE_RATE_HZ = 16_000;

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
}

/** One 32-byte AES-256-GCM key for each direction. */
export interface MediaKeys {
  sendKey: Uint8Array;
  receiveKey: Uint8Array;
}

/** `disconnected` can recover by itself; `failed` recovers only through an ICE restart. */
export type PeerConnectionState = 'connecting' | 'connected' | 'disconnected' | 'failed';

export type EncryptionFailure =
  'unencryptedFrame' | 'unexpectedTrack' | 'decryptionFailed' | 'encryptionFailed';

/** Receives mono samples in [-1, 1] at `REMOTE_AUDIO_SAMPLE_RATE_HZ`, about 100 ms at a time. */
export type RemoteAudioListener = (samples: Float32Array) => void;

export interface PeerConnectionOptions {
  iceServers: IceServer[];
  iceTransportPolicy: IceTransportPolicy;
  /** Can be called before the description that the candidate belongs to is returned. */
  onIceCandidate: (candidate: IceCandidate) => void;
  onStateChange: (state: PeerConnectionState) => void;
  /** Called at most once, after the connection has closed itself. */
  onEncryptionFailure: (failure: EncryptionFailure) => void;
}

/** The peer's decrypted media, valid until the connection closes. */
export interface RemoteMedia {
  videoStreamId: string;
  subscribeToAudio(listener: RemoteAudioListener): Unsubscribe;
}

/**
 * One Opus and one VP8 stream in each direction, to one device. Descriptions are SDP strings.
 * Closing rejects every pending and later operation, and ends all callbacks.
 */
export interface PeerConnection {
  createOffer(): Promise<string>;
  /** Applies a first offer or an ICE restart offer, and returns the answer. */
  acceptOffer(offer: string): Promise<string>;
  /** Rejects unless frame encryption is on. */
  acceptAnswer(answer: string): Promise<void>;
  /** Returns an offer that restarts ICE. Keys and tracks stay as they are. */
  restartIce(iceServers: IceServer[]): Promise<string>;
  /** Holds candidates that arrive before the remote description, and ignores unusable ones. */
  addIceCandidates(candidates: IceCandidate[]): Promise<void>;
  /** Call once, after `createOffer` or `acceptOffer`. The caller may zero `keys` once it settles. */
  enableFrameEncryption(keys: MediaKeys): Promise<void>;
  /** Sends the local tracks and plays the remote ones. Rejects unless frame encryption is on. */
  startMedia(): Promise<RemoteMedia>;
  closeConnection(): void;
}
