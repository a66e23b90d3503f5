import { MINUTE_MS } from '@alcove/protocol';
import { useEffect, useState } from 'react';
import { useAdapters } from './app-context';

/** The clock's time, refreshed every `intervalMs` and when the app's status changes. */
export function useCurrentTime(intervalMs = MINUTE_MS): number {
  const { appState, clock } = useAdapters();
  // An object, so that the timer restarts even if the clock reports the same time twice.
  const [reading, setReading] = useState(() => ({ time: clock.getTime() }));

  useEffect(() => {
    const refreshTime = (): void => setReading({ time: clock.getTime() });
    const cancelTimer = clock.startTimer(intervalMs, refreshTime);
    const unsubscribe = appState.onStatusChange(refreshTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appState, clock, intervalMs, reading]);

  return reading.time;
}
