import type { DeviceInfo, OperatingSystem } from '../../src/platform/device-info';

export class FakeDeviceInfo implements DeviceInfo {
  defaultCountry = 'US';
  is24HourClock = true;

  constructor(readonly operatingSystem: OperatingSystem) {}

  getDeviceName(): string {
    return this.operatingSystem === 'ios' ? 'iPhone 16' : 'Pixel 9';
  }

  getDefaultCountry(): string {
    return this.defaultCountry;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }
}
