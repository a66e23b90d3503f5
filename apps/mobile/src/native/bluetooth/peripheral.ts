import {
  BLUETOOTH_NOTIFY_UUID,
  BLUETOOTH_SERVICE_UUID,
  BLUETOOTH_WRITE_UUID,
} from '@alcove/protocol';
import type { AdvertisingHandlers } from '../../platform/bluetooth-radio';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { ConnectionOpenEvent, PacketEvent, Spec } from '../specs/NativeBluetoothPeripheral';
import { createGattConnection, type GattConnection, type Subscription } from './gatt-connection';

export interface PeripheralModule extends Pick<
  Spec,
  'startAdvertising' | 'stopAdvertising' | 'sendPacket' | 'closeConnection'
> {
  onConnectionOpen: (listener: (event: ConnectionOpenEvent) => void) => Subscription;
  onPacket: (listener: (event: PacketEvent) => void) => Subscription;
  onConnectionClose: (listener: (connectionId: string) => void) => Subscription;
}

/** The first notification. It tells the central that it may write; its value has no meaning. */
const SUBSCRIPTION_CONFIRMATION = new Uint8Array(1);

export function startPeripheral(
  peripheral: PeripheralModule,
  { onConnection, onError }: AdvertisingHandlers,
): Unsubscribe {
  const connections = new Map<string, GattConnection>();

  function acceptConnection({ connectionId, mtu }: ConnectionOpenEvent): void {
    const connection = createGattConnection({
      role: 'peripheral',
      mtu,
      sendValue: (valueBase64) => peripheral.sendPacket(connectionId, valueBase64),
      onClose() {
        connections.delete(connectionId);
        peripheral.closeConnection(connectionId);
      },
    });
    connections.set(connectionId, connection);
    connection.sendPacket(SUBSCRIPTION_CONFIRMATION).catch(connection.closeConnection);
    onConnection(connection);
  }

  const subscriptions = [
    peripheral.onConnectionOpen(acceptConnection),
    peripheral.onPacket(({ connectionId, packetBase64 }) =>
      connections.get(connectionId)?.receiveValue(packetBase64),
    ),
    peripheral.onConnectionClose((connectionId) =>
      connections.get(connectionId)?.closeConnection(),
    ),
  ];
  peripheral
    .startAdvertising(BLUETOOTH_SERVICE_UUID, BLUETOOTH_WRITE_UUID, BLUETOOTH_NOTIFY_UUID)
    .catch(onError);

  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    connections.forEach((connection) => connection.closeConnection());
    peripheral.stopAdvertising();
  };
}
