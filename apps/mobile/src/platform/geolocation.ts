import type { Position } from '@alcove/protocol';
import type { Unsubscribe } from './unsubscribe';

export const POSITION_INTERVAL_MS = 5000;

export interface Geolocation {
  /**
   * Reports a position about every `POSITION_INTERVAL_MS` while the phone can determine one, and
   * null when it cannot, as with location turned off. Requires the location permission.
   */
  watchPosition: (listener: (position: Position | null) => void) => Unsubscribe;
}
