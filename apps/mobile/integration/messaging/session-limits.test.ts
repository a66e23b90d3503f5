import { MAX_SESSIONS_PER_DEVICE, DAY_MS, type Envelope } from '@alcove/protocol';
import { assert, beforeAll, expect, it } from 'vitest';
import { findDevice } from '../../src/devices/device-lists';
import { setUpHarness, type TestClient } from '../harness';

const { createContactPair } = setUpHarness();

let initiator: TestClient;
let responder: TestClient;

beforeAll(async () => {
  [initiator, responder] = await createContactPair();
});

async function getDevice(client: TestClient, { deviceId }: TestClient) {
  const device = await client.services.database.runQuery((reader) => findDevice(reader, deviceId));
  assert(device);
  return device;
}

/** Uses no one-time prekey, whose deletion would stop a replay by itself. */
async function startSession() {
  const { api, sessions } = initiator.services;
  const device = await getDevice(initiator, responder);
  const { signedPrekey } = await api.claimPrekeyBundle(device.id);
  await sessions.startSession(device, { signedPrekey, oneTimePrekey: null });
}

async function encryptEnvelope() {
  const { database, sessions } = initiator.services;
  const encrypted = await database.runTransaction((transaction) =>
    sessions.encryptEnvelope(transaction, responder.deviceId, 'message', Uint8Array.of(1)),
  );
  return encrypted?.envelope;
}

async function decryptEnvelope(envelope: Envelope) {
  const { database, sessions } = responder.services;
  const sender = await getDevice(responder, initiator);
  return database.runTransaction((transaction) =>
    sessions.decryptEnvelope(transaction, sender, envelope),
  );
}

it('opens no second session for a replayed handshake', async () => {
  await startSession();
  const envelope = await encryptEnvelope();
  assert(envelope);
  assert(await decryptEnvelope(envelope));
  await responder.executeSql('DELETE FROM sessions');

  expect(await decryptEnvelope(envelope)).toBeUndefined();
});

it('keeps at most 5 sessions for a device', async () => {
  for (let count = 0; count <= MAX_SESSIONS_PER_DEVICE; count++) await startSession();

  expect(await initiator.executeSql('SELECT id FROM sessions')).toHaveLength(
    MAX_SESSIONS_PER_DEVICE,
  );
});

it('needs a new session after 7 days without a reply', async () => {
  await startSession();

  initiator.clock.simulateSleep(7 * DAY_MS);

  expect(await encryptEnvelope()).toBeUndefined();
});
