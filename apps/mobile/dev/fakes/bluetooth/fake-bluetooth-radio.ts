import { createBluetoothRadio } from '../../../src/native/bluetooth/bluetooth-radio';
import type { BluetoothRadio } from '../../../src/platform/bluetooth-radio';
import { FakeBleManager } from './fake-ble-manager';
import { FakeBluetoothController } from './fake-bluetooth-controller';
import { FakeBluetoothPeripheral } from './fake-bluetooth-peripheral';
import { createProcessMedium, type RadioMedium } from './radio-medium';

export interface FakeBluetoothRadio extends BluetoothRadio {
  readonly controller: FakeBluetoothController;
  readonly manager: FakeBleManager;
  readonly peripheral: FakeBluetoothPeripheral;
}

/** The shipped adapter on fakes of its libraries. All phones on `medium` start in range. */
export function createFakeBluetoothRadio(
  medium: RadioMedium = createProcessMedium(),
): FakeBluetoothRadio {
  const controller = new FakeBluetoothController(medium);
  const manager = new FakeBleManager(controller);
  const peripheral = new FakeBluetoothPeripheral(controller);

  function createManager(): FakeBleManager {
    manager.isConstructed = true;
    return manager;
  }

  return { ...createBluetoothRadio(createManager, peripheral), controller, manager, peripheral };
}
