import { describe, expect, it } from 'vitest';
import { INTERNET_ROUTE } from '../../src/delivery/route';
import { setUpHarness, waitUntil } from '../harness';
import { deliverText, getContact, listTexts } from '../harness/chat';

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
