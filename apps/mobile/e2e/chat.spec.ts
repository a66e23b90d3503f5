import { DAY_MS } from '@alcove/protocol';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getChatRow,
  getMessage,
  getMessageIcon,
  openChat,
  openTab,
  pressButton,
  sendText,
  startChat,
  type User,
} from './support/flows';

let sender: User;
let recipient: User;

test.beforeEach(async ({ signUp }) => {
  [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await startChat(sender, recipient);
});

test('nothing arrives from an unknown sender while they are blocked', async ({ server }) => {
  await sendText(sender, 'first');
  await openChat(recipient, 'Sender');

  await pressButton(recipient, 'Block');
  await expect(recipient.page.getByRole('heading', { name: /You blocked/ })).toBeVisible();
  await sendText(sender, 'second');
  await expect(getMessageIcon(sender, 'second', /Sent|Delivered/)).toBeVisible();
  await expect.poll(() => server.executeSql('select nonce from envelopes')).toHaveLength(0);
  await pressButton(recipient, 'Unblock');
  await pressButton(recipient, 'Add to contacts');
  await sendText(sender, 'third');

  await expect(getMessage(recipient, 'third')).toBeVisible();
  await expect(getMessage(recipient, 'second')).toBeHidden();
  await expect(recipient.page.getByText('Not in your contacts')).toBeHidden();
});

test('a draft survives a restart', async () => {
  await fillField(sender, 'Message', 'unfinished');
  await openTab(sender, 'Chats');
  await expect(getChatRow(sender, 'Recipient')).toContainText('Draft: unfinished');

  await sender.launchApp();
  await openChat(sender, 'Recipient');

  await expect(sender.page.getByRole('textbox', { name: 'Message' })).toHaveValue('unfinished');
});

test("each day's first message has its date above it", async ({ advanceTime }) => {
  await sendText(sender, 'first');
  await expect(getMessage(sender, 'first')).toBeVisible();

  await advanceTime(DAY_MS);
  await sendText(sender, 'second');

  await expect(getMessage(sender, 'first').getByRole('heading')).toHaveText('Yesterday');
  await expect(getMessage(sender, 'second').getByRole('heading')).toHaveText('Today');
});

test.describe('a chat with two messages', () => {
  test.beforeEach(async () => {
    await sendText(sender, 'first');
    await sendText(sender, 'second');
    await openChat(recipient, 'Sender');
    await expect(getMessage(recipient, 'second')).toBeVisible();
  });

  test('copies a message', async ({ context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await getMessage(sender, 'first').getByRole('button').click();
    await pressButton(sender, 'Copy');
    await expect
      .poll(() => sender.page.evaluate(() => navigator.clipboard.readText()))
      .toBe('first');
  });

  test('deletes a message on this device only', async () => {
    await getMessage(sender, 'second').getByRole('button').click();
    await pressButton(sender, 'Delete message');
    await pressButton(sender, 'Delete from this phone');
    await expect(sender.page.getByRole('listitem')).toHaveText([/first/]);
    await expect(recipient.page.getByRole('listitem')).toHaveCount(2);
  });

  test('is deleted on this device only', async () => {
    await openTab(sender, 'Chats');
    await getChatRow(sender, 'Recipient').hover();
    await sender.page.mouse.down();
    await expect(sender.page.getByRole('dialog')).toBeVisible();
    await sender.page.mouse.up();
    await pressButton(sender, 'Delete chat');
    await pressButton(sender, 'Delete from this phone');
    await expect(sender.page.getByRole('heading', { name: 'Start a conversation' })).toBeVisible();
    await expect(recipient.page.getByRole('listitem')).toHaveCount(2);
  });
});
