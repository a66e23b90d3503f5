import {
  createFakeBluetoothRadio,
  type FakeBluetoothRadio,
} from '../fakes/bluetooth/fake-bluetooth-radio';
import type { RadioSignal } from '../fakes/bluetooth/radio-medium';

/** Reaches the other devices of this browser profile. */
export function createBrowserBluetoothRadio(): FakeBluetoothRadio {
  const channel = new BroadcastChannel('bluetooth');
  const radio = createFakeBluetoothRadio({
    sendSignal: (signal) => channel.postMessage(signal),
    onSignal(listener) {
      channel.onmessage = ({ data }: MessageEvent<RadioSignal>) => listener(data);
    },
  });
  window.addEventListener('pagehide', () => radio.controller.dropConnections());
  return radio;
}
