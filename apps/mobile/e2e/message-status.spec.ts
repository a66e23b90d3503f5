import { expect, test } from './support/fixtures';
import {
  completeSignUp,
  getChatRow,
  getMessage,
  getMessageIcon,
  openChat,
  pressButton,
  sendText,
  signOut,
  startChat,
  type User,
} from './support/flows';

let sender: User;
let recipient: User;

test.beforeEach(async ({ signUp }) => {
  [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await startChat(sender, recipient);
});

test('a message written offline waits until the connection returns', async () => {
  await sender.runControl('setOnline', false);
  await sendText(sender, 'hello');
  await expect(sender.page.getByRole('status')).toContainText('No connection');
  await expect(getMessageIcon(sender, 'hello', 'Waiting to send')).toBeVisible();

  await sender.runControl('setOnline', true);

  await expect(getMessageIcon(sender, 'hello', 'Delivered')).toBeVisible();
});

test('a message is unread until its chat opens', async () => {
  await sendText(sender, 'hello');
  await expect(getChatRow(recipient, 'Sender')).toHaveAccessibleName(/hello.*1 unread/);

  await openChat(recipient, 'Sender');

  await expect(getMessageIcon(sender, 'hello', 'Read')).toBeVisible();
});

test('a message is unread until the app returns from the background', async () => {
  await startChat(recipient, sender);
  await recipient.runControl('setAppStatus', 'background');
  await sendText(sender, 'first');
  await expect(getMessage(recipient, 'first')).toBeAttached();
  // Receipts arrive in order, so a read receipt for "first" would precede this one.
  await sendText(sender, 'second');
  await expect(getMessageIcon(sender, 'second', 'Delivered')).toBeVisible();
  await expect(getMessageIcon(sender, 'first', 'Delivered')).toBeVisible();

  await recipient.runControl('setAppStatus', 'active');

  await expect(getMessageIcon(sender, 'first', 'Read')).toBeVisible();
});

test('a message to someone who signed out fails until it is retried', async ({ server }) => {
  await signOut(recipient);
  await pressButton(recipient, 'Done');
  await sendText(sender, 'hello');
  await expect(getMessage(sender, 'hello')).toContainText('They aren’t signed in on any phone.');
  await completeSignUp(recipient, server);
  await expect(getMessage(sender, 'added a device')).toBeVisible();

  await pressButton(sender, 'Retry');

  await expect(getChatRow(recipient, 'Sender')).toContainText('hello');
});
