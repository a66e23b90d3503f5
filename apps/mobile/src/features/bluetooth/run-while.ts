import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/unsubscribe';

/** Starts a task whenever `isNeeded` becomes true of the store's state, and stops it when it ends. */
export function runWhile<State>(
  store: StoreApi<State>,
  isNeeded: (state: State) => boolean,
  startTask: () => Unsubscribe,
): void {
  let stopTask: Unsubscribe | undefined;

  function updateTask(): void {
    if (isNeeded(store.getState())) {
      stopTask ??= startTask();
    } else {
      stopTask?.();
      stopTask = undefined;
    }
  }

  store.subscribe(updateTask);
  updateTask();
}
