import type { DeviceInfo } from '../platform/device-info';

interface DeviceInfoLibraries {
  platform: { OS: string };
  getModel: () => string;
  getCountry: () => string;
  uses24HourClock: () => boolean;
}

export function createDeviceInfo({
  platform,
  getModel,
  getCountry,
  uses24HourClock,
}: DeviceInfoLibraries): DeviceInfo {
  return {
    operatingSystem: platform.OS === 'ios' ? 'ios' : 'android',
    // From iOS 16 the system reports "iPhone" as the name of every phone.
    getDeviceName: getModel,
    getDefaultCountry: getCountry,
    uses24HourClock,
  };
}
