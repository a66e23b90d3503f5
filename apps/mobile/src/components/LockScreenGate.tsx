import { useSyncExternalStore, type ReactNode } from 'react';
import { useAdapters } from '../store/app-context';

/**
 * Removes `children` while the app can be seen over the lock screen. Hiding them would not do,
 * because an open modal is a window of its own.
 */
export function LockScreenGate({ children }: { children: ReactNode }): ReactNode {
  const { lockScreen } = useAdapters();
  const isRestricted = useSyncExternalStore(lockScreen.onLockChange, lockScreen.isRestrictedToCall);
  return isRestricted ? null : children;
}
