import type { BluetoothRadio } from '../../platform/bluetooth-radio';
import { createCentral, type CentralManager } from './central';
import { startPeripheral, type PeripheralModule } from './peripheral';

export function createBluetoothRadio(
  createManager: () => CentralManager,
  peripheral: PeripheralModule,
): BluetoothRadio {
  return {
    ...createCentral(createManager),
    startAdvertising: (handlers) => startPeripheral(peripheral, handlers),
  };
}
