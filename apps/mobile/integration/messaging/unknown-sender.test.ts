import { describe, expect, it } from 'vitest';
import { INTERNET_ROUTE } from '../../src/delivery/route';
import { setUpHarness, waitUntil } from '../harness';
import {
  deliverText,
  getContact,
  listTexts,
  sendText,
  waitForStatus,
  waitForText,
} from '../harness/chat';

const harness = setUpHarness();

async function createUnknownSender() {
  const [sender, recipient] = await Promise.all([
    harness.createTestClient(),
    harness.createTestClient(),
  ]);
  await sender.services.profile.saveProfile({ displayName: 'Sender' });
  await sender.services.contacts.addContactByNumber(recipient.phoneE164);
  return { sender, recipient };
}

describe('an unknown sender', () => {
  it('is shown with their profile name and the number that the relay confirmed', async () => {
    const { sender, recipient } = await createUnknownSender();

    await deliverText(sender, recipient, 'hello');

    await waitUntil(async () => (await getContact(recipient, sender)).phoneE164);
    expect(await getContact(recipient, sender)).toMatchObject({
      displayName: 'Sender',
      phoneE164: sender.phoneE164,
      isSaved: false,
    });
  });

  it("is not shown with a number that is another account's", async () => {
    const { sender, recipient } = await createUnknownSender();
    const { phoneE164 } = recipient;

    await sender.services.database.runTransaction((transaction) =>
      sender.services.outbox.enqueuePayload(transaction, {
        to: { accountIds: [recipient.accountId] },
        type: 'message',
        route: INTERNET_ROUTE,
        payload: {
          kind: 'profile',
          displayName: 'Sender',
          avatar: null,
          deviceName: '',
          phoneE164,
        },
      }),
    );

    const checkedSql = 'SELECT 1 FROM contacts WHERE claimed_phone_e164 IS NULL';
    await waitUntil(async () => (await recipient.executeSql(checkedSql)).length === 1);
    expect(await getContact(recipient, sender)).toMatchObject({ phoneE164: null });
  });

  it('reaches the user again after being removed from their contacts', async () => {
    const [sender, recipient] = await harness.createContactPair();
    await deliverText(sender, recipient, 'before');

    await recipient.services.contacts.removeContact(sender.accountId);
    await deliverText(sender, recipient, 'after');

    expect(await listTexts(recipient, sender.accountId)).toEqual(['after']);
  });
});

describe('a blocked sender', () => {
  async function sendWhileBlocked() {
    const { sender, recipient } = await createUnknownSender();
    await recipient.services.contacts.setBlocked(sender.accountId, true);
    await sendText(sender, recipient, 'while blocked');
    const { id, sequence } = await waitForStatus(sender, recipient.accountId, 'sent');
    const nonceSql = 'SELECT nonce FROM outbox_entries WHERE payload_id = ?';
    const nonce = String(await sender.executeSql(nonceSql, [id]));
    const receivedSql = 'SELECT 1 FROM received_ids WHERE id = ?';
    await waitUntil(async () => (await recipient.executeSql(receivedSql, [nonce]))[0]);
    return { sender, recipient, sequence };
  }

  it('gets no read receipt for an earlier message', async () => {
    const { sender, recipient } = await createUnknownSender();
    await deliverText(sender, recipient, 'hello');
    await recipient.services.contacts.setBlocked(sender.accountId, true);

    await recipient.services.messaging.markConversationRead(sender.accountId);

    await sendText(recipient, sender, 'queued behind a receipt');
    await waitForText(sender, recipient.accountId, 'queued behind a receipt');
    expect((await waitForText(sender, recipient.accountId, 'hello')).status).toBe('delivered');
  });

  it('can retry a dropped message after Unblock', async () => {
    const { sender, recipient, sequence } = await sendWhileBlocked();
    await recipient.services.contacts.setBlocked(sender.accountId, false);
    await sender.executeSql("UPDATE messages SET status = 'failed'");

    await sender.services.messaging.retryMessage(sequence);

    await waitForStatus(sender, recipient.accountId, 'delivered');
    expect(await listTexts(recipient, sender.accountId)).toEqual(['while blocked']);
  });

  it('loses only the messages sent while blocked', async () => {
    const { sender, recipient } = await sendWhileBlocked();

    await recipient.services.contacts.setBlocked(sender.accountId, false);
    await deliverText(sender, recipient, 'after Unblock');

    expect(await listTexts(recipient, sender.accountId)).toEqual(['after Unblock']);
  });
});
