import { Mutex } from 'async-mutex';
import type { AppState } from '../../platform/app-state';
import type { CallService } from '../calls/call-service';
import { isCallOngoing } from '../calls/machine/call';
import { AttachmentError } from './attachment-error';

/** Lets one recording or playback run at a time: in the foreground, and never during a call. */
export interface AudioSession {
  /** Aborts the running operation, and starts `operation` when that has ended. */
  runOperation: (operation: (signal: AbortSignal) => Promise<void>) => Promise<void>;
  /** Aborts the running operation, and resolves when it has ended. */
  stopOperation: () => Promise<void>;
  dispose: () => Promise<void>;
}

export interface AudioSessionDependencies {
  appState: AppState;
  calls: Pick<CallService, 'store'>;
}

export function createAudioSession({ appState, calls }: AudioSessionDependencies): AudioSession {
  const mutex = new Mutex();
  let controller = new AbortController();

  const subscriptions = [
    calls.store.subscribe(({ call }) => {
      if (isCallOngoing(call)) controller.abort();
    }),
    appState.onStatusChange((status) => {
      if (status === 'background') controller.abort();
    }),
  ];

  function stopOperation(): Promise<void> {
    controller.abort();
    return mutex.waitForUnlock();
  }

  return {
    stopOperation,
    async runOperation(operation) {
      if (isCallOngoing(calls.store.getState().call)) throw new AttachmentError('callInProgress');
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      await mutex.runExclusive(async () => {
        if (!signal.aborted) await operation(signal);
      });
    },
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      return stopOperation();
    },
  };
}
