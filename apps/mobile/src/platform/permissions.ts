export type PermissionName =
  'bluetooth' | 'camera' | 'contacts' | 'headset' | 'location' | 'microphone' | 'notifications';

/**
 * - `limited`: granted in part (selected contacts on iOS, approximate location on Android).
 * - `denied`: not granted, and a request may show a prompt. This is also the initial status.
 * - `blocked`: only the system settings can grant it. Android reports this only from a request.
 * - `unavailable`: the device lacks the feature.
 */
export type PermissionStatus = 'granted' | 'limited' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Never shows a prompt. */
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Concurrent requests for one permission share one prompt. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
}

export function isPermissionGranted(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}
