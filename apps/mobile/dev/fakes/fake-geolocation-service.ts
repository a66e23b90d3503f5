import type { Position } from '@alcove/protocol';
import type { GeoPosition, SuccessCallback } from 'react-native-geolocation-service';
import { createGeolocation, type GeolocationLibrary } from '../../src/native/geolocation';
import type { CancelTimer, Clock } from '../../src/platform/clock';
import type { OperatingSystem } from '../../src/platform/device-info';
import { POSITION_INTERVAL_MS, type Geolocation } from '../../src/platform/geolocation';

export const INITIAL_POSITION: Position = {
  latitude: 38.89511,
  longitude: -77.03637,
  accuracyMeters: 12,
};

/** Imitates react-native-geolocation-service, including its failures. */
export class FakeGeolocationService implements GeolocationLibrary {
  position = INITIAL_POSITION;
  /** The age of each reported position, as of one from the system's cache. */
  positionAgeMs = 0;
  isLocationEnabled = true;
  readonly watches = new Map<number, CancelTimer | undefined>();
  private nextWatchId = 0;

  constructor(
    private readonly operatingSystem: OperatingSystem,
    private readonly clock: Clock,
  ) {}

  watchPosition(onPosition: SuccessCallback, onError: () => void): number {
    const watchId = this.nextWatchId++;

    const reportPosition = (): void => {
      if (!this.watches.has(watchId)) return;
      // Android requests no updates if its check of the location settings fails.
      if (this.isLocationEnabled || this.operatingSystem === 'ios') {
        this.watches.set(watchId, this.clock.startTimer(POSITION_INTERVAL_MS, reportPosition));
      }
      if (this.isLocationEnabled) onPosition(this.createReading());
      else onError();
    };

    this.watches.set(watchId, undefined);
    queueMicrotask(reportPosition);
    return watchId;
  }

  clearWatch(watchId: number): void {
    this.watches.get(watchId)?.();
    this.watches.delete(watchId);
  }

  private createReading(): GeoPosition {
    const { latitude, longitude, accuracyMeters: accuracy } = this.position;
    return {
      coords: { latitude, longitude, accuracy, altitude: null, heading: null, speed: null },
      timestamp: this.clock.getTime() - this.positionAgeMs,
    };
  }
}

/** The shipped adapter on the fake library. */
export function createFakeGeolocation(
  operatingSystem: OperatingSystem,
  clock: Clock,
): { geolocation: Geolocation; geolocationService: FakeGeolocationService } {
  const geolocationService = new FakeGeolocationService(operatingSystem, clock);
  return {
    geolocationService,
    geolocation: createGeolocation(geolocationService, operatingSystem, clock),
  };
}
