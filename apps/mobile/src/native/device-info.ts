import type { DeviceInfo } from '../platform/device-info';

interface DeviceInfoLibraries {
  platform: { OS: string };
  getModel: () => string;
  getCountry: () => string;
}

export function createDeviceInfo({
  platform,
  getModel,
  getCountry,
}: DeviceInfoLibraries): DeviceInfo {
  return {
    operatingSystem: platform.OS === 'ios' ? 'ios' : 'android',
    // From iOS 16 the system reports "iPhone" as the name of every phone.
    getDeviceName: getModel,
    getDefaultCountry: getCountry,
  };
}
