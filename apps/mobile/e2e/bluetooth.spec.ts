import { BLUETOOTH_DELIVERY_TIMEOUT_MS } from '@alcove/protocol';
import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  connectUsers,
  getMessage,
  getMessageIcon,
  openTab,
  pressButton,
  sendText,
  startChat,
  type User,
} from './support/flows';

async function selectTransport(user: User, mode: string): Promise<void> {
  await openTab(user, 'Settings');
  await pressButton(user, /^Transport/);
  await user.page.getByRole('radio', { name: mode }).click();
}

async function enableBluetooth(user: User, mode: string): Promise<void> {
  await selectTransport(user, mode);
  await pressButton(user, 'Use Bluetooth');
  await expect(user.page.getByRole('dialog')).toBeHidden();
  await expect(user.page.getByRole('radio', { name: mode })).toBeChecked();
}

function getInternetPrompt({ page }: User): Locator {
  return page.getByRole('heading', { name: 'Send over internet?' });
}

test('Bluetooth only asks after 60 seconds, and Yes sends over the internet', async ({
  signUp,
  advanceTime,
}) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await enableBluetooth(sender, 'Bluetooth only');
  await connectUsers(sender, recipient);
  const prompt = getInternetPrompt(sender);
  await sendText(sender, 'hello');
  await expect(getMessageIcon(sender, 'hello', 'Waiting to send')).toBeVisible();
  await expect(prompt).toBeHidden();

  await advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);
  await expect(prompt).toBeVisible();
  await expect(getMessage(recipient, 'hello')).toBeHidden();
  await pressButton(sender, 'Yes');

  await expect(getMessageIcon(recipient, 'hello', 'Internet')).toBeVisible();
  await expect(prompt).toBeHidden();
});

test('Keep trying asks again after another 60 seconds', async ({
  signUp,
  createAccount,
  advanceTime,
}) => {
  const sender = await signUp('Sender');
  await enableBluetooth(sender, 'Bluetooth only');
  await startChat(sender, await createAccount('Recipient'));
  await sendText(sender, 'hello');
  await expect(getMessage(sender, 'hello')).toBeVisible();
  await advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);

  await pressButton(sender, 'Keep trying');
  await expect(getInternetPrompt(sender)).toBeHidden();
  await advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);

  await expect(getInternetPrompt(sender)).toBeVisible();
});

test('Prefer Bluetooth uses the internet after 60 seconds, without a prompt', async ({
  signUp,
  advanceTime,
}) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await enableBluetooth(sender, 'Prefer Bluetooth');
  await connectUsers(sender, recipient);
  await sendText(sender, 'hello');
  await expect(getMessageIcon(sender, 'hello', 'Bluetooth')).toBeVisible();

  await advanceTime(BLUETOOTH_DELIVERY_TIMEOUT_MS);

  await expect(getMessageIcon(recipient, 'hello', 'Internet')).toBeVisible();
  await expect(getInternetPrompt(sender)).toBeHidden();
});

test('a message reaches a nearby contact while both phones are offline', async ({ signUp }) => {
  const users = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  const [sender, recipient] = users;
  await Promise.all(users.map((user) => enableBluetooth(user, 'Prefer Bluetooth')));
  await connectUsers(sender, recipient);
  await expect(sender.page.getByRole('button', { name: /Recipient.*Bluetooth/i })).toBeVisible();
  await Promise.all(users.map((user) => user.runControl('setOnline', false)));

  await sendText(sender, 'hello');

  await expect(getMessageIcon(recipient, 'hello', 'Bluetooth')).toBeVisible();
  await expect(getMessageIcon(sender, 'hello', 'Read')).toBeVisible();
});

test('declining the consent keeps Internet only and requests no permission', async ({ signUp }) => {
  const user = await signUp('User');
  await selectTransport(user, 'Bluetooth only');
  const sheet = user.page.getByRole('dialog');
  await expect(sheet).toContainText('Both people must turn this on');
  await expect(sheet).toContainText('Files and voice notes need the internet');

  await pressButton(user, 'Not now');

  await expect(user.page.getByRole('radio', { name: 'Internet only' })).toBeChecked();
  expect(await user.runControl('getPermission', 'bluetooth')).toBe('denied');
});

test('a banner says why Bluetooth cannot be used', async ({ signUp }) => {
  const user = await signUp('User');
  await enableBluetooth(user, 'Bluetooth only');
  const banner = user.page.getByRole('status');

  await user.runControl('setBluetoothOn', false);
  await user.runControl('setPermission', 'bluetooth', 'denied');

  await expect(banner).toContainText('Alcove isn’t allowed to use Bluetooth');
  await pressButton(user, 'Allow');
  await expect(banner).toContainText('Bluetooth is off');
});
