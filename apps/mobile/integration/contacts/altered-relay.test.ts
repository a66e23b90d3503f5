// Each test changes rows in the relay's database, as its operator or an intruder could.
import { describe, expect, it } from 'vitest';
import { InvalidDeviceListError } from '../../src/devices/device-lists';
import { setUpHarness, type TestClient } from '../harness';
import {
  addMutualContacts,
  getContact,
  listMessages,
  markVerified,
  sendText,
  waitForStatus,
  waitForText,
} from '../harness/chat';
import {
  confirmCodes,
  getRun,
  getRunState,
  tapClients,
  waitForRunStatus,
} from './verification-steps';
import { waitForDelivery } from './wait-for-delivery';

const { createContactPair, createRegisteredClient, createTestClient, getServer } = setUpHarness();

async function createVerifiedPair(): Promise<[TestClient, TestClient]> {
  const [user, contact] = await createContactPair();
  await markVerified(user, contact);
  return [user, contact];
}

async function getSafetyNumber(client: TestClient, peer: TestClient): Promise<string | null> {
  await client.services.devices.refreshDeviceList(peer.accountId);
  return (await client.services.contacts.watchKeys(peer.accountId).getValue()).safetyNumber;
}

async function moveDevice(device: TestClient, accountId: string): Promise<void> {
  await getServer().executeSql('UPDATE devices SET account_id = $1 WHERE id = $2', [
    accountId,
    device.deviceId,
  ]);
}

describe('substituted keys', () => {
  it("are refused under the verified device's id", async () => {
    const [user, contact] = await createVerifiedPair();
    await getServer().executeSql('UPDATE devices SET identity_public_key = $1 WHERE id = $2', [
      user.keys.identity.publicKeys.identityPublicKey,
      contact.deviceId,
    ]);

    const refresh = user.services.devices.refreshDeviceList(contact.accountId);

    await expect(refresh).rejects.toThrow(InvalidDeviceListError);
    const { devices } = await user.services.contacts.watchKeys(contact.accountId).getValue();
    expect(devices).toMatchObject([{ fingerprint: contact.keys.identity.fingerprint }]);
  });

  it('turn the badge red under another id', async () => {
    const [user, contact] = await createVerifiedPair();
    const intruder = await createRegisteredClient();
    await moveDevice(intruder, contact.accountId);
    await moveDevice(contact, intruder.accountId);

    await user.services.devices.refreshDeviceList(contact.accountId);

    expect(await getContact(user, contact)).toMatchObject({ badgeState: 'keyChanged' });
  });

  it('fail at the tap even if both users overlook that the codes differ', async () => {
    const first = await createTestClient({ operatingSystem: 'android' });
    const second = await createTestClient({ operatingSystem: 'ios' });
    const falseFirst = await createTestClient({
      phoneE164: first.phoneE164,
      operatingSystem: 'android',
    });
    const falseSecond = await createTestClient({
      phoneE164: second.phoneE164,
      operatingSystem: 'ios',
    });
    await addMutualContacts(first, falseSecond);
    await addMutualContacts(second, falseFirst);
    await confirmCodes(first, falseSecond);
    await waitForDelivery(getServer(), first, falseSecond);
    await confirmCodes(second, falseFirst);

    await tapClients(first, second);

    await waitForRunStatus([first, second], 'failed');
    for (const client of [first, second]) {
      getRun(client).finishWithoutTap();
      expect(getRunState(client)).toEqual({ status: 'failed', reason: 'mismatch' });
    }
    expect(await getContact(first, second)).toMatchObject({ badgeState: 'pending' });
  });
});

describe('an added device', () => {
  it('turns the badge red and changes the safety number', async () => {
    const [user, contact] = await createVerifiedPair();
    const safetyNumber = await getSafetyNumber(contact, user);
    expect(await getSafetyNumber(user, contact)).toBe(safetyNumber);

    await moveDevice(await createRegisteredClient(), contact.accountId);

    expect(await getSafetyNumber(user, contact)).not.toBe(safetyNumber);
    expect(await getContact(user, contact)).toMatchObject({ badgeState: 'keyChanged' });
  });
});

describe('a device hidden as retired', () => {
  it('has its message marked as unverified', async () => {
    const [user, contact] = await createVerifiedPair();
    await user.goOffline();
    const hiddenDevice = await createTestClient({ phoneE164: contact.phoneE164 });
    await sendText(hiddenDevice, user, 'from a hidden device');
    await waitForStatus(hiddenDevice, user.accountId, 'sent');
    await getServer().executeSql('UPDATE devices SET removed_at = created_at WHERE id = $1', [
      hiddenDevice.deviceId,
    ]);

    await user.goOnline();

    const message = await waitForText(user, contact.accountId, 'from a hidden device');
    expect(message.isFromUnverifiedKey).toBe(true);
  });
});

describe('a replayed envelope', () => {
  it('adds nothing to the chat', async () => {
    const [user, contact] = await createVerifiedPair();
    await user.goOffline();
    await sendText(contact, user, 'once');
    await waitForStatus(contact, user.accountId, 'sent');
    await getServer().executeSql('CREATE TABLE recorded_envelopes AS SELECT * FROM envelopes');
    await user.goOnline();
    await waitForDelivery(getServer(), contact);
    await user.goOffline();

    await getServer().executeSql(
      'INSERT INTO envelopes SELECT * FROM recorded_envelopes WHERE to_device = $1',
      [user.deviceId],
    );
    await user.goOnline();
    await waitForDelivery(getServer(), contact);

    expect(await listMessages(user, contact.accountId)).toMatchObject([
      { content: { text: 'once' } },
    ]);
  });
});
