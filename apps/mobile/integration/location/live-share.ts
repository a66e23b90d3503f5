import { HOUR_MS, type Payload, type Position } from '@alcove/protocol';
import type { FakeAdapters } from '../../dev/fakes/fake-adapters';
import type { LiveLocation } from '../../src/database/schema/location';
import { INTERNET_ROUTE } from '../../src/delivery/route';
import { setUpHarness, waitUntil, type Harness, type TestClient } from '../harness';
import { listMessages, sendText, waitForText } from '../harness/chat';

export const MOVED_POSITION: Position = {
  latitude: 45.464211,
  longitude: 9.191383,
  accuracyMeters: 8,
};

export function grantLocationPermission({ permissions }: FakeAdapters): void {
  permissions.setStatus('location', 'granted');
}

/** A harness whose contact pairs have the location permission at every launch. */
export function setUpLocationHarness(): Harness {
  const harness = setUpHarness();
  return {
    ...harness,
    createContactPair: (options) =>
      harness.createContactPair({ ...options, prepareAdapters: grantLocationPermission }),
  };
}

/** The state of the latest live location that `client` has in a conversation. */
export async function findLiveLocation(
  client: TestClient,
  conversationId: string,
): Promise<LiveLocation | null> {
  const messages = await listMessages(client, conversationId);
  const message = messages.filter(({ content }) => content.kind === 'liveLocation').at(-1);
  return message ? client.services.location.watchLiveLocation(message.sequence).getValue() : null;
}

function waitForLiveLocation(
  client: TestClient,
  conversationId: string,
  condition: (liveLocation: LiveLocation) => boolean,
): Promise<LiveLocation> {
  return waitUntil(async () => {
    const liveLocation = await findLiveLocation(client, conversationId);
    return liveLocation && condition(liveLocation) && liveLocation;
  });
}

export function waitForUpdate(
  client: TestClient,
  conversationId: string,
  updateIndex: number,
): Promise<LiveLocation> {
  return waitForLiveLocation(client, conversationId, (share) => share.updateIndex === updateIndex);
}

export function waitForStop(client: TestClient, conversationId: string): Promise<LiveLocation> {
  return waitForLiveLocation(client, conversationId, ({ stoppedAt }) => stoppedAt !== null);
}

/** Starts a share of one hour, waits for its first position to arrive, and returns its id. */
export async function startLiveShare(sender: TestClient, recipient: TestClient): Promise<string> {
  const { location } = sender.services;
  await location.startLiveShare({ conversationId: recipient.accountId, durationMs: HOUR_MS });
  await waitForUpdate(recipient, sender.accountId, 0);
  const shares = await location.watchOutgoingShares().getValue();
  const share = shares.find(({ conversationId }) => conversationId === recipient.accountId);
  if (!share) throw new Error('the share ended after its first update');
  return share.id;
}

/** Bypasses the location service, and resolves when the recipient has processed `payload`. */
export async function deliverPayload(
  sender: TestClient,
  recipient: TestClient,
  payload: Payload,
): Promise<void> {
  const { database, outbox } = sender.services;
  const to = { accountIds: [recipient.accountId] };
  const payloadId = await database.runTransaction((transaction) =>
    outbox.enqueuePayload(transaction, { to, type: 'transient', route: INTERNET_ROUTE, payload }),
  );
  await sendText(sender, recipient, `queued behind ${payloadId}`);
  await waitForText(recipient, sender.accountId, `queued behind ${payloadId}`);
}

/** Whether the app holds the system's location updates or their foreground service. */
export function isTracking({ adapters }: TestClient): boolean {
  return (
    adapters.geolocationService.watches.size > 0 || adapters.foregroundService.tasks.has('location')
  );
}
