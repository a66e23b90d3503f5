import {
  LINK_IDLE_TIMEOUT_MS,
  LIVE_LOCATION_UPDATE_INTERVAL_MS,
  MAX_TEXT_LENGTH,
} from '@alcove/protocol';
import fc from 'fast-check';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import {
  deliverText,
  listMessages,
  listTexts,
  sendText,
  waitForStatus,
  waitForText,
} from '../harness/chat';
import {
  grantLocationPermission,
  MOVED_POSITION,
  startLiveShare,
  waitForUpdate,
} from '../location/live-share';
import { findSecrets } from '../secret-scan/find-secrets';
import {
  countRelayRequests,
  createNearbyPair,
  leaveRangeAtPacket,
  listNearbyAccountIds,
  setTransportMode,
} from './nearby';

const harness = setUpHarness();

describe('with the server stopped and a radio that disconnects at random', () => {
  // Long enough to outlast every scheduled disconnection.
  const TEXTS = Array.from({ length: 8 }, (_, index) => `${index}`.repeat(MAX_TEXT_LENGTH));
  const CLOCK_STEP_MS = 500;

  async function listIncomingTexts(client: TestClient, peer: TestClient) {
    return (await listMessages(client, peer.accountId)).flatMap(({ content, direction }) =>
      content.kind === 'text' && direction === 'incoming' ? content.text : [],
    );
  }

  async function countDelivered(client: TestClient, peer: TestClient) {
    const messages = await listMessages(client, peer.accountId);
    return messages.filter(
      ({ direction, status }) => direction === 'outgoing' && status === 'delivered',
    ).length;
  }

  it.each([23, 517])('a first session delivers once each and in order at MTU %i', async (mtu) => {
    const [first, second] = await harness.createContactPair();
    await harness.getServer().stopServer();
    onTestFinished(() => harness.getServer().restartServer());
    const controllers = [first, second].map(({ adapters }) => adapters.bluetoothRadio.controller);
    controllers.forEach((controller, index) => {
      controller.mtu = mtu;
      controller.disconnectionSchedule = fc.sample(fc.noBias(fc.nat(16_000)), {
        seed: mtu + index,
        numRuns: 5,
      });
    });
    await setTransportMode(first, 'bluetoothOnly');
    await setTransportMode(second, 'preferBluetooth');

    for (const text of TEXTS) {
      await Promise.all([sendText(first, second, text), sendText(second, first, text)]);
    }

    await waitUntil(async () => {
      for (const { clock } of [first, second]) clock.advanceTime(CLOCK_STEP_MS);
      const counts = [await countDelivered(first, second), await countDelivered(second, first)];
      return counts.every((count) => count === TEXTS.length);
    });
    expect(await listIncomingTexts(first, second)).toEqual(TEXTS);
    expect(await listIncomingTexts(second, first)).toEqual(TEXTS);
    expect(controllers.flatMap(({ disconnectionSchedule }) => disconnectionSchedule)).toEqual([]);
  });
});

describe('a peer that leaves in the middle of a message', () => {
  it('receives it once on returning', async () => {
    const [sender, recipient] = await createNearbyPair(harness);
    await deliverText(sender, recipient, 'first');
    const longText = '報'.repeat(MAX_TEXT_LENGTH);
    leaveRangeAtPacket(sender, 30);
    await sendText(sender, recipient, longText);
    await waitUntil(() => listNearbyAccountIds(sender).length === 0);
    await waitForStatus(sender, recipient.accountId, 'queued');

    sender.adapters.bluetoothRadio.controller.setInRange(true);

    await waitForStatus(sender, recipient.accountId, 'delivered');
    expect(await listTexts(recipient, sender.accountId)).toEqual(['first', longText]);
  });
});

describe('between two linked phones that are also online', () => {
  let sender: TestClient;
  let recipient: TestClient;

  beforeAll(async () => {
    [sender, recipient] = await createNearbyPair(harness);
  });

  /** Resolves with the result of `action`, which must not involve the relay. */
  async function runWithoutRelay<Result>(action: () => Promise<Result>): Promise<Result> {
    const requestCounts = [sender, recipient].map(countRelayRequests);
    const result = await action();
    expect([sender, recipient].map(countRelayRequests)).toEqual(requestCounts);
    return result;
  }

  it('a message uses Bluetooth alone', async () => {
    await runWithoutRelay(() => deliverText(sender, recipient, 'hello'));

    expect(await waitForText(recipient, sender.accountId, 'hello')).toMatchObject({
      transport: 'bluetooth',
    });
  });

  it('the radio carries no account or device id in the clear', async () => {
    await deliverText(sender, recipient, 'anonymous');

    const ids = [sender, recipient].flatMap(({ accountId, deviceId }) => [accountId, deviceId]);
    const secrets = ids.map((id) => ({ name: id, value: Buffer.from(id, 'hex') }));
    const traffic = Buffer.concat(sender.adapters.bluetoothRadio.controller.readTraffic());
    expect(traffic).not.toHaveLength(0);
    expect(findSecrets(secrets, [traffic])).toEqual([]);
  });

  it('a read receipt returns over Bluetooth', async () => {
    await deliverText(sender, recipient, 'unread');

    await runWithoutRelay(async () => {
      await recipient.services.messaging.markConversationRead(sender.accountId);
      await waitForStatus(sender, recipient.accountId, 'read');
    });
  });

  it('a message that the recipient cannot decrypt is sent again', async () => {
    await deliverText(sender, recipient, 'before the loss');
    await recipient.executeSql('DELETE FROM sessions');

    await runWithoutRelay(() => deliverText(sender, recipient, 'after the loss'));

    expect(await listTexts(recipient, sender.accountId)).toContain('after the loss');
  });

  it('a live location is updated over Bluetooth', async () => {
    grantLocationPermission(sender.adapters);

    const { position } = await runWithoutRelay(async () => {
      await startLiveShare(sender, recipient);
      sender.adapters.geolocationService.position = MOVED_POSITION;
      sender.clock.advanceTime(LIVE_LOCATION_UPDATE_INTERVAL_MS);
      return waitForUpdate(recipient, sender.accountId, 1);
    });

    expect(position).toEqual(MOVED_POSITION);
  });

  it('a verification reaches matching digits over Bluetooth', async () => {
    const waitForDigits = ({ services }: TestClient) =>
      waitUntil(() => {
        const state = services.verification.store.getState().run?.store.getState();
        return state?.status === 'comparing' && state.digits;
      });

    const [senderDigits, recipientDigits] = await runWithoutRelay(() => {
      sender.services.verification.startRun(recipient.accountId);
      recipient.services.verification.startRun(sender.accountId);
      return Promise.all([sender, recipient].map(waitForDigits));
    });

    expect(senderDigits).toBe(recipientDigits);
  });

  it('an envelope in the name of another device closes its link', async () => {
    const envelope = {
      to: recipient.deviceId,
      fromDevice: 'f'.repeat(32),
      type: 'message',
      nonce: 'c'.repeat(24),
      ciphertext: new Uint8Array(1),
    } as const;

    const status = sender.services.bluetooth.transport.sendEnvelope(envelope);

    await expect.poll(() => recipient.readLog()).toContain('bluetooth.exchangeFrames: LinkError');
    sender.clock.advanceTime(2 * LINK_IDLE_TIMEOUT_MS);
    expect(await status).toBe('retry');
  });
});
