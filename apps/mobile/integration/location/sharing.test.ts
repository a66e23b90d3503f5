import { HOUR_MS, LIVE_LOCATION_UPDATE_INTERVAL_MS, MINUTE_MS } from '@alcove/protocol';
import { describe, expect, it } from 'vitest';
import { INITIAL_POSITION } from '../../dev/fakes/fake-geolocation-service';
import { hasEnded } from '../../src/features/location/live-locations';
import { POSITION_INTERVAL_MS } from '../../src/platform/geolocation';
import { waitUntil, type TestClient } from '../harness';
import { deliverText, listMessages, markVerified, waitForStatus } from '../harness/chat';
import {
  findLiveLocation,
  isTracking,
  MOVED_POSITION,
  setUpLocationHarness,
  startLiveShare,
  waitForStop,
  waitForUpdate,
} from './live-share';

const { advanceTime, createContactPair, createTestClient } = setUpLocationHarness();

it('delivers a current location', async () => {
  const [sender, recipient] = await createContactPair();

  await sender.services.location.sendLocation(recipient.accountId, MOVED_POSITION);

  await waitForStatus(sender, recipient.accountId, 'delivered');
  expect(await listMessages(recipient, sender.accountId)).toMatchObject([
    { content: { kind: 'location', position: MOVED_POSITION } },
  ]);
});

describe('a live share', () => {
  it('sends the next position after 30 seconds, from the background', async () => {
    const [sender, recipient] = await createContactPair();
    await startLiveShare(sender, recipient);
    sender.adapters.appState.setStatus('background');
    sender.adapters.geolocationService.position = MOVED_POSITION;

    await advanceTime(LIVE_LOCATION_UPDATE_INTERVAL_MS);

    expect((await waitForUpdate(recipient, sender.accountId, 1)).position).toEqual(MOVED_POSITION);
    expect(sender.adapters.foregroundService.tasks).toContain('location');
  });

  it('continues after a restart', async () => {
    const [sender, recipient] = await createContactPair();
    await startLiveShare(sender, recipient);
    sender.killApp();
    await advanceTime(MINUTE_MS);

    await sender.launchApp(({ geolocationService }) => {
      geolocationService.position = MOVED_POSITION;
    });

    expect((await waitForUpdate(recipient, sender.accountId, 2)).position).toEqual(MOVED_POSITION);
  });

  it('does not repeat an old position while location is off', async () => {
    const [sender, recipient] = await createContactPair();
    await startLiveShare(sender, recipient);
    sender.adapters.geolocationService.isLocationEnabled = false;

    await advanceTime(MINUTE_MS);

    await deliverText(sender, recipient, 'queued behind any update');
    expect(await findLiveLocation(recipient, sender.accountId)).toMatchObject({ updateIndex: 0 });
  });

  it('replaces the running share of its conversation', async () => {
    const [sender, recipient] = await createContactPair();
    const { location } = sender.services;
    await startLiveShare(sender, recipient);

    await location.startLiveShare({ conversationId: recipient.accountId, durationMs: 8 * HOUR_MS });

    expect(await location.watchOutgoingShares().getValue()).toMatchObject([
      { expiresAt: sender.clock.getTime() + 8 * HOUR_MS },
    ]);
  });

  it('is refused above 24 hours, and stores nothing', async () => {
    const [sender, recipient] = await createContactPair();
    const request = { conversationId: recipient.accountId, durationMs: 24 * HOUR_MS + 1 };

    await expect(sender.services.location.startLiveShare(request)).rejects.toThrow('durationMs');

    expect(await listMessages(sender, recipient.accountId)).toEqual([]);
  });

  it("updates the user's other confirmed device", async () => {
    const [sender, recipient] = await createContactPair();
    const secondDevice = await createTestClient({ phoneE164: sender.phoneE164 });
    await markVerified(sender, sender, secondDevice);
    await markVerified(secondDevice, sender, secondDevice);
    await startLiveShare(sender, recipient);
    await waitUntil(() => findLiveLocation(secondDevice, recipient.accountId));

    await advanceTime(LIVE_LOCATION_UPDATE_INTERVAL_MS);

    expect((await waitForUpdate(secondDevice, recipient.accountId, 1)).position).toEqual(
      INITIAL_POSITION,
    );
  });
});

