import type { ComponentType } from 'react';
import type { AudioOutput, Ringtone } from './call-audio';
import type { PeerConnection, PeerConnectionOptions } from './peer-connection';

export type MediaSessionType = 'voice' | 'video';

export type CameraFacing = 'front' | 'back';

/** The microphone, camera, audio output and peer connections of one call. */
export interface MediaSession extends AudioOutput {
  setMicrophoneMuted(isMuted: boolean): void;
  /**
   * Starts the camera, or changes to the other one, for every connection. Returns the stream id of
   * the local video. The camera is off after a rejection.
   */
  startCamera(facing: CameraFacing): Promise<string>;
  stopCamera(): Promise<void>;
  createPeerConnection(options: PeerConnectionOptions): PeerConnection;
  /** Closes every connection and releases the devices. Idempotent. */
  dispose(): Promise<void>;
}

export interface CallMedia extends Ringtone {
  /**
   * Stops the ringtone, takes the audio session and captures the microphone, whose permission must
   * be granted. `type` selects the default audio route only: the camera starts off.
   */
  startSession(type: MediaSessionType): Promise<MediaSession>;
}

export interface CallVideoViewProps {
  streamId: string;
  isMirrored?: boolean;
  /** Set on a video that overlaps another one: Android stacks video surfaces by this alone. */
  isOverlay?: boolean;
  testID?: string;
}

/** Fills its parent and crops the picture to cover it. */
export type CallVideoView = ComponentType<CallVideoViewProps>;
