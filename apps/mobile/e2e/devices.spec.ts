import { expect, test } from './support/fixtures';
import { pressButton, type User } from './support/flows';

let firstDevice: User;
let newDevice: User;

test.beforeEach('sign in on a second device', async ({ signUp }) => {
  firstDevice = await signUp('User');
  newDevice = await signUp('User', { phoneE164: firstDevice.phoneE164 });
  await expect(newDevice.page.getByText('Earlier messages don’t transfer')).toBeVisible();
});

async function reviewNewDevice(): Promise<void> {
  const banner = firstDevice.page.getByRole('status').filter({ hasText: 'A new device signed in' });
  await banner.getByRole('button', { name: 'Review' }).click();
}

test('a new device raises an alert with its key code', async () => {
  const keyCode = await newDevice.page.getByRole('group', { name: /^Key code/ }).textContent();

  await reviewNewDevice();

  const listedCode = firstDevice.page.getByRole('group', { name: 'The other device’s key code' });
  await expect(listedCode).toHaveText(keyCode ?? '');
});

test('a new device can be removed', async () => {
  await pressButton(newDevice, 'Not now');
  await reviewNewDevice();

  await pressButton(firstDevice, 'Remove');
  await pressButton(firstDevice, 'Remove device');

  await expect(firstDevice.page.getByText(/^Retired · removed/)).toBeVisible();
  await expect(newDevice.page.getByText('This phone was removed')).toBeVisible();
});
