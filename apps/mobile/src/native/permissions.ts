import { Mutex } from 'async-mutex';
import type { Permission } from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../platform/permissions';

type StatusMap = Partial<Record<Permission, PermissionStatus>>;
type PermissionMap = Record<Exclude<PermissionName, 'notifications'>, Permission[]>;

/** The part of react-native-permissions that the adapter calls. */
export interface PermissionsLibrary {
  checkMultiple: (permissions: Permission[]) => Promise<StatusMap>;
  requestMultiple: (permissions: Permission[]) => Promise<StatusMap>;
  checkNotifications: () => Promise<{ status: PermissionStatus }>;
  requestNotifications: () => Promise<{ status: PermissionStatus }>;
  openSettings: () => Promise<void>;
}

/** The part of React Native's `Platform` that selects the system permissions. */
export interface PlatformVersion {
  OS: string;
  Version: string | number;
}

const ANDROID_12_API_LEVEL = 31;

const IOS_PERMISSIONS: PermissionMap = {
  bluetooth: ['ios.permission.BLUETOOTH'],
  camera: ['ios.permission.CAMERA'],
  contacts: ['ios.permission.CONTACTS'],
  headset: [],
  location: ['ios.permission.LOCATION_WHEN_IN_USE'],
  microphone: ['ios.permission.MICROPHONE'],
};

const ANDROID_PERMISSIONS: PermissionMap = {
  bluetooth: [
    'android.permission.BLUETOOTH_ADVERTISE',
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.BLUETOOTH_SCAN',
  ],
  camera: ['android.permission.CAMERA'],
  contacts: ['android.permission.READ_CONTACTS'],
  headset: ['android.permission.BLUETOOTH_CONNECT'],
  // Android 12 ignores a request for the fine location without the coarse one.
  location: [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ],
  microphone: ['android.permission.RECORD_AUDIO'],
};

const STATUSES_BY_PRECEDENCE: PermissionStatus[] = ['unavailable', 'blocked', 'denied', 'limited'];

export function createPermissions(
  library: PermissionsLibrary,
  platform: PlatformVersion,
): Permissions {
  const systemPermissions = getSystemPermissions(platform);
  const pendingRequests = new Map<PermissionName, Promise<PermissionStatus>>();
  // Android cancels a request made while another prompt is open; the library reports 'blocked'.
  const promptMutex = new Mutex();

  async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
    if (name === 'notifications') return (await library.checkNotifications()).status;
    return combineStatuses(await library.checkMultiple(systemPermissions[name]));
  }

  async function showPrompt(name: PermissionName): Promise<PermissionStatus> {
    if (name === 'notifications') return (await library.requestNotifications()).status;
    const status = combineStatuses(await library.requestMultiple(systemPermissions[name]));
    // While the radio is off, an iOS Bluetooth request returns 'unavailable' for any answer.
    return status === 'unavailable' ? checkPermission(name) : status;
  }

  function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const request =
      pendingRequests.get(name) ??
      promptMutex.runExclusive(() => showPrompt(name)).finally(() => pendingRequests.delete(name));
    pendingRequests.set(name, request);
    return request;
  }

  return { checkPermission, requestPermission, openSettings: () => library.openSettings() };
}

function getSystemPermissions({ OS, Version }: PlatformVersion): PermissionMap {
  if (OS === 'ios') return IOS_PERMISSIONS;
  if (Number(Version) >= ANDROID_12_API_LEVEL) return ANDROID_PERMISSIONS;
  // Before Android 12, a Bluetooth scan needs the location permission, and a headset needs none.
  return {
    ...ANDROID_PERMISSIONS,
    bluetooth: ['android.permission.ACCESS_FINE_LOCATION'],
    headset: [],
  };
}

function combineStatuses(statusMap: StatusMap): PermissionStatus {
  const statuses = Object.values(statusMap);
  const restriction = STATUSES_BY_PRECEDENCE.find((status) => statuses.includes(status));
  if (restriction === undefined) return 'granted';
  const hasCoarseLocation = statusMap['android.permission.ACCESS_COARSE_LOCATION'] === 'granted';
  return hasCoarseLocation ? 'limited' : restriction;
}
