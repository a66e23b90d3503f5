import { subscribeWithSelector } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { CameraFacing } from '../../platform/call-media';
import type { RemoteMedia } from '../../platform/peer-connection';
import type { CallMember } from './call-members';
import type { Call } from './machine/call';

export interface LocalMediaState {
  isMuted: boolean;
  /** Null until the user chooses: a headset, or else the loudspeaker for video only. */
  isSpeakerOn: boolean | null;
  /** Null while the camera is off. */
  cameraFacing: CameraFacing | null;
  /** Null until the camera has started. */
  videoStreamId: string | null;
  hasCameraFailed: boolean;
}

export interface PeerMediaState {
  remoteMedia: RemoteMedia;
  isMuted: boolean;
  isCameraOn: boolean;
}

export interface CallState {
  call: Call | null;
  /** Everyone in the call's conversation but the user. Empty until the first query returns. */
  members: CallMember[];
  localMedia: LocalMediaState;
  /** By account id. An entry exists from when the peer starts its media until its link closes. */
  peerMedia: Record<string, PeerMediaState>;
}

export type CallStore = Mutate<StoreApi<CallState>, [['zustand/subscribeWithSelector', never]]>;

export const INITIAL_LOCAL_MEDIA: LocalMediaState = {
  isMuted: false,
  isSpeakerOn: null,
  cameraFacing: null,
  videoStreamId: null,
  hasCameraFailed: false,
};

export function createCallStore(): CallStore {
  return createStore(
    subscribeWithSelector((): CallState => ({
      call: null,
      members: [],
      localMedia: INITIAL_LOCAL_MEDIA,
      peerMedia: {},
    })),
  );
}

export function updateLocalMedia(store: CallStore, changes: Partial<LocalMediaState>): void {
  store.setState(({ localMedia }) => ({ localMedia: { ...localMedia, ...changes } }));
}
