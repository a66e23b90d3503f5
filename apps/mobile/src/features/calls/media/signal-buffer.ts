import { CALL_CONNECTING_TIMEOUT_MS, type LinkSignal } from '@alcove/protocol';
import type { Clock } from '../../../platform/clock';

const MAX_SIGNAL_COUNT_PER_DEVICE = 32;

/** Holds the signals of a device that has no link yet, as when its offer overtakes the roster. */
export interface SignalBuffer {
  addSignal: (deviceId: string, signal: LinkSignal) => void;
  takeSignals: (deviceId: string) => LinkSignal[];
}

export function createSignalBuffer(clock: Clock): SignalBuffer {
  const entriesByDevice = new Map<string, { signal: LinkSignal; expiresAt: number }[]>();

  return {
    addSignal(deviceId, signal) {
      const entries = entriesByDevice.get(deviceId) ?? [];
      if (entries.length === MAX_SIGNAL_COUNT_PER_DEVICE) return;
      const expiresAt = clock.getTime() + CALL_CONNECTING_TIMEOUT_MS;
      entriesByDevice.set(deviceId, [...entries, { signal, expiresAt }]);
    },
    takeSignals(deviceId) {
      const entries = entriesByDevice.get(deviceId) ?? [];
      entriesByDevice.delete(deviceId);
      return entries
        .filter(({ expiresAt }) => expiresAt > clock.getTime())
        .map(({ signal }) => signal);
    },
  };
}
