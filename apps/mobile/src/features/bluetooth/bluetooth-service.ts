import { uniq } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Transport } from '../../delivery/transport';
import { recordFailure } from '../../diagnostics/record-failure';
import type { ForegroundService } from '../../platform/foreground-service';
import type { PermissionStatus } from '../../platform/permissions';
import type { Unsubscribe } from '../../platform/unsubscribe';
import {
  deriveBluetoothStatus,
  type BluetoothStatus,
  type RadioConditions,
} from './bluetooth-status';
import { createBluetoothTransport } from './bluetooth-transport';
import { createConditionMonitor, type ConditionDependencies } from './condition-monitor';
import { startDiscovery } from './discovery';
import type { KnownPeers } from './known-peers';
import { createLinkTable } from './link-table';
import { runWhile } from './run-while';

interface BluetoothState {
  status: BluetoothStatus;
  /** The accounts that have a device with an authenticated link. */
  nearbyAccountIds: string[];
}

/** Runs the radio while the user has consented, chosen a Bluetooth mode and given the permission. */
export interface BluetoothService {
  readonly store: StoreApi<BluetoothState>;
  readonly transport: Transport;
  requestPermission: () => Promise<PermissionStatus>;
  dispose: () => void;
}

interface Dependencies extends ConditionDependencies {
  foregroundService: ForegroundService;
}

export function createBluetoothService(dependencies: Dependencies): BluetoothService {
  const conditions = createConditionMonitor(dependencies);
  const linkTable = createLinkTable();
  const { answerRequest, ...transport } = createBluetoothTransport({ ...dependencies, linkTable });
  const store = createStore(deriveState);

  function deriveState(): BluetoothState {
    return {
      status: deriveBluetoothStatus(conditions.store.getState()),
      nearbyAccountIds: uniq(linkTable.store.getState().links.map(({ peer }) => peer.accountId)),
    };
  }

  function getKnownPeers(): KnownPeers {
    return conditions.store.getState().knownPeers ?? new Map();
  }

  function onPeerAdded(listener: () => void): Unsubscribe {
    return conditions.store.subscribe((_conditions, { knownPeers: previousPeers }) => {
      if ([...getKnownPeers().keys()].some((deviceId) => !previousPeers?.has(deviceId))) listener();
    });
  }

  function closeLinksOfRemovedPeers(): void {
    for (const { peer, connection } of linkTable.store.getState().links) {
      if (!getKnownPeers().has(peer.deviceId)) connection.closeConnection();
    }
  }

  conditions.store.subscribe(closeLinksOfRemovedPeers);
  conditions.store.subscribe(() => store.setState(deriveState()));
  linkTable.store.subscribe(() => store.setState(deriveState()));
  runWhile(conditions.store, isRunning, () => startForegroundTask(dependencies));
  runWhile(conditions.store, isRunning, () =>
    startDiscovery(
      { ...dependencies, answerRequest, getKnownPeers, linkTable, onPeerAdded },
      conditions.reportScanError,
    ),
  );

  const { requestPermission, dispose } = conditions;
  return { store, transport, requestPermission, dispose };
}

function isRunning(conditions: RadioConditions): boolean {
  return deriveBluetoothStatus(conditions) === 'running';
}

function startForegroundTask({ diagnostics, foregroundService }: Dependencies): Unsubscribe {
  const name = 'bluetooth.updateForegroundTask';
  void recordFailure(diagnostics, name, foregroundService.startTask('bluetooth'));
  return () => void recordFailure(diagnostics, name, foregroundService.stopTask('bluetooth'));
}
