import { useCallback, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useAdapters } from '../store/app-context';
import { HourCycleContext } from '../store/hour-cycle-context';

/** Reads the phone's clock setting, and reads it again on return from the system settings. */
export function HourCycleProvider({ children }: { children: ReactNode }): ReactElement {
  const { appState, deviceInfo } = useAdapters();
  const subscribe = useCallback(
    (listener: () => void) => appState.onStatusChange(listener),
    [appState],
  );
  const is24HourClock = useSyncExternalStore(subscribe, () => deviceInfo.uses24HourClock());
  return <HourCycleContext value={is24HourClock ? 'h23' : 'h12'}>{children}</HourCycleContext>;
}
