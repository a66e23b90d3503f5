import { MINUTE_MS } from '@alcove/protocol';
import { describe, expect, it } from 'vitest';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { addMutualContacts, deliverText, sendText, waitForText } from '../harness/chat';
import {
  createNearbyPair,
  getBluetoothStatus,
  linkClients,
  listNearbyAccountIds,
  setTransportMode,
  waitForLink,
} from './nearby';

const harness = setUpHarness();

const IDLE_RADIO = { isScanning: false, isAdvertising: false, hasForegroundTask: false };
const ACTIVE_RADIO = { isScanning: true, isAdvertising: true, hasForegroundTask: true };

function getRadioActivity({ adapters: { bluetoothRadio, foregroundService } }: TestClient) {
  return {
    isScanning: bluetoothRadio.manager.isScanning(),
    isAdvertising: bluetoothRadio.peripheral.isAdvertising(),
    hasForegroundTask: foregroundService.tasks.has('bluetooth'),
  };
}

async function startRadio(client: TestClient) {
  await setTransportMode(client, 'bluetoothOnly');
  await expect.poll(() => getRadioActivity(client)).toEqual(ACTIVE_RADIO);
}

async function listKeyedDeviceIds(client: TestClient) {
  return (await client.executeSql('SELECT device_id FROM discovery_keys')).flat();
}

describe('the radio', () => {
  it('is not touched before consent, even with the permission', async () => {
    const client = await harness.createRegisteredClient();

    await client.services.bluetooth.requestPermission();

    expect(client.adapters.bluetoothRadio.manager.isConstructed).toBe(false);
    expect(getRadioActivity(client)).toEqual(IDLE_RADIO);
  });

  it('is not touched until the permission is granted in the system settings', async () => {
    const client = await harness.createRegisteredClient();
    const { appState, bluetoothRadio, permissions } = client.adapters;
    permissions.setPromptResult('bluetooth', 'blocked');
    await setTransportMode(client, 'preferBluetooth');
    expect(getBluetoothStatus(client)).toBe('permissionDenied');
    expect(bluetoothRadio.manager.isConstructed).toBe(false);

    appState.setStatus('background');
    permissions.setStatus('bluetooth', 'granted');
    appState.setStatus('active');

    await expect.poll(() => getRadioActivity(client)).toEqual(ACTIVE_RADIO);
  });

  it.each<[string, (client: TestClient) => Promise<void>]>([
    ['in Internet only mode', (client) => setTransportMode(client, 'internetOnly')],
    ['at sign-out', (client) => client.lifecycle.signOut()],
  ])('stops %s', async (_name, action) => {
    const client = await harness.createRegisteredClient();
    await startRadio(client);

    await action(client);

    expect(getRadioActivity(client)).toEqual(IDLE_RADIO);
  });

  it('reports a failed scan, and tries again', async () => {
    const client = await harness.createRegisteredClient();
    const { manager } = client.adapters.bluetoothRadio;
    manager.scanError = new Error('Location services are disabled');
    await setTransportMode(client, 'preferBluetooth');
    await waitUntil(() => getBluetoothStatus(client) === 'scanFailed');
    manager.scanError = null;

    client.clock.advanceTime(MINUTE_MS);

    expect(getRadioActivity(client)).toEqual(ACTIVE_RADIO);
  });

  it('reports that Bluetooth is off, and sends the waiting message once it is on', async () => {
    const [sender, recipient] = await createNearbyPair(harness);
    const { controller } = sender.adapters.bluetoothRadio;
    controller.setPoweredOn(false);
    await sendText(sender, recipient, 'hello');
    expect(getBluetoothStatus(sender)).toBe('poweredOff');

    controller.setPoweredOn(true);

    expect(await waitForText(recipient, sender.accountId, 'hello')).toMatchObject({
      transport: 'bluetooth',
    });
  });
});

describe('known peers', () => {
  it('exclude a contact from the moment of a block', async () => {
    const [client, contact] = await createNearbyPair(harness);

    await client.services.contacts.setBlocked(contact.accountId, true);

    await expect.poll(() => listNearbyAccountIds(client)).toEqual([]);
  });

  it('exclude an unknown sender until the user writes back', async () => {
    const [sender, recipient] = await Promise.all([
      harness.createTestClient(),
      harness.createTestClient(),
    ]);
    await sender.services.contacts.addContactByNumber(recipient.phoneE164);
    await deliverText(sender, recipient, 'hello');
    await Promise.all([startRadio(sender), startRadio(recipient)]);
    expect(await listKeyedDeviceIds(recipient)).toEqual([]);

    await sendText(recipient, sender, 'reply');

    await waitForLink(sender, recipient);
  });

  it('link with the new identity alone after signing out and in again', async () => {
    const [client, contact] = await createNearbyPair(harness);
    const deviceIds = [client.deviceId];
    await client.lifecycle.signOut();
    await client.lifecycle.startApp();
    await client.signUp();
    deviceIds.push(client.deviceId);
    expect(getBluetoothStatus(client)).toBe('disabled');
    await addMutualContacts(client, contact);

    await linkClients(client, contact);

    await expect
      .poll(() => deviceIds.map(contact.services.bluetooth.transport.isReachable))
      .toEqual([false, true]);
  });
});
