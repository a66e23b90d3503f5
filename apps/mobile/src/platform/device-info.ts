export type OperatingSystem = 'ios' | 'android';

export interface DeviceInfo {
  readonly operatingSystem: OperatingSystem;
  /** The model, such as "Pixel 9". */
  getDeviceName: () => string;
  /** The upper-case region code of the phone's settings, such as "IT". */
  getDefaultCountry: () => string;
  uses24HourClock: () => boolean;
}
