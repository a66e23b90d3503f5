import { DAY_MS } from '@alcove/protocol';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import {
  deliverText,
  getContact,
  listTexts,
  markVerified,
  waitForBadge,
  waitForText,
} from '../harness/chat';
import { waitForDelivery } from './wait-for-delivery';

const { advanceTime, createContactPair, createRegisteredClient, createTestClient, getServer } =
  setUpHarness();

function getOwnDevices(client: TestClient) {
  return client.services.ownDevices.watchDevices().getValue();
}

async function confirmDevice(client: TestClient, otherDevice: TestClient): Promise<void> {
  await client.services.devices.refreshDeviceList(client.accountId);
  await client.services.ownDevices.confirmDevice(otherDevice.keys.identity.fingerprint);
}

async function createFirstDevice(): Promise<TestClient> {
  const client = await createRegisteredClient();
  await client.services.devices.refreshDeviceList(client.accountId);
  return client;
}

describe('a second device', () => {
  it('is asked to review the first one after sign-in', async () => {
    const firstDevice = await createFirstDevice();

    const newDevice = await createRegisteredClient({ phoneE164: firstDevice.phoneE164 });

    await expect.poll(newDevice.services.ownDevices.store.getState).toEqual({ isReviewDue: true });
    expect(firstDevice.services.ownDevices.store.getState()).toEqual({ isReviewDue: false });
  });

  it('raises a notification on a phone whose app is in the background', async () => {
    const firstDevice = await createFirstDevice();
    const { appState, localNotifications, permissions } = firstDevice.adapters;
    permissions.setStatus('notifications', 'granted');
    appState.setStatus('background');

    await createRegisteredClient({ phoneE164: firstDevice.phoneE164 });

    await expect
      .poll(localNotifications.store.getState)
      .toMatchObject({ newDeviceTitle: 'A new device signed in with your number' });
  });

  it('loses its queued payloads with its confirmation, even if the relay goes on listing it', async () => {
    const firstDevice = await createFirstDevice();
    const newDevice = await createRegisteredClient({ phoneE164: firstDevice.phoneE164 });
    newDevice.killApp();
    await firstDevice.services.profile.saveProfile({ displayName: 'Owner' });
    await confirmDevice(firstDevice, newDevice);
    const entrySql = 'SELECT device_id FROM outbox_entries';
    expect(await firstDevice.executeSql(entrySql)).toEqual([[newDevice.deviceId]]);

    await markVerified(firstDevice, firstDevice);

    expect(await firstDevice.executeSql(entrySql)).toEqual([]);
  });

  it('is unconfirmed if the relay lists it again after its removal', async () => {
    const firstDevice = await createFirstDevice();
    const newDevice = await createRegisteredClient({ phoneE164: firstDevice.phoneE164 });
    const { deviceId: id, fingerprint } = newDevice.keys.identity;
    await confirmDevice(firstDevice, newDevice);
    await firstDevice.services.ownDevices.removeDevice({ id, fingerprint });

    await getServer().executeSql('UPDATE devices SET removed_at = NULL WHERE id = $1', [id]);
    await firstDevice.services.devices.refreshDeviceList(firstDevice.accountId);

    expect(await getOwnDevices(firstDevice)).toMatchObject({
      confirmed: [],
      unconfirmed: [{ id }],
    });
  });
});

describe('an account with several devices', () => {
  let sender: TestClient;
  let contact: TestClient;
  /** It and `sender` have confirmed each other. */
  let confirmedDevice: TestClient;
  /** It has confirmed `sender`, which has not confirmed it. */
  let unconfirmedDevice: TestClient;

  beforeAll(async () => {
    [sender, contact] = await createContactPair();
    confirmedDevice = await createTestClient({ phoneE164: sender.phoneE164 });
    unconfirmedDevice = await createTestClient({ phoneE164: sender.phoneE164 });
    await confirmDevice(sender, confirmedDevice);
    await confirmDevice(confirmedDevice, sender);
    await confirmDevice(unconfirmedDevice, sender);
    await contact.services.devices.refreshDeviceList(sender.accountId);
  });

  it("receives a contact's message on each of them", async () => {
    await deliverText(contact, sender, 'to all');

    for (const device of [sender, confirmedDevice, unconfirmedDevice]) {
      await expect.poll(() => listTexts(device, contact.accountId)).toContain('to all');
    }
  });

  it('copies a sent message only to a confirmed device', async () => {
    await deliverText(sender, contact, 'copied');

    await waitForDelivery(getServer(), sender);

    const copy = await waitForText(confirmedDevice, contact.accountId, 'copied');
    expect(copy.direction).toBe('outgoing');
    expect(await listTexts(unconfirmedDevice, contact.accountId)).not.toContain('copied');
  });

  it('refuses a copy from an unconfirmed device', async () => {
    await deliverText(unconfirmedDevice, contact, 'forged');

    await waitForDelivery(getServer(), unconfirmedDevice);

    expect(await listTexts(sender, contact.accountId)).not.toContain('forged');
  });
});

describe('a device unused for 31 days', () => {
  it('no longer keeps its owner unverified', async () => {
    const [user, contact] = await createContactPair();
    await markVerified(user, contact);
    const unusedDevice = await createRegisteredClient({ phoneE164: contact.phoneE164 });
    await waitForBadge(user, contact, 'keyChanged');
    await unusedDevice.goOffline();

    await retireDevice(user, unusedDevice);

    await expect.poll(() => getContact(user, contact)).toMatchObject({ badgeState: 'verified' });
  });

  it('is active again, with its keys and history, when it returns', async () => {
    const [user, contact] = await createContactPair();
    await markVerified(user, contact);
    await deliverText(user, contact, 'before');
    await contact.goOffline();
    await retireDevice(user, contact);

    await contact.goOnline();
    await waitUntil(async () => (await getListedStatus(user, contact)) === 'active');
    await deliverText(user, contact, 'after');

    expect(await listTexts(contact, user.accountId)).toEqual(['before', 'after']);
    expect(await getContact(user, contact)).toMatchObject({ badgeState: 'verified' });
  });

  async function getListedStatus(observer: TestClient, device: TestClient) {
    const { devices } = await observer.services.contacts.watchKeys(device.accountId).getValue();
    return devices.find(({ id }) => id === device.deviceId)?.status;
  }

  async function retireDevice(observer: TestClient, offlineDevice: TestClient): Promise<void> {
    // This round trip lets the relay record the disconnection before its clock moves.
    await observer.services.devices.refreshDeviceList(offlineDevice.accountId);
    await advanceTime(31 * DAY_MS);
    await observer.goOnline();
    await waitUntil(async () => (await getListedStatus(observer, offlineDevice)) === 'retired');
  }
});
