import type { CallType } from '@alcove/protocol';
import { Mutex } from 'async-mutex';
import type { Diagnostics } from '../../../diagnostics/diagnostics';
import type { CameraFacing, MediaSession } from '../../../platform/call-media';
import type { PlatformAdapters } from '../../../platform/platform-adapters';
import type { Unsubscribe } from '../../../platform/unsubscribe';
import { updateLocalMedia, type CallState, type CallStore } from '../call-store';
import { getCallStatus } from '../machine/call';

/** The microphone, camera and audio route of one call, which follow the store's `localMedia`. */
export interface LocalMedia {
  /** Rejects if the microphone cannot be captured. */
  session: Promise<MediaSession>;
  dispose: () => Promise<void>;
}

export interface LocalMediaDependencies extends Pick<
  PlatformAdapters,
  'callMedia' | 'foregroundService'
> {
  diagnostics: Diagnostics;
  store: CallStore;
}

/** Capture starts after `previousRelease`, which would otherwise stop this call's service tasks. */
export function startLocalMedia(
  dependencies: LocalMediaDependencies,
  type: CallType,
  previousRelease: Promise<void>,
): LocalMedia {
  const { callMedia, diagnostics, foregroundService, store } = dependencies;
  const subscriptions: Unsubscribe[] = [];
  const cameraMutex = new Mutex();
  let isDisposed = false;

  function followState<Value>(
    select: (state: CallState) => Value,
    apply: (value: Value) => void,
  ): void {
    if (!isDisposed) subscriptions.push(store.subscribe(select, apply, { fireImmediately: true }));
  }

  async function openSession(): Promise<MediaSession> {
    await previousRelease;
    // Android 14 silences a background app unless its service had this type before capture began.
    await foregroundService.startTask('microphone');
    const session = await callMedia.startSession(type);

    followState(
      ({ localMedia }) => localMedia.isMuted,
      (isMuted) => session.setMicrophoneMuted(isMuted),
    );
    followState(
      ({ localMedia }) => localMedia.isSpeakerOn,
      (isSpeakerOn) => {
        if (isSpeakerOn !== null) session.setSpeakerOn(isSpeakerOn);
      },
    );
    followState(
      ({ localMedia }) => localMedia.cameraFacing,
      (facing) => void cameraMutex.runExclusive(() => updateCamera(session, facing)),
    );
    followState(isRingbackDue, (isDue) =>
      isDue ? session.startRingback() : session.stopRingback(),
    );
    return session;
  }

  async function updateCamera(session: MediaSession, facing: CameraFacing | null): Promise<void> {
    const isCurrent = (): boolean =>
      !isDisposed && store.getState().localMedia.cameraFacing === facing;
    if (!isCurrent()) return;
    try {
      updateLocalMedia(store, { videoStreamId: null });
      if (facing === null) {
        await session.stopCamera();
        await foregroundService.stopTask('camera');
        return;
      }
      await foregroundService.startTask('camera');
      const videoStreamId = await session.startCamera(facing);
      if (isCurrent()) updateLocalMedia(store, { videoStreamId, hasCameraFailed: false });
    } catch (error) {
      diagnostics.recordError('call.updateCamera', error);
      if (isCurrent()) updateLocalMedia(store, { cameraFacing: null, hasCameraFailed: true });
    }
  }

  const session = openSession();
  return {
    session,
    async dispose() {
      isDisposed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      try {
        const [result] = await Promise.allSettled([session]);
        if (result.status === 'fulfilled') await result.value.dispose();
      } finally {
        await cameraMutex.runExclusive(() => foregroundService.stopTask('camera'));
        await foregroundService.stopTask('microphone');
      }
    },
  };
}

function isRingbackDue({ call }: CallState): boolean {
  return call !== null && getCallStatus(call) === 'calling' && call.peers.length === 0;
}
