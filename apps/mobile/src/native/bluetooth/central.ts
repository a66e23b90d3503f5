import {
  BLUETOOTH_NOTIFY_UUID,
  BLUETOOTH_SERVICE_UUID,
  BLUETOOTH_WRITE_UUID,
  SECOND_MS,
} from '@alcove/protocol';
import { noop, once } from 'es-toolkit/function';
import type { ConnectionOptions, ScanOptions, State } from 'react-native-ble-plx';
import type {
  BluetoothConnection,
  BluetoothPowerState,
  BluetoothRadio,
} from '../../platform/bluetooth-radio';
import { createGattConnection, type Subscription } from './gatt-connection';

type Listener<Value> = (error: Error | null, value: Value | null) => void;

/** The part of react-native-ble-plx's `BleManager` that the adapter uses. */
export interface CentralManager {
  onStateChange: (listener: (state: `${State}`) => void, emitCurrentState: boolean) => Subscription;
  startDeviceScan: (
    serviceUuids: string[],
    options: ScanOptions,
    listener: Listener<{ id: string }>,
  ) => Promise<void>;
  stopDeviceScan: () => Promise<void>;
  connectToDevice: (id: string, options: ConnectionOptions) => Promise<unknown>;
  discoverAllServicesAndCharacteristicsForDevice: (id: string) => Promise<{ mtu: number }>;
  monitorCharacteristicForDevice: (
    id: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: Listener<{ value: string | null }>,
  ) => Subscription;
  writeCharacteristicWithResponseForDevice: (
    id: string,
    serviceUuid: string,
    characteristicUuid: string,
    valueBase64: string,
  ) => Promise<unknown>;
  cancelDeviceConnection: (id: string) => Promise<unknown>;
}

const POWER_STATES: Record<`${State}`, BluetoothPowerState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

/** Without `allowDuplicates`, iOS would not report a phone that returns into range. */
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true };
/** iOS ignores `requestMTU` and negotiates by itself. Without `timeout` it waits for ever. */
const CONNECTION_OPTIONS: ConnectionOptions = { requestMTU: 517, timeout: 15 * SECOND_MS };

/** `createManager` runs on first use, because constructing a `BleManager` prompts on iOS. */
export function createCentral(
  createManager: () => CentralManager,
): Omit<BluetoothRadio, 'startAdvertising'> {
  const getManager = once(createManager);

  return {
    watchPowerState(listener) {
      const subscription = getManager().onStateChange(
        (state) => listener(POWER_STATES[state]),
        true,
      );
      return () => subscription.remove();
    },

    startScan({ onAdvertisement, onError }) {
      const manager = getManager();
      manager
        .startDeviceScan([BLUETOOTH_SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
          if (device) onAdvertisement(device.id);
          else onError(error);
        })
        .catch(onError);
      return () => void manager.stopDeviceScan().catch(noop);
    },

    async connectToPeripheral(address) {
      const manager = getManager();
      try {
        await manager.connectToDevice(address, CONNECTION_OPTIONS);
        // iOS has not finished negotiating the MTU when `connectToDevice` resolves.
        const { mtu } = await manager.discoverAllServicesAndCharacteristicsForDevice(address);
        return subscribeToPeripheral(manager, address, mtu);
      } catch (error) {
        disconnectPeripheral(manager, address);
        throw error;
      }
    },
  };
}

/**
 * The library does not report when a subscription takes effect, so the peripheral confirms it with
 * a first notification, and writes wait for that.
 */
function subscribeToPeripheral(
  manager: CentralManager,
  address: string,
  mtu: number,
): BluetoothConnection {
  let confirmSubscription: (() => void) | undefined;
  const subscribed = new Promise<void>((resolve) => {
    confirmSubscription = resolve;
  });

  const connection = createGattConnection({
    role: 'central',
    mtu,
    async sendValue(valueBase64) {
      await subscribed;
      await manager.writeCharacteristicWithResponseForDevice(
        address,
        BLUETOOTH_SERVICE_UUID,
        BLUETOOTH_WRITE_UUID,
        valueBase64,
      );
    },
    onClose() {
      subscription.remove();
      disconnectPeripheral(manager, address);
      // Lets a waiting write go on, and fail.
      confirmSubscription?.();
    },
  });

  function handleNotification(valueBase64: string): void {
    if (confirmSubscription) confirmSubscription();
    else connection.receiveValue(valueBase64);
    confirmSubscription = undefined;
  }

  const subscription = manager.monitorCharacteristicForDevice(
    address,
    BLUETOOTH_SERVICE_UUID,
    BLUETOOTH_NOTIFY_UUID,
    // A disconnection ends the subscription with an error.
    (error, characteristic) => {
      if (error) connection.closeConnection();
      else handleNotification(characteristic?.value ?? '');
    },
  );
  return connection;
}

function disconnectPeripheral(manager: CentralManager, address: string): void {
  // Rejects if the peripheral is already disconnected.
  manager.cancelDeviceConnection(address).catch(noop);
}
