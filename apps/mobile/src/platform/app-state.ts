import type { Unsubscribe } from './unsubscribe';

/** `inactive` is visible without focus, as in the iOS app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus: () => AppStatus;
  onStatusChange: (listener: (status: AppStatus) => void) => Unsubscribe;
}
