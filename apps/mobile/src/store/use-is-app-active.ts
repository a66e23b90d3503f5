import { useCallback, useSyncExternalStore } from 'react';
import { useAdapters } from './app-context';

export function useIsAppActive(): boolean {
  const { appState } = useAdapters();
  const subscribe = useCallback(
    (listener: () => void) => appState.onStatusChange(listener),
    [appState],
  );
  return useSyncExternalStore(subscribe, () => appState.getStatus() === 'active');
}
