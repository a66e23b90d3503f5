import { CALL_CONNECTING_TIMEOUT_MS, type LinkSignal } from '@alcove/protocol';
import type { Clock } from '../../../platform/clock';

const MAX_BATCH_COUNT_PER_DEVICE = 32;

/** Holds the signals of a device that has no link yet, as when its offer overtakes the roster. */
interface SignalBuffer {
  addSignals: (deviceId: string, signals: LinkSignal[]) => void;
  takeSignals: (deviceId: string) => LinkSignal[];
}

export function createSignalBuffer(clock: Clock): SignalBuffer {
  const entriesByDevice = new Map<string, { signals: LinkSignal[]; expiresAt: number }[]>();

  return {
    addSignals(deviceId, signals) {
      const entries = entriesByDevice.get(deviceId) ?? [];
      if (entries.length === MAX_BATCH_COUNT_PER_DEVICE) return;
      const expiresAt = clock.getTime() + CALL_CONNECTING_TIMEOUT_MS;
      entriesByDevice.set(deviceId, [...entries, { signals, expiresAt }]);
    },
    takeSignals(deviceId) {
      const entries = entriesByDevice.get(deviceId) ?? [];
      entriesByDevice.delete(deviceId);
      return entries
        .filter(({ expiresAt }) => expiresAt > clock.getTime())
        .flatMap(({ signals }) => signals);
    },
  };
}
