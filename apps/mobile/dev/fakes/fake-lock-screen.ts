import { createStore } from 'zustand/vanilla';
import { createLockScreen } from '../../src/native/lock-screen';
import type { LockScreen } from '../../src/platform/lock-screen';

/** The shipped adapter on an imitation of its Android module. */
export class FakeLockScreen implements LockScreen {
  isShownWhenLocked = false;
  private readonly keyguard = createStore(() => false);
  private readonly adapter = createLockScreen({
    isLocked: this.keyguard.getState,
    onLockChange: this.keyguard.subscribe,
    setShowWhenLocked: (isEnabled) => {
      this.isShownWhenLocked = isEnabled;
    },
  });

  readonly isLocked = this.adapter.isLocked;
  readonly isRestrictedToCall = this.adapter.isRestrictedToCall;
  readonly onLockChange = this.adapter.onLockChange;
  readonly setShowWhenLocked = this.adapter.setShowWhenLocked;

  setLocked(isLocked: boolean): void {
    this.keyguard.setState(isLocked);
  }
}
