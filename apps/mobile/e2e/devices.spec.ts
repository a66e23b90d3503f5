import { expect, test } from './support/fixtures';
import { pressButton } from './support/flows';

test('a new device raises an alert with its key code, and can be removed', async ({ signUp }) => {
  const firstDevice = await signUp('User');
  const newDevice = await signUp('User', { phoneE164: firstDevice.phoneE164 });
  await expect(newDevice.page.getByText('Earlier messages don’t transfer')).toBeVisible();
  const keyCode = await newDevice.page.getByRole('group', { name: /^Key code/ }).textContent();
  await pressButton(newDevice, 'Not now');

  const banner = firstDevice.page.getByRole('status').filter({ hasText: 'A new device signed in' });
  await banner.getByRole('button', { name: 'Review' }).click();
  const listedCode = firstDevice.page.getByRole('group', { name: 'The other device’s key code' });
  await expect(listedCode).toHaveText(keyCode ?? '');

  await pressButton(firstDevice, 'Remove');
  await pressButton(firstDevice, 'Remove device');
  await expect(firstDevice.page.getByText(/^Retired · removed/)).toBeVisible();
  await expect(newDevice.page.getByText('This phone was removed')).toBeVisible();
});
