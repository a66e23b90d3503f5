import type { Database, Transaction } from '../../database/database';
import type { LocalDevice } from '../../devices/local-device';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { AppState } from '../../platform/app-state';
import { isPermissionGranted, type Permissions } from '../../platform/permissions';
import { createBackgroundJob } from '../../scheduling/background-job';
import { createPositionTracker, type PositionTrackerDependencies } from './position-tracker';
import { selectShareAction } from './share-policy';
import { listOutgoingShares, type OutgoingShare } from './share-queries';
import type { ShareWriter } from './share-writer';

export interface ShareWorkerDependencies extends PositionTrackerDependencies {
  appState: AppState;
  database: Database;
  diagnostics: Diagnostics;
  localDevice: LocalDevice;
  permissions: Permissions;
}

/**
 * Tracks the position while any outgoing share is stored, sends its updates and ends it. It acts on
 * the stored rows alone, so a share continues after a restart.
 */
export function startShareWorker(
  dependencies: ShareWorkerDependencies,
  writer: ShareWriter,
): { dispose: () => Promise<void> } {
  const { appState, clock, database, diagnostics, localDevice, permissions } = dependencies;
  const job = createBackgroundJob({
    name: 'location.processShares',
    clock,
    diagnostics,
    run: processShares,
  });
  const tracker = createPositionTracker(dependencies, handleReading);
  let storedShares: OutgoingShare[] = [];
  let isDisposed = false;

  /** Returns the time of the next expiry. */
  async function processShares(): Promise<number | undefined> {
    const isPermitted = isPermissionGranted(await permissions.checkPermission('location'));
    const expiryTimes = await database.runTransaction((transaction) =>
      applyActions(transaction, isPermitted),
    );
    if (isDisposed) return undefined;
    if (expiryTimes.length === 0) {
      await tracker.stopTracking();
      return undefined;
    }
    await tracker.startTracking();
    return Math.min(...expiryTimes);
  }

  /** Returns the expiry times of the shares that continue. */
  async function applyActions(transaction: Transaction, isPermitted: boolean): Promise<number[]> {
    const position = tracker.getCurrentPosition();
    const expiryTimes: number[] = [];
    for (const share of await listOutgoingShares(transaction, localDevice.accountId)) {
      const action = selectShareAction(share, clock.getTime());
      if (action === 'expire') {
        await writer.deleteShare(transaction, share);
      } else if (action === 'stop' || !isPermitted) {
        await writer.stopShare(transaction, share);
      } else {
        if (action === 'update' && position) await writer.sendUpdate(transaction, share, position);
        expiryTimes.push(share.expiresAt);
      }
    }
    return expiryTimes;
  }

  // Readings drive the updates, because they wake a sleeping phone and timers do not.
  function handleReading(): void {
    const time = clock.getTime();
    if (storedShares.some((share) => selectShareAction(share, time) !== 'wait')) job.requestRun();
  }

  function handleSharesChange(shares: OutgoingShare[]): void {
    if (shares.length > 0 || storedShares.length > 0) job.retryNow();
    storedShares = shares;
  }

  const stopWatchingShares = database
    .watchQuery((reader) => listOutgoingShares(reader, localDevice.accountId))
    .subscribe(handleSharesChange, (error) =>
      diagnostics.recordError('location.watchShares', error),
    );
  // The permission may have been revoked in the system settings.
  const stopWatchingAppStatus = appState.onStatusChange((status) => {
    if (status === 'active' && storedShares.length > 0) job.retryNow();
  });

  return {
    dispose() {
      isDisposed = true;
      job.dispose();
      stopWatchingShares();
      stopWatchingAppStatus();
      return tracker.stopTracking();
    },
  };
}
