import type { Unsubscribe } from './unsubscribe';

/** iOS never shows an app over its lock screen, so there both states are always false. */
export interface LockScreen {
  /** Also true while the app covers the lock screen. */
  isLocked: () => boolean;
  /** True from the moment that the app can cover the lock screen until the phone is unlocked. */
  isRestrictedToCall: () => boolean;
  /** Reports a change of either state. */
  onLockChange: (listener: () => void) => Unsubscribe;
  /** Lets the app turn the screen on and show over the lock screen. */
  setShowWhenLocked: (isEnabled: boolean) => void;
}
