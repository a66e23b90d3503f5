import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { startTestServer, type TestServer } from '@alcove/api/testing';
import type { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';
import { TestClient } from './test-client';

/** What a phone and the relay store after a sign-up. */
interface PhoneSnapshot extends Pick<FakePhoneStorage, 'keychainItems' | 'asyncStorageItems'> {
  files: Map<string, Buffer>;
  relayTables: { name: string; rowsJson: string }[];
}

/**
 * Signing and verifying a new device's prekeys costs more than most tests do. So a test process
 * signs each number up once, on a separate relay, and gives every test file a copy of the result.
 */
export interface PhoneSnapshots {
  /** Afterwards, the first launch of `client` is signed in. Its number must be new to `server`. */
  restoreSnapshot: (client: TestClient, server: TestServer) => Promise<void>;
  dispose: () => Promise<void>;
}

const snapshotsByPhone = new Map<string, PhoneSnapshot>();

async function readRelayTables(
  server: TestServer,
  { accountId, deviceId }: TestClient,
): Promise<PhoneSnapshot['relayTables']> {
  // In the order of their foreign keys.
  const tables = [
    { name: 'accounts', column: 'id', value: accountId },
    { name: 'devices', column: 'id', value: deviceId },
    { name: 'session_tokens', column: 'device_id', value: deviceId },
    { name: 'signed_prekeys', column: 'device_id', value: deviceId },
    { name: 'one_time_prekeys', column: 'device_id', value: deviceId },
  ];
  return Promise.all(
    tables.map(async ({ name, column, value }) => {
      const sql = `SELECT to_json(entry) AS json FROM ${name} entry WHERE ${column} = $1`;
      const rows = await server.executeSql(sql, [value]);
      return { name, rowsJson: JSON.stringify(rows.map(({ json }) => json)) };
    }),
  );
}

async function createSnapshot(server: TestServer, phoneE164: string): Promise<PhoneSnapshot> {
  const client = new TestClient(server, { phoneE164 });
  try {
    await client.launchApp();
    await client.signUp();
    const relayTables = await readRelayTables(server, client);
    client.killApp();
    const { keychainItems, asyncStorageItems } = client.storage;
    return { files: client.storage.readFiles(), keychainItems, asyncStorageItems, relayTables };
  } finally {
    await client.dispose();
  }
}

function restoreStorage(snapshot: PhoneSnapshot, storage: FakePhoneStorage): void {
  for (const [name, contents] of snapshot.files) {
    const filePath = path.join(storage.rootDirectory, name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, contents);
  }
  for (const [key, value] of snapshot.keychainItems) storage.keychainItems.set(key, value);
  for (const [key, value] of snapshot.asyncStorageItems) storage.asyncStorageItems.set(key, value);
}

async function restoreRelayTables(snapshot: PhoneSnapshot, server: TestServer): Promise<void> {
  for (const { name, rowsJson } of snapshot.relayTables) {
    const sql = `INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, $1)`;
    await server.executeSql(sql, [rowsJson]);
  }
}

export function createPhoneSnapshots(): PhoneSnapshots {
  let signUpServer: Promise<TestServer> | undefined;

  async function getSnapshot(phoneE164: string): Promise<PhoneSnapshot> {
    let snapshot = snapshotsByPhone.get(phoneE164);
    if (!snapshot) {
      signUpServer ??= startTestServer();
      snapshot = await createSnapshot(await signUpServer, phoneE164);
      snapshotsByPhone.set(phoneE164, snapshot);
    }
    return snapshot;
  }

  return {
    async restoreSnapshot(client, server) {
      const snapshot = await getSnapshot(client.phoneE164);
      restoreStorage(snapshot, client.storage);
      await restoreRelayTables(snapshot, server);
    },
    dispose: async () => (await signUpServer)?.dispose(),
  };
}
