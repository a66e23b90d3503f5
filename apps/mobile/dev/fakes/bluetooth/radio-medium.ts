import { createNanoEvents } from 'nanoevents';

/** `address` is always the peripheral's. */
export type RadioSignal =
  | { kind: 'advertisement'; address: string; serviceUuid: string; mtu: number }
  | { kind: 'subscription'; address: string; connectionId: string; uuid: string; mtu: number }
  | { kind: 'write'; connectionId: string; uuid: string; valueBase64: string }
  | { kind: 'notification'; connectionId: string; valueBase64: string }
  | { kind: 'disconnection'; connectionId: string };

/** Delivers each signal to every other phone, asynchronously and in order. */
export interface RadioMedium {
  sendSignal: (signal: RadioSignal) => void;
  onSignal: (listener: (signal: RadioSignal) => void) => void;
}

interface ProcessMedium extends RadioMedium {
  /** Stops receiving, so that the phone can be garbage-collected. */
  dispose: () => void;
}

const processEvents = createNanoEvents<{
  signal: (signal: RadioSignal, source: RadioMedium) => void;
}>();

/** Connects the phones of one process. */
export function createProcessMedium(): ProcessMedium {
  const listeners: ((signal: RadioSignal) => void)[] = [];
  const medium: ProcessMedium = {
    sendSignal: (signal) => queueMicrotask(() => processEvents.emit('signal', signal, medium)),
    onSignal: (listener) => listeners.push(listener),
    dispose: processEvents.on('signal', (signal, source) => {
      if (source !== medium) for (const listener of listeners) listener(signal);
    }),
  };
  return medium;
}
