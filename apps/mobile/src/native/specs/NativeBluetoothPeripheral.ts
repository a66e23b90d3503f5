import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface ConnectionOpenEvent {
  connectionId: string;
  mtu: number;
}

export interface PacketEvent {
  connectionId: string;
  packetBase64: string;
}

export interface Spec extends TurboModule {
  /** Serves one write and one notify characteristic, and advertises only `serviceUuid`. */
  startAdvertising(serviceUuid: string, writeUuid: string, notifyUuid: string): Promise<void>;
  /** Also removes the service and closes every connection. */
  stopAdvertising(): void;
  /** Queues a notification, and resolves when the Bluetooth stack has taken it. */
  sendPacket(connectionId: string, packetBase64: string): Promise<void>;
  /** A peripheral cannot force a disconnection, so this refuses the central's later writes. */
  closeConnection(connectionId: string): void;
  /** A connection lasts as long as one central's subscription to the notify characteristic. */
  readonly onConnectionOpen: CodegenTypes.EventEmitter<ConnectionOpenEvent>;
  readonly onPacket: CodegenTypes.EventEmitter<PacketEvent>;
  /** Emits the connection id. */
  readonly onConnectionClose: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BluetoothPeripheral');
