import type { CentralManager } from '../../../src/native/bluetooth/central';
import type { Unsubscribe } from '../../../src/platform/unsubscribe';
import type { FakeBluetoothController } from './fake-bluetooth-controller';

const DEFAULT_MTU = 23;

/** Imitates react-native-ble-plx's `BleManager`. */
export class FakeBleManager implements CentralManager {
  /** On an iPhone, construction shows the permission prompt. */
  isConstructed = false;
  /** Fails each scan, as Android 11 does while Location is off. */
  scanError: Error | null = null;
  private stopScan: Unsubscribe | undefined;
  private readonly advertisedMtus = new Map<string, number>();
  private readonly connections = new Map<string, { connectionId: string; mtu: number }>();

  constructor(private readonly controller: FakeBluetoothController) {}

  isScanning(): boolean {
    return this.stopScan !== undefined;
  }

  onStateChange: CentralManager['onStateChange'] = (listener, emitCurrentState) => {
    let isSubscribed = true;
    const emitState = (): void => {
      if (isSubscribed) listener(this.controller.isPoweredOn ? 'PoweredOn' : 'PoweredOff');
    };
    const removeListener = this.controller.events.on('powerChange', emitState);
    if (emitCurrentState) queueMicrotask(emitState);
    return {
      remove() {
        isSubscribed = false;
        removeListener();
      },
    };
  };

  startDeviceScan: CentralManager['startDeviceScan'] = (serviceUuids, _options, listener) => {
    const { scanError } = this;
    // The library resolves, and reports the failure to the listener.
    if (scanError) return Promise.resolve().then(() => listener(scanError, null));
    this.stopScan = this.controller.events.on('signal', (signal) => {
      if (signal.kind !== 'advertisement' || !serviceUuids.includes(signal.serviceUuid)) return;
      this.advertisedMtus.set(signal.address, signal.mtu);
      listener(null, { id: signal.address });
    });
    return Promise.resolve();
  };

  stopDeviceScan: CentralManager['stopDeviceScan'] = () => {
    this.stopScan?.();
    this.stopScan = undefined;
    return Promise.resolve();
  };

  connectToDevice: CentralManager['connectToDevice'] = (address, { requestMTU = DEFAULT_MTU }) => {
    const peerMtu = this.advertisedMtus.get(address);
    if (!peerMtu || !this.controller.isReachable()) return rejectAsDisconnected(address);
    const connectionId = crypto.randomUUID();
    const mtu = Math.min(requestMTU, peerMtu, this.controller.mtu);
    this.connections.set(address, { connectionId, mtu });
    this.controller.addConnection(connectionId);
    return Promise.resolve();
  };

  discoverAllServicesAndCharacteristicsForDevice = (address: string): Promise<{ mtu: number }> => {
    const connection = this.connections.get(address);
    return connection ? Promise.resolve(connection) : rejectAsDisconnected(address);
  };

  monitorCharacteristicForDevice: CentralManager['monitorCharacteristicForDevice'] = (
    address,
    _serviceUuid,
    uuid,
    listener,
  ) => {
    const connection = this.connections.get(address);
    if (connection && this.controller.hasConnection(connection.connectionId)) {
      this.controller.sendSignal({ kind: 'subscription', address, uuid, ...connection });
    } else {
      queueMicrotask(() => listener(createDisconnectionError(address), null));
    }
    const remove = this.controller.events.on('signal', (signal) => {
      if (!('connectionId' in signal) || signal.connectionId !== connection?.connectionId) return;
      if (signal.kind === 'notification') listener(null, { value: signal.valueBase64 });
      else listener(createDisconnectionError(address), null);
    });
    return { remove };
  };

  writeCharacteristicWithResponseForDevice = (
    address: string,
    _serviceUuid: string,
    uuid: string,
    valueBase64: string,
  ): Promise<void> => {
    const connection = this.connections.get(address);
    if (!connection) return rejectAsDisconnected(address);
    const { connectionId, mtu } = connection;
    return this.controller.sendPacket({ kind: 'write', connectionId, uuid, valueBase64 }, mtu);
  };

  cancelDeviceConnection = (address: string): Promise<void> => {
    const connection = this.connections.get(address);
    if (!connection) return rejectAsDisconnected(address);
    this.connections.delete(address);
    this.controller.dropConnection(connection.connectionId);
    return Promise.resolve();
  };
}

function createDisconnectionError(address: string): Error {
  return new Error(`device ${address} is not connected`);
}

function rejectAsDisconnected(address: string): Promise<never> {
  return Promise.reject(createDisconnectionError(address));
}
