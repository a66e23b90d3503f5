import { DAY_MS, MAX_RESEND_COUNT, SESSION_RECOVERY_INTERVAL_MS } from '@alcove/protocol';
import { describe, expect, it } from 'vitest';
import { findDevice } from '../../src/devices/device-lists';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { deliverText, listNotices, listTexts, sendText, waitForStatus } from '../harness/chat';

const harness = setUpHarness();

async function listPrekeyIds(client: TestClient, kind: 'signed' | 'oneTime') {
  return (await client.executeSql('SELECT id FROM prekeys WHERE kind = ?', [kind])).flat();
}

async function relaunchAppAfterSleep(client: TestClient, durationMs: number) {
  client.clock.simulateSleep(durationMs);
  await client.launchApp();
}

describe('sessions', () => {
  it('decrypts every message when both sides start a session at once', async () => {
    const [first, second] = await harness.createContactPair();

    await Promise.all([deliverText(first, second, 'a'), deliverText(second, first, 'b')]);
    await Promise.all([deliverText(first, second, 'c'), deliverText(second, first, 'd')]);

    for (const [client, peer] of [
      [first, second],
      [second, first],
    ] as const) {
      expect((await listTexts(client, peer.accountId)).sort()).toEqual(['a', 'b', 'c', 'd']);
      expect(await listNotices(client, peer.accountId)).toEqual([]);
    }
  });

  it('recovers when the prekey was deleted before delivery', async () => {
    const [sender, recipient] = await harness.createContactPair();
    await recipient.executeSql("DELETE FROM prekeys WHERE kind = 'oneTime'");

    await deliverText(sender, recipient, 'hello');

    expect(await listTexts(recipient, sender.accountId)).toEqual(['hello']);
  });

  it('recovers a backlog with one notice when the session was lost', async () => {
    const [sender, recipient] = await harness.createContactPair();
    await deliverText(sender, recipient, '1');
    await recipient.goOffline();
    await recipient.executeSql('DELETE FROM sessions');
    for (const text of ['2', '3', '4']) await sendText(sender, recipient, text);
    await waitForStatus(sender, recipient.accountId, 'sent');

    await recipient.goOnline();

    await waitForStatus(sender, recipient.accountId, 'delivered');
    expect(await listTexts(recipient, sender.accountId)).toEqual(['1', '2', '3', '4']);
    expect(await listNotices(recipient, sender.accountId)).toEqual(['undecryptable']);
  });

  it('resends a message at most 3 times', async () => {
    const [sender, recipient] = await harness.createContactPair();
    await recipient.goOffline();
    await sendText(sender, recipient, 'hello');
    const { id } = await waitForStatus(sender, recipient.accountId, 'sent');
    const nonceSql = 'SELECT nonce FROM outbox_entries WHERE payload_id = ? AND is_sent';
    const nonces = new Set<string>();

    for (let requestCount = 0; requestCount < 6; requestCount++) {
      const nonce = String(
        await waitUntil(async () => (await sender.executeSql(nonceSql, [id]))[0]),
      );
      nonces.add(nonce);
      await sender.services.database.runTransaction(async (transaction) => {
        const device = await findDevice(transaction, recipient.deviceId);
        if (device) await sender.services.outbox.handleResendRequest(transaction, device, nonce);
      });
    }

    expect(nonces.size).toBe(1 + MAX_RESEND_COUNT);
  });
});

describe("two phones that both fail the other's handshake", () => {
  const LATER_TEXT_COUNT = 30;

  function countDecryptionFailures(client: TestClient) {
    return client.readLog().match(/envelope\.undecryptable/g)?.length ?? 0;
  }

  async function sendUndecryptableText() {
    const [sender, recipient] = await harness.createContactPair();
    for (const client of [sender, recipient]) {
      await client.executeSql("DELETE FROM prekeys WHERE kind = 'oneTime'");
    }
    await sendText(sender, recipient, 'hello');
    // The profile, the text, the sender's session reset, and its 3 resend requests.
    await waitUntil(() => countDecryptionFailures(recipient) >= 6);
    return { sender, recipient };
  }

  it('do not answer resend requests with resend requests in a loop', async () => {
    const { sender, recipient } = await sendUndecryptableText();

    for (let index = 0; index < LATER_TEXT_COUNT; index++) await sendText(sender, recipient, 'x');
    await waitUntil(() => countDecryptionFailures(recipient) >= LATER_TEXT_COUNT);

    expect(countDecryptionFailures(sender)).toBe(3);
  });

  it('recover after the recovery interval', async () => {
    const { sender, recipient } = await sendUndecryptableText();
    await harness.getServer().executeSql('DELETE FROM one_time_prekeys');

    await harness.advanceTime(SESSION_RECOVERY_INTERVAL_MS);

    await expect.poll(() => listTexts(recipient, sender.accountId)).toEqual(['hello']);
  });
});

describe('prekeys', () => {
  it('deletes a one-time prekey when it is used', async () => {
    const [sender, recipient] = await harness.createContactPair();

    await deliverText(sender, recipient, 'hello');

    expect(await listPrekeyIds(recipient, 'oneTime')).toHaveLength(19);
  });

  it('refills the relay to 20 one-time prekeys once fewer than 10 are left', async () => {
    const [owner, claimant] = await harness.createContactPair();
    for (let index = 0; index < 6; index++) {
      await claimant.services.api.claimPrekeyBundle(owner.deviceId);
      await owner.services.api.claimPrekeyBundle(owner.deviceId);
    }

    await owner.launchApp();

    await waitUntil(
      async () => (await owner.services.api.getPrekeyStatus()).oneTimePrekeyIds.length > 8,
    );
    expect((await owner.services.api.getPrekeyStatus()).oneTimePrekeyIds).toHaveLength(20);
  });

  it('publishes a new signed prekey after 7 days and keeps the old one', async () => {
    const client = await harness.createTestClient();
    const [oldId] = await listPrekeyIds(client, 'signed');

    await relaunchAppAfterSleep(client, 7 * DAY_MS);

    const newId = await waitUntil(async () => {
      const { signedPrekeyId } = await client.services.api.getPrekeyStatus();
      return signedPrekeyId !== oldId && signedPrekeyId;
    });
    expect(await listPrekeyIds(client, 'signed')).toEqual([oldId, newId]);
  });

  it('deletes a signed prekey 37 days after it was replaced', async () => {
    const client = await harness.createTestClient();
    const [oldId] = await listPrekeyIds(client, 'signed');
    await relaunchAppAfterSleep(client, 7 * DAY_MS);
    await waitUntil(
      async () => (await client.executeSql('SELECT 1 FROM prekeys WHERE retired_at'))[0],
    );

    await relaunchAppAfterSleep(client, 37 * DAY_MS);
    await client.waitUntilConnected();

    expect(await listPrekeyIds(client, 'signed')).not.toContain(oldId);
  });
});
