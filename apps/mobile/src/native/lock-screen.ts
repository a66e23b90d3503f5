import { createStore } from 'zustand/vanilla';
import type { LockScreen } from '../platform/lock-screen';

interface LockScreenModule {
  isLocked: () => boolean;
  setShowWhenLocked: (isEnabled: boolean) => void;
  onLockChange: (listener: (isLocked: boolean) => void) => unknown;
}

/** `nativeModule` is null on iOS. */
export function createLockScreen(nativeModule: LockScreenModule | null): LockScreen {
  const store = createStore(() => ({
    isLocked: nativeModule?.isLocked() ?? false,
    isRestrictedToCall: false,
  }));
  let isShownWhenLocked = false;

  function updateState(isLocked: boolean): void {
    // The restriction outlasts the call, because the lock screen returns some frames later.
    store.setState(({ isRestrictedToCall }) => ({
      isLocked,
      isRestrictedToCall: isLocked && (isShownWhenLocked || isRestrictedToCall),
    }));
  }

  nativeModule?.onLockChange(updateState);

  return {
    isLocked: () => store.getState().isLocked,
    isRestrictedToCall: () => store.getState().isRestrictedToCall,
    onLockChange: store.subscribe,
    setShowWhenLocked(isEnabled) {
      isShownWhenLocked = isEnabled;
      updateState(nativeModule?.isLocked() ?? false);
      nativeModule?.setShowWhenLocked(isEnabled);
    },
  };
}
