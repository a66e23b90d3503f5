import { useSyncExternalStore } from 'react';
import { useAdapters } from './app-context';

export function useIsPhoneLocked(): boolean {
  const { lockScreen } = useAdapters();
  return useSyncExternalStore(lockScreen.onLockChange, lockScreen.isLocked);
}
