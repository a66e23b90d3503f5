import { SECOND_MS } from '@alcove/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { recordFailure } from '../../diagnostics/record-failure';
import type { AppState } from '../../platform/app-state';
import type { BluetoothRadio } from '../../platform/bluetooth-radio';
import type { Permissions, PermissionStatus } from '../../platform/permissions';
import type { Settings, SettingsService } from '../settings/settings-service';
import { canAccessRadio, type RadioConditions } from './bluetooth-status';
import { watchKnownPeers, type KnownPeerDependencies } from './known-peers';
import { runWhile } from './run-while';

/** Android ignores an app that starts more than five scans in 30 seconds. */
const SCAN_RETRY_DELAY_MS = 30 * SECOND_MS;

const DISABLED_CONDITIONS: RadioConditions = {
  isEnabled: false,
  permission: 'unknown',
  powerState: 'unknown',
  knownPeers: null,
  hasScanFailed: false,
};

/** Follows everything that decides whether the radio may run. */
interface ConditionMonitor {
  readonly store: StoreApi<RadioConditions>;
  requestPermission: () => Promise<PermissionStatus>;
  reportScanError: (error: unknown) => void;
  dispose: () => void;
}

export interface ConditionDependencies extends KnownPeerDependencies {
  appState: AppState;
  bluetoothRadio: BluetoothRadio;
  permissions: Permissions;
  settings: Pick<SettingsService, 'store'>;
}

export function createConditionMonitor(dependencies: ConditionDependencies): ConditionMonitor {
  const { appState, bluetoothRadio, clock, diagnostics, permissions, settings } = dependencies;
  const store = createStore(() => DISABLED_CONDITIONS);

  function applySettings({ bluetoothConsent, transportMode }: Settings): void {
    const isEnabled = bluetoothConsent && transportMode !== 'internetOnly';
    if (isEnabled === store.getState().isEnabled) return;
    store.setState({ ...DISABLED_CONDITIONS, isEnabled });
    refreshPermission();
  }

  function refreshPermission(): void {
    if (!store.getState().isEnabled) return;
    const check = permissions.checkPermission('bluetooth').then(storePermission);
    void recordFailure(diagnostics, 'bluetooth.checkPermission', check);
  }

  function storePermission(permission: PermissionStatus): PermissionStatus {
    store.setState({ permission });
    return permission;
  }

  runWhile(store, canAccessRadio, () =>
    // Turning Bluetooth off also fails the scan, which must not delay the next start.
    bluetoothRadio.watchPowerState((powerState) =>
      store.setState({ powerState, hasScanFailed: false }),
    ),
  );
  runWhile(
    store,
    ({ isEnabled }) => isEnabled,
    () => watchKnownPeers(dependencies, (knownPeers) => store.setState({ knownPeers })),
  );
  runWhile(
    store,
    ({ hasScanFailed }) => hasScanFailed,
    () => clock.startTimer(SCAN_RETRY_DELAY_MS, () => store.setState({ hasScanFailed: false })),
  );
  const removeSettingsListener = settings.store.subscribe(applySettings);
  const removeAppStateListener = appState.onStatusChange((status) => {
    if (status === 'active') refreshPermission();
  });
  applySettings(settings.store.getState());

  return {
    store,
    requestPermission: () => permissions.requestPermission('bluetooth').then(storePermission),
    reportScanError(error) {
      diagnostics.recordError('bluetooth.scanForPeers', error);
      if (store.getState().isEnabled) store.setState({ hasScanFailed: true });
    },
    dispose() {
      removeSettingsListener();
      removeAppStateListener();
      store.setState(DISABLED_CONDITIONS);
    },
  };
}