describe('the end of a live share', () => {
  const STOP_CAUSES: Record<
    string,
    (sender: TestClient, recipientId: string) => Promise<void> | void
  > = {
    'taps Stop': ({ services }, recipientId) => services.location.stopLiveShares(recipientId),
    'deletes the chat': ({ services }, recipientId) =>
      services.conversations.deleteConversation(recipientId),
    'signs out': ({ lifecycle }) => lifecycle.signOut(),
    'revokes the permission'({ adapters }) {
      adapters.appState.setStatus('background');
      adapters.permissions.setStatus('location', 'blocked');
      adapters.appState.setStatus('active');
    },
  };

  it.each(Object.entries(STOP_CAUSES))(
    'reaches both phones when the sender %s',
    async (_cause, stopShare) => {
      const [sender, recipient] = await createContactPair();
      const senderId = sender.accountId;
      await startLiveShare(sender, recipient);

      await stopShare(sender, recipient.accountId);

      await waitForStop(recipient, senderId);
      await expect.poll(() => isTracking(sender)).toBe(false);
    },
  );

  it('follows when the sender blocks the recipient', async () => {
    const [sender, recipient] = await createContactPair();
    await startLiveShare(sender, recipient);

    await sender.services.contacts.setBlocked(recipient.accountId, true);

    await expect.poll(sender.services.location.watchOutgoingShares().getValue).toEqual([]);
  });

  it('sends no position when the phone has slept past the expiry', async () => {
    const [sender, recipient] = await createContactPair();
    await startLiveShare(sender, recipient);
    sender.adapters.geolocationService.position = MOVED_POSITION;

    sender.clock.simulateSleep(HOUR_MS);
    sender.clock.advanceTime(POSITION_INTERVAL_MS);

    await waitUntil(() => !isTracking(sender));
    await deliverText(sender, recipient, 'queued behind any update');
    expect(await findLiveLocation(recipient, sender.accountId)).toMatchObject({
      position: INITIAL_POSITION,
    });
  });

  it("comes at the expiry by the recipient's own clock", async () => {
    const [sender, recipient] = await createContactPair();
    const startTime = Math.min(sender.clock.getTime(), recipient.clock.getTime());

    await startLiveShare(sender, recipient);

    const liveLocation = await waitForUpdate(recipient, sender.accountId, 0);
    expect(hasEnded(liveLocation, startTime + HOUR_MS - 1)).toBe(false);
    expect(hasEnded(liveLocation, startTime + HOUR_MS)).toBe(true);
  });

  it('withdraws a position that was queued offline', async () => {
    const [sender, recipient] = await createContactPair();
    await startLiveShare(sender, recipient);
    await sender.goOffline();
    await advanceTime(LIVE_LOCATION_UPDATE_INTERVAL_MS);
    await waitForUpdate(sender, recipient.accountId, 1);

    await sender.services.location.stopLiveShares();
    await sender.goOnline();

    expect(await waitForStop(recipient, sender.accountId)).toMatchObject({ updateIndex: 0 });
  });

  it('reveals no position of a share that started and stopped offline', async () => {
    const [sender, recipient] = await createContactPair();
    const { location } = sender.services;
    await sender.goOffline();
    await location.startLiveShare({ conversationId: recipient.accountId, durationMs: HOUR_MS });
    await waitUntil(() => isTracking(sender));

    await location.stopLiveShares();
    await sender.goOnline();

    expect(await waitForStop(recipient, sender.accountId)).toMatchObject({ position: null });
  });
});
