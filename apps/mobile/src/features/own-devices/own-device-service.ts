import type { CryptoPrimitives } from '@alcove/crypto';
import { difference, without } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../api/api-client';
import type { Database, LiveQuery } from '../../database/database';
import type { Device } from '../../database/schema/devices';
import type { DeviceDirectory, TrustChange } from '../../devices/device-directory';
import type { LocalDevice } from '../../devices/local-device';
import { listVerifiedFingerprints } from '../../devices/trust';
import type { NotificationService } from '../notifications/notification-service';
import { readOwnDevices, type OwnDeviceList } from './own-device-queries';

/** The devices that are signed in to the user's own account. */
export interface OwnDeviceService {
  /** `isReviewDue`: at sign-in the account had other devices, and they have not been shown yet. */
  store: StoreApi<{ isReviewDue: boolean }>;
  markReviewShown: () => void;
  watchDevices: () => LiveQuery<OwnDeviceList>;
  /** Call it after the user has compared the device's key code. */
  confirmDevice: (fingerprint: string) => Promise<void>;
  /** Rejects with an `ApiError` if the relay cannot be asked. */
  removeDevice: (device: Pick<Device, 'id' | 'fingerprint'>) => Promise<void>;
}

interface Dependencies {
  api: Pick<ApiClient, 'removeDevice'>;
  crypto: CryptoPrimitives;
  database: Database;
  devices: Pick<DeviceDirectory, 'onTrustChange' | 'refreshDeviceList' | 'verifyFingerprints'>;
  localDevice: LocalDevice;
  notifications: Pick<NotificationService, 'reportNewDevice'>;
}

export function createOwnDeviceService(dependencies: Dependencies): OwnDeviceService {
  const { api, crypto, database, devices, localDevice, notifications } = dependencies;
  const { accountId } = localDevice;
  const store = createStore(() => ({ isReviewDue: false }));

  function updateConfirmedFingerprints(update: (current: string[]) => string[]): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const current = await listVerifiedFingerprints(transaction, accountId);
      await devices.verifyFingerprints(transaction, accountId, update(current));
    });
  }

  devices.onTrustChange((transaction, change) => {
    if (change.accountId !== accountId || !hasNewUnconfirmedDevice(change)) return;
    transaction.afterCommit(() => {
      if (change.isFirstDeviceList) store.setState({ isReviewDue: true });
      else notifications.reportNewDevice();
    });
  });

  return {
    store,
    markReviewShown: () => store.setState({ isReviewDue: false }),
    watchDevices: () =>
      database.watchQuery((reader) => readOwnDevices(reader, crypto, localDevice)),
    confirmDevice: (fingerprint) =>
      updateConfirmedFingerprints((current) => [...current, fingerprint]),
    async removeDevice({ id, fingerprint }) {
      await api.removeDevice(id);
      try {
        await devices.refreshDeviceList(accountId);
      } finally {
        // The device loses its trust even if the relay goes on listing it.
        await updateConfirmedFingerprints((current) => without(current, fingerprint));
      }
    },
  };
}

function hasNewUnconfirmedDevice({ previousTrust, trust }: TrustChange): boolean {
  const knownFingerprints = [...previousTrust.activeFingerprints, ...trust.verifiedFingerprints];
  return difference(trust.activeFingerprints, knownFingerprints).length > 0;
}
