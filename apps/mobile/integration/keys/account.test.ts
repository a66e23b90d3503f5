import { computeNumericFingerprint } from '@alcove/crypto';
import { DAY_MS } from '@alcove/protocol';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createStoredKeys } from '../../src/keys/key-storage';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { addMutualContacts, deliverText, listAllTexts } from '../harness/chat';
import { listActiveDevices, listStoredLocations } from './device-state';

const {
  advanceTime,
  createContactPair,
  createRegisteredClient,
  createTestClient,
  getServer,
  signUpTestClient,
} = setUpHarness();

describe('account deletion', () => {
  let client: TestClient;

  beforeEach(async () => {
    client = await createRegisteredClient();
  });

  it('leaves nothing on the server or the phone', async () => {
    const { accountId } = client;

    expect(await client.lifecycle.deleteAccount()).toBe('deleted');

    await expect.poll(() => listStoredLocations(client)).toEqual([]);
    expect(await getServer().dumpDatabase()).not.toContain(accountId);
  });

  it('erases nothing while the server is unreachable', async () => {
    await client.goOffline();

    expect(await client.lifecycle.deleteAccount()).toBe('pending');
    expect(client.requireState('signedIn').account.isDeletionPending).toBe(true);
  });

  it('finishes at the next launch when the reply was lost', async () => {
    client.network.dropNextReply(/^DELETE \/account /);
    await client.lifecycle.deleteAccount();
    client.requireState('signedIn');

    await client.launchApp();

    await expect.poll(() => client.state.status).toBe('wiped');
    expect(client.state).toMatchObject({ reason: 'accountDeletion', remainingLocations: [] });
  });

  it('is not repeated after it was cancelled', async () => {
    await client.goOffline();
    await client.lifecycle.deleteAccount();
    await client.goOnline();

    await client.lifecycle.cancelAccountDeletion();

    await client.launchApp();
    await client.waitUntilConnected();
    expect(client.requireState('signedIn').account.isDeletionPending).toBe(false);
    expect(await listActiveDevices(client, client.accountId)).toHaveLength(1);
  });

  it('does not ask the server when the request cannot be recorded', async () => {
    client.adapters.faults.failOperations(/update "local_account"/);

    expect(await client.lifecycle.deleteAccount()).toBe('failed');
    expect(await listActiveDevices(client, client.accountId)).toHaveLength(1);
  });
});

describe('a device that another device removed', () => {
  let removedDevice: TestClient;

  beforeAll(async () => {
    const [sender, recipient] = await createContactPair();
    await deliverText(sender, recipient, 'hello');
    const otherDevice = await createRegisteredClient({ phoneE164: recipient.phoneE164 });
    await otherDevice.services.api.removeDevice(recipient.deviceId);
    await waitUntil(() => recipient.requireState('signedIn').account.isRemoved);
    removedDevice = recipient;
  });

  it('keeps its history and shows the removal after an offline launch', async () => {
    await removedDevice.goOffline();

    await removedDevice.launchApp();

    expect(removedDevice.requireState('signedIn').account.isRemoved).toBe(true);
    expect(await listAllTexts(removedDevice)).toEqual(['hello']);
  });

  it('cannot delete the account', async () => {
    await removedDevice.goOnline();

    expect(await removedDevice.lifecycle.deleteAccount()).toBe('failed');
    expect(removedDevice.requireState('signedIn').account.isDeletionPending).toBe(false);
  });
});

describe('the key summary', () => {
  it('gives the fingerprint, the time of the first launch and the session count', async () => {
    const [sender, recipient] = await Promise.all([signUpTestClient(), createTestClient()]);
    await addMutualContacts(sender, recipient);
    const firstLaunchTime = sender.clock.getTime();
    await deliverText(sender, recipient, 'hello');
    await advanceTime(DAY_MS);
    await sender.launchApp();

    expect(await sender.lifecycle.getKeySummary()).toEqual({
      numericFingerprint: computeNumericFingerprint(
        sender.adapters.crypto,
        sender.keys.identity.fingerprint,
      ),
      createdAt: firstLaunchTime,
      sessionCount: 1,
    });
  });
});

describe('the key check', () => {
  async function replaceServerKey({ deviceId, keys }: TestClient): Promise<void> {
    const otherKey = Buffer.from(keys.identity.publicKeys.pqPublicKey).reverse();
    await getServer().executeSql('UPDATE devices SET pq_public_key = $1 WHERE id = $2', [
      otherKey,
      deviceId,
    ]);
  }

  async function replaceStoredKeys({ adapters }: TestClient): Promise<void> {
    await createStoredKeys(adapters, adapters.clock.getTime());
  }

  it.each<[string, string, (client: TestClient) => unknown]>([
    ['intact', 'nothing changed', () => undefined],
    [
      'keystoreUnreadable',
      'the keystore throws',
      ({ adapters }) => (adapters.keychain.isWrappingKeyLost = true),
    ],
    ['keysDamaged', 'the entry is gone', ({ storage }) => storage.keychainItems.clear()],
    ['keysDamaged', 'other valid keys are stored', replaceStoredKeys],
    ['serverMismatch', 'the server lists another public key', replaceServerKey],
    ['serverUnreachable', 'the phone is offline', (client) => client.goOffline()],
  ])("reports '%s' when %s", async (expectedStatus, _condition, changeState) => {
    const client = await createRegisteredClient();
    await changeState(client);

    expect(await client.lifecycle.checkKeys()).toMatchObject({ status: expectedStatus });
  });
});
