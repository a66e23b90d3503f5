import { MAX_CODE_ATTEMPTS } from '@alcove/protocol';
import { expect, test } from './support/fixtures';
import { fillField, pressButton, requestCode } from './support/flows';

const PHONE_E164 = '+12025550101';

test('a valid code leads through Profile setup to an empty Chats list', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  const { page } = device;

  await fillField(device, 'Code', await requestCode(device, server, PHONE_E164));
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();

  await fillField(device, 'Display name', 'New User');
  await pressButton(device, 'Continue');
  await expect(page.getByRole('heading', { name: 'Start a conversation' })).toBeVisible();
});

test('an invisible name is refused', async ({ openDevice, server }) => {
  const device = await openDevice();
  await fillField(device, 'Code', await requestCode(device, server, PHONE_E164));

  await fillField(device, 'Display name', '\u200C');
  await pressButton(device, 'Continue');
  await expect(device.page.getByRole('alert')).toHaveText('Enter a name.');
});

test('a national number takes the code of the chosen country', async ({ openDevice }) => {
  const device = await openDevice();
  await pressButton(device, 'Continue with phone number');
  await pressButton(device, /Country code/);
  await device.page.getByRole('searchbox').fill('united king');
  await pressButton(device, /United Kingdom/);

  await fillField(device, 'Phone number', '020 7946 0123');
  await pressButton(device, 'Send code');

  await expect(device.page.getByText('Sent to +44 20 7946 0123')).toBeVisible();
});

test('an unreachable server keeps the number', async ({ openDevice, server }) => {
  const device = await openDevice();
  await pressButton(device, 'Continue with phone number');
  await server.stopServer();
  await fillField(device, 'Phone number', PHONE_E164);
  await pressButton(device, 'Send code');
  await expect(device.page.getByRole('alert')).toContainText('No connection');

  await server.restartServer();
  await pressButton(device, 'Send code');

  await expect(device.page.getByText('Sent to +1 202 555 0101')).toBeVisible();
});

test('an unreachable server keeps the code', async ({ openDevice, server }) => {
  const device = await openDevice();
  const code = await requestCode(device, server, PHONE_E164);
  await server.stopServer();
  await fillField(device, 'Code', code);
  await expect(device.page.getByRole('alert')).toContainText('No connection');

  await server.restartServer();
  await pressButton(device, 'Try again');

  await expect(device.page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('wrong codes count down to a 10-minute lockout', async ({ openDevice, server }) => {
  const device = await openDevice();
  const code = await requestCode(device, server, PHONE_E164);
  const wrongCode = code === '000000' ? '111111' : '000000';
  const error = device.page.getByRole('alert');

  for (let attemptsLeft = MAX_CODE_ATTEMPTS - 1; attemptsLeft > 0; attemptsLeft -= 1) {
    await fillField(device, 'Code', wrongCode);
    await expect(error).toContainText(`That code didn’t match. ${attemptsLeft} attempt`);
  }
  await fillField(device, 'Code', wrongCode);

  await expect(error).toHaveText('Too many attempts. Try again in 10 minutes.');
});
