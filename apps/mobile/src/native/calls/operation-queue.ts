import { Mutex } from 'async-mutex';

export interface OperationQueue {
  /** Runs `operation` after the earlier ones have settled. */
  runOperation<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Rejects the running operation, the waiting ones and every later one. */
  closeQueue(): void;
  isClosed(): boolean;
  assertOpen(): void;
}

/** A closed RTCPeerConnection never settles its pending promises, which would hang the caller. */
export function createOperationQueue(): OperationQueue {
  const mutex = new Mutex();
  let closedError: Error | undefined;
  let rejectRunningOperation: ((error: Error) => void) | undefined;

  function assertOpen(): void {
    if (closedError) throw closedError;
  }

  return {
    runOperation: (operation) =>
      mutex.runExclusive(() => {
        assertOpen();
        return new Promise((resolve, reject) => {
          rejectRunningOperation = reject;
          operation().then(resolve, reject);
        });
      }),
    closeQueue() {
      closedError = new Error('peer connection is closed');
      rejectRunningOperation?.(closedError);
    },
    isClosed: () => closedError !== undefined,
    assertOpen,
  };
}
