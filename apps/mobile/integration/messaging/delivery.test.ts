import { ACK_TIMEOUT_MS, DAY_MS, type Envelope } from '@alcove/protocol';
import { assert, describe, expect, it, vi } from 'vitest';
import { accounts, devices } from '../../src/database/schema/devices';
import { enqueueReceipt } from '../../src/delivery/receipts';
import { listDevices } from '../../src/devices/device-lists';
import { setUpHarness, waitUntil } from '../harness';
import {
  addMutualContacts,
  deliverText,
  listMessages,
  listTexts,
  sendText,
  waitForStatus,
  waitForText,
} from '../harness/chat';

const harness = setUpHarness();

/** Two contacts with a session, and with nothing left to send in either direction. */
async function createIdlePair() {
  const pair = await harness.createContactPair();
  await deliverText(...pair, 'first');
  for (const client of pair) {
    const unsentSql = 'SELECT 1 FROM outbox_entries WHERE NOT is_sent';
    await waitUntil(async () => (await client.executeSql(unsentSql)).length === 0);
  }
  return pair;
}

describe('delivery', () => {
  it('sends a message that was queued offline before a restart', async () => {
    const [sender, recipient] = await harness.createContactPair();
    await sender.goOffline();
    await sendText(sender, recipient, 'hello');

    await sender.launchApp();
    await sender.goOnline();

    await waitForStatus(sender, recipient.accountId, 'delivered');
    expect(await listTexts(recipient, sender.accountId)).toEqual(['hello']);
  });

  it.each([
    ['the socket is half-open', 'stallConnections'],
    ['the ack is lost', 'discardReplies'],
  ] as const)('delivers once when %s', async (_, fault) => {
    const [sender, recipient] = await createIdlePair();
    sender.network[fault]();
    await sendText(sender, recipient, 'second');
    await waitForStatus(sender, recipient.accountId, 'sending');

    sender.clock.advanceTime(ACK_TIMEOUT_MS);

    await waitForStatus(sender, recipient.accountId, 'delivered');
    await deliverText(sender, recipient, 'third');
    expect(await listTexts(recipient, sender.accountId)).toEqual(['first', 'second', 'third']);
  });

  it('drops a replayed envelope whose message was deleted', async () => {
    const [sender, recipient] = await harness.createContactPair();
    const envelopes: Envelope[] = [];
    const stopRecording = recipient.services.connection.onEnvelope((envelope) =>
      envelopes.push(envelope),
    );
    await deliverText(sender, recipient, 'deleted');
    stopRecording();
    await recipient.services.conversations.deleteConversation(sender.accountId);

    for (const envelope of envelopes) await sender.services.connection.sendEnvelope(envelope);
    await deliverText(sender, recipient, 'kept');

    expect(await listMessages(recipient, sender.accountId)).toMatchObject([
      { content: { text: 'kept' } },
    ]);
  });

  it("ignores a receipt from an account that was not the message's recipient", async () => {
    const [sender, recipient] = await harness.createContactPair();
    const thirdParty = await harness.createTestClient();
    await addMutualContacts(sender, thirdParty);
    await recipient.goOffline();
    await sendText(sender, recipient, 'hello');
    const { id } = await waitForStatus(sender, recipient.accountId, 'sent');

    const { database, outbox } = thirdParty.services;
    await database.runTransaction((transaction) =>
      enqueueReceipt(transaction, outbox, {
        accountId: sender.accountId,
        status: 'read',
        payloadIds: [id],
        transport: 'internet',
      }),
    );
    await deliverText(thirdParty, sender, 'after the receipt');

    expect(await listMessages(sender, recipient.accountId)).toMatchObject([{ status: 'sent' }]);
  });

  it('runs no transaction for each device that waits for another transport', async () => {
    const waitingDeviceCount = 50;
    const [sender, recipient] = await harness.createContactPair();
    const { database, outbox } = sender.services;
    await database.runTransaction(async (transaction) => {
      const accountId = 'a'.repeat(32);
      const [template] = await listDevices(transaction, recipient.accountId);
      assert(template);
      await transaction.insert(accounts).values({ id: accountId, isDeviceListCurrent: true });
      for (let index = 0; index < waitingDeviceCount; index++) {
        await transaction.insert(devices).values({ ...template, accountId, id: String(index) });
        await outbox.enqueuePayload(transaction, {
          to: { deviceId: String(index) },
          type: 'message',
          route: { transport: 'bluetooth' },
          payload: { kind: 'sessionReset' },
        });
      }
    });
    const runTransaction = vi.spyOn(database, 'runTransaction');

    await deliverText(sender, recipient, 'hello');

    expect(runTransaction.mock.calls.length).toBeLessThan(waitingDeviceCount);
  });

  it('fails a message that has no receipt after 30 days', async () => {
    const [sender, recipient] = await harness.createContactPair();
    await recipient.goOffline();
    await sendText(sender, recipient, 'hello');
    await waitForStatus(sender, recipient.accountId, 'sent');

    sender.clock.simulateSleep(30 * DAY_MS);
    await sender.launchApp();

    const message = await waitForStatus(sender, recipient.accountId, 'failed');
    expect(message.failureReason).toBe('expired');
  });
});

describe('a message whose recipient signed out before receiving it', () => {
  async function createFailedMessage() {
    const [sender, recipient] = await harness.createContactPair();
    const { accountId } = recipient;
    await recipient.goOffline();
    await sendText(sender, recipient, 'hello');
    await waitForStatus(sender, accountId, 'sent');
    await recipient.lifecycle.signOut();
    await recipient.goOnline();
    await recipient.launchApp();
    return { sender, recipient, message: await waitForStatus(sender, accountId, 'failed') };
  }

  it('fails because no device is active', async () => {
    const { message } = await createFailedMessage();
    expect(message.failureReason).toBe('noActiveDevice');
  });

  it("reaches the recipient's next device on retry", async () => {
    const { sender, recipient, message } = await createFailedMessage();
    await recipient.signUp();
    await sender.services.devices.refreshDeviceList(recipient.accountId);

    await sender.services.messaging.retryMessage(message.sequence);

    expect(await waitForText(recipient, sender.accountId, 'hello')).toMatchObject({
      id: message.id,
    });
  });
});
