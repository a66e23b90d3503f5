import type { TransportMode } from '../../delivery/route';

export const TRANSPORT_MODE_TEXTS: Record<TransportMode, { title: string; subtitle: string }> = {
  internetOnly: {
    title: 'Internet only',
    subtitle: 'Alcove doesn’t look for phones nearby.',
  },
  preferBluetooth: {
    title: 'Prefer Bluetooth',
    subtitle: 'Tries Bluetooth for a minute, then uses the internet.',
  },
  bluetoothOnly: {
    title: 'Bluetooth only',
    subtitle: 'Tries Bluetooth, and asks you before a message uses the internet.',
  },
};
