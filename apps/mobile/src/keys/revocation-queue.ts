// A revocation is signed before registration, so that a wipe without keys or without a connection
// can still remove the device from the server later.
import type { DeviceRevocation } from '@alcove/crypto';
import { deviceRevocationSchema } from '@alcove/protocol';
import type { ApiClient } from '../api/api-client';
import type { KeyValueStorage } from '../platform/key-value-storage';

const STORED_KEY = 'revocation.stored';
const QUEUED_KEY_PREFIX = 'revocation.queued.';

export function isRevocationKey(key: string): boolean {
  return key === STORED_KEY || key.startsWith(QUEUED_KEY_PREFIX);
}

export function storeRevocation(
  storage: KeyValueStorage,
  revocation: DeviceRevocation,
): Promise<void> {
  return storage.writeValue(STORED_KEY, JSON.stringify(deviceRevocationSchema.encode(revocation)));
}

/** The queue has one key for each device, so repeating this after a crash adds no duplicate. */
export async function queueStoredRevocation(storage: KeyValueStorage): Promise<void> {
  const json = await storage.readValue(STORED_KEY);
  if (json === null) return;
  await storage.writeValue(QUEUED_KEY_PREFIX + parseRevocation(json).deviceId, json);
  await storage.deleteValue(STORED_KEY);
}

/** Deletes each revocation that the server accepts, and rejects if any other remains. */
export async function sendQueuedRevocations(
  storage: KeyValueStorage,
  api: Pick<ApiClient, 'revokeDevice'>,
): Promise<void> {
  async function sendRevocation(key: string): Promise<void> {
    const json = await storage.readValue(key);
    if (json !== null) await api.revokeDevice(parseRevocation(json));
    await storage.deleteValue(key);
  }

  const keys = await storage.listKeys();
  await Promise.all(keys.filter((key) => key.startsWith(QUEUED_KEY_PREFIX)).map(sendRevocation));
}

function parseRevocation(json: string): DeviceRevocation {
  return deviceRevocationSchema.parse(JSON.parse(json));
}
