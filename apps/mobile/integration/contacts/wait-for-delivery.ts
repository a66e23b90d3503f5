import type { TestServer } from '@alcove/api/testing';
import { expect } from 'vitest';
import { listQueuedDeviceIds } from '../../src/delivery/device-queue';
import type { TestClient } from '../harness';

/** Resolves when the recipients have handled everything that `senders` have queued. */
export async function waitForDelivery(server: TestServer, ...senders: TestClient[]): Promise<void> {
  for (const { services, deviceId } of senders) {
    await expect.poll(() => services.database.runQuery(listQueuedDeviceIds)).toEqual([]);
    await expect
      .poll(() => server.executeSql('SELECT 1 FROM envelopes WHERE from_device = $1', [deviceId]))
      .toEqual([]);
  }
}
