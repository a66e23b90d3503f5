import type {
  GeoPosition,
  GeoWatchOptions,
  SuccessCallback,
} from 'react-native-geolocation-service';
import type { Clock } from '../platform/clock';
import type { OperatingSystem } from '../platform/device-info';
import { POSITION_INTERVAL_MS, type Geolocation } from '../platform/geolocation';

/** The part of react-native-geolocation-service that the adapter uses. */
export interface GeolocationLibrary {
  watchPosition: (
    onPosition: SuccessCallback,
    onError: () => void,
    options: GeoWatchOptions,
  ) => number;
  clearWatch: (watchId: number) => void;
}

const MAX_CACHED_POSITION_AGE_MS = 15_000;

const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  // The default of 100 m would report nothing while the user stands still.
  distanceFilter: 0,
  interval: POSITION_INTERVAL_MS,
  showsBackgroundLocationIndicator: true,
  // Android uses the location sources that are on, and does not ask to turn on Google's.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

export function createGeolocation(
  library: GeolocationLibrary,
  operatingSystem: OperatingSystem,
  clock: Clock,
): Geolocation {
  // Core Location starts with a cached position, and marks an invalid one by a negative accuracy.
  function isUsable({ coords, timestamp }: GeoPosition): boolean {
    if (operatingSystem === 'android') return true;
    return coords.accuracy >= 0 && clock.getTime() - timestamp <= MAX_CACHED_POSITION_AGE_MS;
  }

  return {
    watchPosition(listener) {
      let stopWatch: () => void;

      function handlePosition(reading: GeoPosition): void {
        const { latitude, longitude, accuracy } = reading.coords;
        if (isUsable(reading)) listener({ latitude, longitude, accuracyMeters: accuracy });
      }

      function handleError(): void {
        // An Android watch that started with location off never recovers. An iOS watch does, and
        // stopping it in the background would suspend the app.
        if (operatingSystem === 'android') {
          stopWatch();
          stopWatch = clock.startTimer(POSITION_INTERVAL_MS, startWatch);
        }
        listener(null);
      }

      function startWatch(): void {
        const watchId = library.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
        stopWatch = () => library.clearWatch(watchId);
      }

      startWatch();
      return () => stopWatch();
    },
  };
}
