import type { CallType } from '@alcove/protocol';
import { recordFailure } from '../../../diagnostics/record-failure';
import { INITIAL_LOCAL_MEDIA } from '../call-store';
import { hasUserJoined } from '../machine/call';
import { startLocalMedia, type LocalMedia, type LocalMediaDependencies } from './local-media';
import { createMesh, type Mesh, type MeshDependencies } from './mesh';

/** Holds the devices and the mesh for exactly as long as the user is in a call. */
export interface MediaController {
  handleSignal: Mesh['handleSignal'];
  /** Call after the call has ended. Resolves when the devices are released. */
  dispose: () => Promise<void>;
}

export type MediaDependencies = LocalMediaDependencies & MeshDependencies;

export function createMediaController(dependencies: MediaDependencies): MediaController {
  const { diagnostics, dispatcher, store } = dependencies;
  let current: { localMedia: LocalMedia; mesh: Mesh } | undefined;
  let release = Promise.resolve();

  function startMedia(type: CallType): void {
    const cameraFacing = type === 'video' ? 'front' : null;
    store.setState({ localMedia: { ...INITIAL_LOCAL_MEDIA, cameraFacing } });
    const localMedia = startLocalMedia(dependencies, type, release);
    current = { localMedia, mesh: createMesh(dependencies, localMedia.session) };

    localMedia.session.catch((error: unknown) => {
      diagnostics.recordError('call.startMicrophone', error);
      const { call } = store.getState();
      if (call && current?.localMedia === localMedia) {
        dispatcher.dispatchEvent({ kind: 'microphoneFailed', callId: call.callId });
      }
    });
  }

  function stopMedia(): void {
    if (!current) return;
    const { localMedia, mesh } = current;
    current = undefined;
    mesh.dispose();
    release = recordFailure(diagnostics, 'call.releaseDevices', localMedia.dispose());
  }

  const unsubscribe = store.subscribe(
    ({ call }) => (call && hasUserJoined(call) ? call.type : null),
    (type) => {
      stopMedia();
      if (type) startMedia(type);
    },
  );

  return {
    handleSignal: (sender, payload) => current?.mesh.handleSignal(sender, payload),
    dispose() {
      unsubscribe();
      return release;
    },
  };
}
