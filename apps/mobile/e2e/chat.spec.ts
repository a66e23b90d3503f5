import { DAY_MS } from '@alcove/protocol';
import type { Locator } from '@playwright/test';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import {
  completeSignUp,
  fillField,
  getMessage,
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

function getStatusIcon(text: string, name: string): Locator {
  return getMessage(sender, text).getByRole('img', { name, exact: true });
}

function getChatRow({ page }: Device, title: string): Locator {
  return page.getByRole('button', { name: title });
}

test('a message goes from queued to read, and is read only while its chat is in view', async () => {
  await test.step('queued while offline', async () => {
    await sender.runControl('setOnline', false);
    await sendText(sender, 'first');
    await expect(sender.page.getByRole('status')).toContainText('No connection');
    await expect(getStatusIcon('first', 'Waiting to send')).toBeVisible();
  });

  await test.step('delivered, and counted as unread', async () => {
    await sender.runControl('setOnline', true);
    await expect(getChatRow(recipient, 'Sender')).toHaveAccessibleName(/first.*1 unread/);
    await expect(getStatusIcon('first', 'Delivered')).toBeVisible();
  });

  await test.step('read once the chat opens', async () => {
    await openChat(recipient, 'Sender');
    await expect(getStatusIcon('first', 'Read')).toBeVisible();
  });

  await test.step('not read until the app returns from the background', async () => {
    await recipient.runControl('setAppStatus', 'background');
    await sendText(sender, 'second');
    await expect(getMessage(recipient, 'second')).toBeAttached();
    // Receipts arrive in order, so a read receipt for "second" would precede this one.
    await sendText(sender, 'third');
    await expect(getStatusIcon('third', 'Delivered')).toBeVisible();
    await expect(getStatusIcon('second', 'Delivered')).toBeVisible();

    await recipient.runControl('setAppStatus', 'active');
    await expect(getStatusIcon('second', 'Read')).toBeVisible();
  });
});

test('a message to someone who signed out says why it failed, and can be retried', async ({
  server,
}) => {
  await openTab(recipient, 'Settings');
  await pressButton(recipient, 'Sign out');
  await pressButton(recipient, 'Sign out and erase');
  await pressButton(recipient, 'Done');

  await sendText(sender, 'hello');
  await expect(getMessage(sender, 'hello')).toContainText('They aren’t signed in on any phone.');

  await completeSignUp(recipient, server);
  await expect(getMessage(sender, 'added a device')).toBeVisible();
  await pressButton(sender, 'Retry');
  await expect(getChatRow(recipient, 'Sender')).toContainText('hello');
});

test('nothing arrives from an unknown sender while they are blocked', async ({ server }) => {
  await sendText(sender, 'first');
  await openChat(recipient, 'Sender');

  await pressButton(recipient, 'Block');
  await expect(recipient.page.getByRole('heading', { name: /You blocked/ })).toBeVisible();
  await sendText(sender, 'second');
  await expect(
    getMessage(sender, 'second').getByRole('img', { name: /Sent|Delivered/ }),
  ).toBeVisible();
  await expect.poll(() => server.executeSql('select nonce from envelopes')).toHaveLength(0);
  await pressButton(recipient, 'Unblock');
  await pressButton(recipient, 'Add to contacts');
  await sendText(sender, 'third');

  await expect(getMessage(recipient, 'third')).toBeVisible();
  await expect(getMessage(recipient, 'second')).toBeHidden();
  await expect(recipient.page.getByText('Not in your contacts')).toBeHidden();
});

test('a chat reopens the next day with its dated history and its draft', async ({
  advanceTime,
}) => {
  await sendText(sender, 'hello');
  await fillField(sender, 'Message', 'unfinished');
  await openTab(sender, 'Chats');
  await expect(getChatRow(sender, 'Recipient')).toContainText('Draft: unfinished');

  await sender.killApp();
  await advanceTime(DAY_MS);
  await sender.launchApp();
  await openChat(sender, 'Recipient');
  await pressButton(sender, 'Send');

  await expect(getMessage(sender, 'hello').getByRole('heading')).toHaveText('Yesterday');
  await expect(getMessage(sender, 'unfinished').getByRole('heading')).toHaveText('Today');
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
