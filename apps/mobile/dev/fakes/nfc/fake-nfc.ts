import { createNfc } from '../../../src/native/nfc';
import type { OperatingSystem } from '../../../src/platform/device-info';
import type { Nfc } from '../../../src/platform/nfc';
import { FakeCardEmulation } from './fake-card-emulation';
import { FakeNfcManager } from './fake-nfc-manager';

export interface FakeNfc extends Nfc {
  readonly manager: FakeNfcManager;
  readonly cardEmulation: FakeCardEmulation;
}

/** The shipped adapter on fakes of its libraries. */
export function createFakeNfc(operatingSystem: OperatingSystem): FakeNfc {
  const manager = new FakeNfcManager();
  const cardEmulation = new FakeCardEmulation();
  const nativeModule = operatingSystem === 'android' ? cardEmulation : null;
  return { ...createNfc(manager, nativeModule, operatingSystem), manager, cardEmulation };
}

export function tapPhones(first: FakeNfc, second: FakeNfc): void {
  first.manager.presentCard(second.cardEmulation.receiveCommand);
  second.manager.presentCard(first.cardEmulation.receiveCommand);
}
