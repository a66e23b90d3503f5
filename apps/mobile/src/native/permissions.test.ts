import type { Permission } from 'react-native-permissions';
import { describe, expect, it } from 'vitest';
import type { PermissionStatus } from '../platform/permissions';
import { createPermissions, type PlatformVersion, type PermissionsLibrary } from './permissions';

type StatusMap = Partial<Record<Permission, PermissionStatus>>;

const ANDROID_11: PlatformVersion = { OS: 'android', Version: 30 };
const ANDROID_14: PlatformVersion = { OS: 'android', Version: 34 };
const IOS: PlatformVersion = { OS: 'ios', Version: '18.2' };

class FakePermissionsLibrary implements PermissionsLibrary {
  readonly prompts: Permission[][] = [];
  private isPromptOpen = false;

  constructor(private readonly promptResults: StatusMap = {}) {}

  checkMultiple(permissions: Permission[]) {
    return Promise.resolve(mapStatuses(permissions, () => 'granted'));
  }

  async requestMultiple(permissions: Permission[]) {
    if (this.isPromptOpen) return mapStatuses(permissions, () => 'blocked');
    this.prompts.push(permissions);
    this.isPromptOpen = true;
    await new Promise(setImmediate);
    this.isPromptOpen = false;
    return mapStatuses(permissions, (permission) => this.promptResults[permission] ?? 'granted');
  }

  checkNotifications = () => Promise.resolve({ status: 'denied' as const });
  requestNotifications = () => Promise.resolve({ status: 'granted' as const });
  openSettings = () => Promise.resolve();
}

function mapStatuses(
  permissions: Permission[],
  getStatus: (permission: Permission) => PermissionStatus,
): StatusMap {
  return Object.fromEntries(permissions.map((permission) => [permission, getStatus(permission)]));
}

describe('requestPermission', () => {
  it('shows one prompt for two concurrent microphone requests', async () => {
    const library = new FakePermissionsLibrary();
    const permissions = createPermissions(library, ANDROID_14);

    const statuses = await Promise.all([
      permissions.requestPermission('microphone'),
      permissions.requestPermission('microphone'),
    ]);

    expect(statuses).toEqual(['granted', 'granted']);
    expect(library.prompts).toHaveLength(1);
  });

  it('serializes the prompts for different permissions', async () => {
    const permissions = createPermissions(new FakePermissionsLibrary(), ANDROID_14);

    const statuses = await Promise.all([
      permissions.requestPermission('microphone'),
      permissions.requestPermission('camera'),
    ]);

    expect(statuses).toEqual(['granted', 'granted']);
  });

  it('prompts again after a denied request', async () => {
    const library = new FakePermissionsLibrary({ 'android.permission.CAMERA': 'denied' });
    const permissions = createPermissions(library, ANDROID_14);
    await permissions.requestPermission('camera');

    await permissions.requestPermission('camera');

    expect(library.prompts).toHaveLength(2);
  });

  it("returns 'limited' when Android grants only the coarse location", async () => {
    const library = new FakePermissionsLibrary({
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
    });

    const status = await createPermissions(library, ANDROID_14).requestPermission('location');

    expect(status).toBe('limited');
  });

  it.each(['limited', 'blocked'] as const)("passes on '%s' for iOS contacts", async (expected) => {
    const library = new FakePermissionsLibrary({ 'ios.permission.CONTACTS': expected });

    expect(await createPermissions(library, IOS).requestPermission('contacts')).toBe(expected);
  });

  it('returns the iOS Bluetooth authorization while the radio is off', async () => {
    const library = new FakePermissionsLibrary({ 'ios.permission.BLUETOOTH': 'unavailable' });

    expect(await createPermissions(library, IOS).requestPermission('bluetooth')).toBe('granted');
  });

  it.each([
    { platform: ANDROID_14, expected: ['android.permission.BLUETOOTH_CONNECT'] },
    { platform: ANDROID_11, expected: [] },
    { platform: IOS, expected: [] },
  ])('requests $expected for a headset on $platform', async ({ platform, expected }) => {
    const library = new FakePermissionsLibrary();

    await createPermissions(library, platform).requestPermission('headset');

    expect(library.prompts.flat()).toEqual(expected);
  });

  it('requests the location permission for Bluetooth before Android 12', async () => {
    const library = new FakePermissionsLibrary();

    await createPermissions(library, ANDROID_11).requestPermission('bluetooth');

    expect(library.prompts).toEqual([['android.permission.ACCESS_FINE_LOCATION']]);
  });
});
