import { MINUTE_MS } from '@alcove/protocol';
import { describe, expect, it } from 'vitest';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { deliverText, listTexts, sendText, waitForStatus, waitForText } from '../harness/chat';

const harness = setUpHarness();

function listConversations(client: TestClient) {
  return client.services.conversations.watchConversations().getValue();
}

describe('a direct chat', () => {
  it('lists the preview and the unread count', async () => {
    const [sender, recipient] = await harness.createContactPair();

    await deliverText(sender, recipient, 'first');
    await deliverText(sender, recipient, 'second');

    expect(await listConversations(recipient)).toMatchObject([
      { id: sender.accountId, unreadCount: 2, lastMessage: { content: { text: 'second' } } },
    ]);
  });

  it('delivers a read receipt that was sent while the sender was offline', async () => {
    const [sender, recipient] = await harness.createContactPair();
    await deliverText(sender, recipient, 'hello');
    await sender.goOffline();

    await recipient.services.messaging.markConversationRead(sender.accountId);
    await sender.goOnline();

    await waitForStatus(sender, recipient.accountId, 'read');
    expect(await listConversations(recipient)).toMatchObject([{ unreadCount: 0 }]);
  });

  it("keeps a reply below the question when the sender's clock is 7 minutes ahead", async () => {
    const [sender, recipient] = await harness.createContactPair();
    sender.clock.simulateSleep(7 * MINUTE_MS);

    await deliverText(sender, recipient, 'question');
    await deliverText(recipient, sender, 'reply');

    expect(await listTexts(sender, recipient.accountId)).toEqual(['question', 'reply']);
    expect(await listTexts(recipient, sender.accountId)).toEqual(['question', 'reply']);
  });

  it('never shows a time later than arrival', async () => {
    const [sender, recipient] = await harness.createContactPair();
    sender.clock.simulateSleep(7 * MINUTE_MS);

    await sendText(sender, recipient, 'hello');

    const message = await waitForText(recipient, sender.accountId, 'hello');
    expect(message.createdAt).toBe(recipient.clock.getTime());
  });

  it('returns the latest page and says that older messages exist', async () => {
    const [sender, recipient] = await harness.createContactPair();
    for (const text of ['1', '2', '3']) await sendText(sender, recipient, text);

    const page = await sender.services.messaging.watchMessages(recipient.accountId, 2).getValue();

    expect(page).toMatchObject({
      messages: [{ content: { text: '2' } }, { content: { text: '3' } }],
      hasOlderMessages: true,
    });
  });

  it('keeps a draft across a restart', async () => {
    const [client, contact] = await harness.createContactPair();
    await client.services.conversations.saveDraft(contact.accountId, 'unfinished');

    await client.launchApp();

    expect(await listConversations(client)).toMatchObject([{ draft: 'unfinished' }]);
  });

  it('never sends a queued message that was deleted', async () => {
    const [sender, recipient] = await harness.createContactPair();
    await sender.goOffline();
    await sendText(sender, recipient, 'deleted');
    const { sequence } = await waitForStatus(sender, recipient.accountId, 'queued');

    await sender.services.messaging.deleteMessage(sequence);
    await sender.goOnline();
    await deliverText(sender, recipient, 'kept');

    expect(await listTexts(recipient, sender.accountId)).toEqual(['kept']);
  });

  it('updates a watched chats list when the contact is removed', async () => {
    const [sender, recipient] = await harness.createContactPair();
    await deliverText(sender, recipient, 'hello');
    const conversationCounts: number[] = [];
    sender.services.conversations
      .watchConversations()
      .subscribe(({ length }) => conversationCounts.push(length), expect.unreachable as () => void);

    await sender.services.contacts.removeContact(recipient.accountId);

    await waitUntil(() => conversationCounts.length === 2);
    expect(conversationCounts).toEqual([1, 0]);
  });
});
