import type { LinkRole } from '@alcove/crypto';
import { base64 } from '@scure/base';
import { createNanoEvents } from 'nanoevents';
import type { BluetoothConnection } from '../../platform/bluetooth-radio';

const ATT_HEADER_BYTES = 3;
/** An attribute value cannot be longer, although an MTU of 517 has room for 514 bytes. */
const MAX_ATTRIBUTE_BYTES = 512;

export interface Subscription {
  remove: () => void;
}

export interface GattConnection extends BluetoothConnection {
  receiveValue: (valueBase64: string) => void;
}

interface GattConnectionOptions {
  role: LinkRole;
  mtu: number;
  sendValue: (valueBase64: string) => Promise<unknown>;
  /** Called once, whichever side closed the connection. */
  onClose: () => void;
}

export function createGattConnection(options: GattConnectionOptions): GattConnection {
  const { role, mtu, sendValue, onClose } = options;
  const events = createNanoEvents<{ packet: (packet: Uint8Array) => void; close: () => void }>();
  let isClosed = false;

  return {
    role,
    maxPacketBytes: Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES),
    closed: new Promise((resolve) => events.on('close', resolve)),
    async sendPacket(packet) {
      if (isClosed) throw new Error('connection is closed');
      await sendValue(base64.encode(packet));
    },
    onPacket: (listener) => events.on('packet', listener),
    receiveValue(valueBase64) {
      if (!isClosed) events.emit('packet', base64.decode(valueBase64));
    },
    closeConnection() {
      if (isClosed) return;
      isClosed = true;
      onClose();
      events.emit('close');
    },
  };
}
