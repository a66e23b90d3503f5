import { createStore } from 'zustand/vanilla';
import type { AppState, AppStatus } from '../../src/platform/app-state';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

export class FakeAppState implements AppState {
  private readonly store = createStore<AppStatus>(() => 'active');

  getStatus(): AppStatus {
    return this.store.getState();
  }

  setStatus(status: AppStatus): void {
    this.store.setState(status);
  }

  onStatusChange(listener: (status: AppStatus) => void): Unsubscribe {
    return this.store.subscribe((status) => {
      listener(status);
    });
  }
}
