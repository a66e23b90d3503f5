import type { TransportMode } from '../../src/delivery/route';
import type { BluetoothStatus } from '../../src/features/bluetooth/bluetooth-status';
import { waitUntil, type Harness, type TestClient } from '../harness';
import { selectTransportMode } from '../harness/chat';

export async function setTransportMode(
  client: TestClient,
  transportMode: TransportMode,
): Promise<void> {
  await selectTransportMode(client, transportMode);
  await client.services.bluetooth.requestPermission();
}

export function getBluetoothStatus(client: TestClient): BluetoothStatus {
  return client.services.bluetooth.store.getState().status;
}

export function listNearbyAccountIds(client: TestClient): string[] {
  return client.services.bluetooth.store.getState().nearbyAccountIds;
}

export async function waitForLink(first: TestClient, second: TestClient): Promise<void> {
  await waitUntil(
    () =>
      listNearbyAccountIds(first).includes(second.accountId) &&
      listNearbyAccountIds(second).includes(first.accountId),
  );
}

export async function linkClients(
  first: TestClient,
  second: TestClient,
  transportMode: TransportMode = 'bluetoothOnly',
): Promise<void> {
  await setTransportMode(first, transportMode);
  await setTransportMode(second, transportMode);
  await waitForLink(first, second);
}

/** Two linked contacts that have no session yet. */
export async function createNearbyPair(
  harness: Harness,
  transportMode?: TransportMode,
): Promise<[TestClient, TestClient]> {
  const pair = await harness.createContactPair();
  await linkClients(...pair, transportMode);
  return pair;
}

/** Moves `client` out of range just before it sends the packet with that index, counted from now. */
export function leaveRangeAtPacket(client: TestClient, packetIndex: number): void {
  const { controller } = client.adapters.bluetoothRadio;
  let packetCount = 0;
  controller.events.on('beforePacket', () => {
    if (packetCount === packetIndex) controller.setInRange(false);
    packetCount += 1;
  });
}

/** Counts envelopes and HTTP requests. Device lists are fetched whether or not a message is sent. */
export function countRelayRequests(client: TestClient): number {
  const traffic = Buffer.concat(client.readTraffic()).toString('latin1');
  return traffic.match(/(GET|POST|PUT) \/(?!devices)|"envelope"/g)?.length ?? 0;
}
