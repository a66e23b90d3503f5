import { SECOND_MS } from '@alcove/protocol';
import type { RelayConnection } from '../../api/relay-connection';
import type { Clock } from '../../platform/clock';

const ATTEMPT_TIMEOUT_MS = 2 * SECOND_MS;

/** Whether the relay is connected. Waits briefly for a running attempt, as after an app resume. */
export async function waitForConnection(
  { store }: Pick<RelayConnection, 'store'>,
  clock: Clock,
): Promise<boolean> {
  if (store.getState().status === 'connecting') {
    await new Promise<void>((resolve) => {
      const cancelTimer = clock.startTimer(ATTEMPT_TIMEOUT_MS, stopWaiting);
      const unsubscribe = store.subscribe(stopWaiting);
      function stopWaiting(): void {
        cancelTimer();
        unsubscribe();
        resolve();
      }
    });
  }
  return store.getState().status === 'connected';
}
