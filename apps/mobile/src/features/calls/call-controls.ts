import type { Permissions } from '../../platform/permissions';
import { requestCapturePermissions, type CallRefusal } from './call-refusal';
import { updateLocalMedia, type CallStore } from './call-store';

/** Each control changes `localMedia`, and the running call's devices follow it. */
export interface CallControls {
  setMuted: (isMuted: boolean) => void;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  startCamera: () => Promise<CallRefusal | null>;
  stopCamera: () => void;
  flipCamera: () => void;
}

interface Dependencies {
  permissions: Permissions;
  store: CallStore;
}

export function createCallControls({ permissions, store }: Dependencies): CallControls {
  const getCallId = (): string | undefined => store.getState().call?.callId;

  return {
    setMuted: (isMuted) => updateLocalMedia(store, { isMuted }),
    setSpeakerOn: (isSpeakerOn) => updateLocalMedia(store, { isSpeakerOn }),
    async startCamera() {
      const callId = getCallId();
      const refusal = await requestCapturePermissions(permissions, ['camera']);
      // The prompt can outlast the call that it was shown in.
      if (!refusal && getCallId() === callId) updateLocalMedia(store, { cameraFacing: 'front' });
      return refusal;
    },
    stopCamera: () => updateLocalMedia(store, { cameraFacing: null }),
    flipCamera() {
      const { cameraFacing } = store.getState().localMedia;
      if (cameraFacing === null) return;
      updateLocalMedia(store, { cameraFacing: cameraFacing === 'front' ? 'back' : 'front' });
    },
  };
}
