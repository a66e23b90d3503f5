import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import {
  completeSignUp,
  openTab,
  pressButton,
  sendText,
  signOut,
  startChat,
  type User,
} from './support/flows';

const ACTIVE_DEVICES_SQL = 'select id from devices where removed_at is null';

async function readKeyCode(device: Device): Promise<string> {
  await openTab(device, 'Settings');
  await pressButton(device, /Keys on this phone/);
  return device.page.getByRole('group', { name: /^Key code:( \d{5}){6}$/ }).innerText();
}

function countKeystoreEntries({ page }: Device): Promise<number> {
  return page.evaluate(
    () => Object.keys(localStorage).filter((key) => key.includes('/keychain/')).length,
  );
}

test('sign-out erases the keystore entry', async ({ signUp }) => {
  const user = await signUp('User');
  expect(await countKeystoreEntries(user)).toBe(1);

  await signOut(user);

  expect(await countKeystoreEntries(user)).toBe(0);
});

test('sign-out removes the device from the relay', async ({ signUp, server }) => {
  const user = await signUp('User');

  await signOut(user);

  await expect.poll(() => server.executeSql(ACTIVE_DEVICES_SQL)).toHaveLength(0);
});

test('signing back in creates new keys', async ({ signUp, server }) => {
  const user = await signUp('User');
  const previousKeyCode = await readKeyCode(user);
  await signOut(user);
  await pressButton(user, 'Done');

  await completeSignUp(user, server);

  expect(await readKeyCode(user)).not.toBe(previousKeyCode);
});

test('an offline sign-out warns about unsent messages and still erases', async ({
  signUp,
  createAccount,
}) => {
  const sender = await signUp('Sender');
  await startChat(sender, await createAccount('Recipient'));
  await sender.runControl('setOnline', false);
  await sendText(sender, 'unsent');

  await openTab(sender, 'Settings');
  await pressButton(sender, 'Sign out');
  await expect(sender.page.getByText('1 message hasn’t been sent yet.')).toBeVisible();
  await pressButton(sender, 'Sign out and erase');

  await expect(sender.page.getByRole('heading', { name: 'Erased from this phone' })).toBeVisible();
});

test.describe('account deletion while offline', () => {
  let user: User;

  test.beforeEach(async ({ signUp }) => {
    user = await signUp('User');
    await openTab(user, 'Settings');
    await pressButton(user, 'Delete account');
    await user.runControl('setOnline', false);
    await pressButton(user, 'Delete account and erase');
    await expect(user.page.getByRole('alert')).toContainText('No connection');
  });

  test('erases nothing', async () => {
    expect(await countKeystoreEntries(user)).toBe(1);
  });

  test('succeeds when it is repeated online', async ({ server }) => {
    await user.runControl('setOnline', true);
    await pressButton(user, 'Delete account and erase');

    await expect(user.page.getByText('Account deleted')).toBeVisible();
    expect(await countKeystoreEntries(user)).toBe(0);
    expect(await server.executeSql('select id from accounts')).toHaveLength(0);
  });
});
