import type { Position } from '@alcove/protocol';
import type { Lifecycle } from '../../src/application/lifecycle';
import type { Settings } from '../../src/features/settings/settings-service';
import type { AppStatus } from '../../src/platform/app-state';
import type { ConnectionPolicy } from '../../src/platform/connection-policy';
import type { PermissionName, PermissionStatus } from '../../src/platform/permissions';
import { createAccountControls, type AccountControls } from './account-controls';
import { setOnline } from './connectivity';
import { createDevServerClient } from './dev-server-client';
import type { DeviceOptions } from './device-options';
import { createNfcControls, type NfcControls } from './nfc-controls';
import { deleteAppStorage, type PreviewAdapters } from './preview-adapters';
import { createSystemControls, type SystemControls } from './system-controls';

/**
 * What happens to a phone outside the app. The panel and the end-to-end tests call these through
 * `window.deviceControls`, so arguments and results must be serializable.
 */
export interface DeviceControls extends AccountControls, NfcControls, SystemControls {
  setOnline: (isOnline: boolean) => void;
  setBluetoothOn: (isOn: boolean) => void;
  setInBluetoothRange: (isInRange: boolean) => void;
  setConnectionPolicy: (policy: ConnectionPolicy) => void;
  setAppStatus: (status: AppStatus) => void;
  getPermission: (name: PermissionName) => PermissionStatus;
  /** Leaves the app, changes the permission in the system settings, and returns. */
  setPermission: (name: PermissionName, status: PermissionStatus) => Promise<void>;
  setPosition: (position: Position) => void;
  setLocationEnabled: (isEnabled: boolean) => void;
  advanceTime: (durationMs: number) => void;
  /** Shows any screen in another theme without leaving it. */
  setTheme: (theme: Settings['theme']) => Promise<void>;
  /** The next page load is a first launch. */
  uninstallApp: () => Promise<void>;
}

declare global {
  interface Window {
    deviceControls?: DeviceControls;
  }
}

export function createDeviceControls(
  options: DeviceOptions,
  adapters: PreviewAdapters,
  lifecycle: Lifecycle,
): DeviceControls {
  return {
    ...createAccountControls(lifecycle, createDevServerClient(options.serverUrl)),
    ...createNfcControls(adapters.nfc),
    ...createSystemControls(adapters),
    setOnline,
    setBluetoothOn: (isOn) => adapters.bluetoothRadio.controller.setPoweredOn(isOn),
    setInBluetoothRange: (isInRange) => adapters.bluetoothRadio.controller.setInRange(isInRange),
    setConnectionPolicy: (policy) => void Object.assign(adapters.connectionPolicy, policy),
    setAppStatus: (status) => adapters.appState.setStatus(status),
    getPermission: (name) => adapters.permissions.getStatus(name),
    async setPermission(name, status) {
      const appStatus = adapters.appState.getStatus();
      adapters.appState.setStatus('background');
      adapters.permissions.setStatus(name, status);
      // Lets the screens render the background state, as they do on a phone.
      await adapters.clock.yieldToEventLoop();
      adapters.appState.setStatus(appStatus);
    },
    setPosition(position) {
      adapters.geolocationService.position = position;
    },
    setLocationEnabled(isEnabled) {
      adapters.geolocationService.isLocationEnabled = isEnabled;
    },
    advanceTime: (durationMs) => adapters.clock.advanceTime(durationMs),
    setTheme: (theme) => lifecycle.settings.updateSettings({ theme }),
    async uninstallApp() {
      await lifecycle.dispose();
      await deleteAppStorage(options, adapters);
    },
  };
}
