import type { Position } from '@alcove/protocol';
import { Mutex } from 'async-mutex';
import type { Clock } from '../../platform/clock';
import type { ForegroundService } from '../../platform/foreground-service';
import { POSITION_INTERVAL_MS, type Geolocation } from '../../platform/geolocation';
import type { Unsubscribe } from '../../platform/unsubscribe';

const MAX_POSITION_AGE_MS = 2 * POSITION_INTERVAL_MS;

/** Follows the phone's position, in the background too. Starting and stopping are idempotent. */
export interface PositionTracker {
  startTracking: () => Promise<void>;
  stopTracking: () => Promise<void>;
  /** Null unless the latest position is recent enough to be sent as the current one. */
  getCurrentPosition: () => Position | null;
}

export interface PositionTrackerDependencies {
  clock: Clock;
  foregroundService: ForegroundService;
  geolocation: Geolocation;
}

export function createPositionTracker(
  { clock, foregroundService, geolocation }: PositionTrackerDependencies,
  onReading: () => void,
): PositionTracker {
  const mutex = new Mutex();
  let stopWatch: Unsubscribe | undefined;
  let latestReading: { position: Position | null; time: number } | undefined;

  return {
    startTracking: () =>
      mutex.runExclusive(async () => {
        if (stopWatch) return;
        await foregroundService.startTask('location');
        stopWatch = geolocation.watchPosition((position) => {
          latestReading = { position, time: clock.getTime() };
          onReading();
        });
      }),
    stopTracking: () =>
      mutex.runExclusive(async () => {
        stopWatch?.();
        stopWatch = undefined;
        latestReading = undefined;
        await foregroundService.stopTask('location');
      }),
    getCurrentPosition: () =>
      latestReading && clock.getTime() - latestReading.time <= MAX_POSITION_AGE_MS
        ? latestReading.position
        : null,
  };
}
