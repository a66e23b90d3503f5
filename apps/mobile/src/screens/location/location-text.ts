import { MINUTE_MS, SECOND_MS, type Position } from '@alcove/protocol';
import { formatTime, type HourCycle } from '../../components/formatting/dates';
import type { LiveLocation } from '../../database/schema/location';
import { hasEnded } from '../../features/location/live-locations';

/** How often a screen compares a share's times with the clock. */
export const SHARE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** `38.89511, -77.03637`: about a metre of precision, in the form that map apps accept. */
export function formatCoordinates({ latitude, longitude }: Position): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** `Accurate to 12 m`, `Accurate to 2.4 km` */
export function formatAccuracy({ accuracyMeters }: Position): string {
  const meters = Math.max(Math.round(accuracyMeters), 1);
  return `Accurate to ${meters < 1000 ? `${meters} m` : `${Math.round(meters / 100) / 10} km`}`;
}

/** `48 min left`, `1 h left`, `7 h 12 min left`, rounded up to a minute. */
export function formatTimeLeft(durationMs: number): string {
  const totalMinutes = Math.max(Math.ceil(durationMs / MINUTE_MS), 1);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min left`;
  return minutes === 0 ? `${hours} h left` : `${hours} h ${minutes} min left`;
}

export function describeLiveStatus(liveLocation: LiveLocation, time: number): string {
  if (hasEnded(liveLocation, time)) return 'Live location ended';
  return `Live · ${formatTimeLeft(liveLocation.expiresAt - time)}`;
}

export function describeLastUpdate({ updatedAt }: LiveLocation, hourCycle: HourCycle): string {
  return `Updated ${formatTime(updatedAt, hourCycle)}`;
}
