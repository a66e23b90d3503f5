import { computeNumericFingerprint } from '@alcove/crypto';
import { DAY_MS, MAX_RETRY_DELAY_MS } from '@alcove/protocol';
import { beforeEach, describe, expect, it } from 'vitest';
import { deliverText, listTexts, setUpHarness, waitUntil, type TestClient } from '../harness';
import { listActiveDevices, listStoredLocations } from './device-state';

const { advanceTime, createContactPair, createTestClient, getServer } = setUpHarness();

describe('account deletion', () => {
  let client: TestClient;

  beforeEach(async () => {
    client = await createTestClient();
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

  beforeEach(async () => {
    const [sender, recipient] = await createContactPair();
    await deliverText(sender, recipient, 'hello');
    const otherDevice = await createTestClient({ phoneE164: recipient.phoneE164 });
    await otherDevice.services.api.removeDevice(recipient.deviceId);
    await waitUntil(() => recipient.requireState('signedIn').account.isRemoved);
    removedDevice = recipient;
  });

  it('keeps its history and shows the removal after an offline launch', async () => {
    await removedDevice.goOffline();

    await removedDevice.launchApp();

    expect(removedDevice.requireState('signedIn').account.isRemoved).toBe(true);
    expect(await listTexts(removedDevice)).toEqual(['hello']);
  });

  it('cannot delete the account', async () => {
    expect(await removedDevice.lifecycle.deleteAccount()).toBe('failed');
    expect(removedDevice.requireState('signedIn').account.isDeletionPending).toBe(false);
  });
});

describe('the key summary', () => {
  it('gives the fingerprint, the time of the first launch and the session count', async () => {
    const [sender, recipient] = await createContactPair();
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

  async function replaceStoredKeys({ storage }: TestClient): Promise<void> {
    storage.copyFrom((await createTestClient()).storage);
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
    const client = await createTestClient();
    await changeState(client);

    expect(await client.lifecycle.checkKeys()).toMatchObject({ status: expectedStatus });
  });
});

describe('a full disk while a message arrives', () => {
  let recipient: TestClient;

  beforeEach(async () => {
    const [sender, contact] = await createContactPair();
    recipient = contact;
    await deliverText(sender, recipient, 'earlier');
    recipient.adapters.faults.failOperations(/COMMIT/, new Error('database or disk is full'));
    const pause = recipient.adapters.faults.pauseOperation(/insert into "messages"/);
    await sender.services.messaging.sendText(recipient.accountId, 'later');
    const resumeInsert = await pause;
    resumeInsert();
  });

  it('is reported, and leaves the earlier data intact', async () => {
    expect(await listTexts(recipient)).toEqual(['earlier']);
    expect(recipient.services.database.store.getState().isWriteFailing).toBe(true);
  });

  it('does not acknowledge the envelope, so it arrives again at the next launch', async () => {
    await waitUntil(() => recipient.services.database.store.getState().isWriteFailing);
    await recipient.services.connection.subscribePresence([]);

    await recipient.launchApp();

    await expect.poll(() => listTexts(recipient)).toEqual(['earlier', 'later']);
  });

  it('stores the message once there is space', async () => {
    await listTexts(recipient);

    recipient.adapters.faults.clearFaults();

    await expect
      .poll(() => {
        recipient.clock.advanceTime(MAX_RETRY_DELAY_MS);
        return listTexts(recipient);
      })
      .toEqual(['earlier', 'later']);
  });
});
