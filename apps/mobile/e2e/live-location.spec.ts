import { LIVE_LOCATION_UPDATE_INTERVAL_MS, MINUTE_MS } from '@alcove/protocol';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { connectUsers, getMessage, pressButton, sendText, startChat } from './support/flows';

async function openLocationSheet(device: Device): Promise<void> {
  await pressButton(device, 'Attach');
  await pressButton(device, 'Location');
  await expect(device.page.getByRole('heading', { name: 'Share location' })).toBeInViewport();
}

async function setLatitude(device: Device, latitude: number): Promise<void> {
  await device.runControl('setPosition', { latitude, longitude: 9, accuracyMeters: 8 });
}

test('the recipient sees updates until Stop, and then an ended share', async ({
  signUp,
  advanceTime,
}) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await connectUsers(sender, recipient);
  await openLocationSheet(sender);

  await pressButton(sender, 'Share live for 1 hour');
  await expect(getMessage(recipient, 'Live')).toContainText('38.89511, -77.03637');
  for (const latitude of [41, 42, 43, 44]) {
    await setLatitude(sender, latitude);
    await advanceTime(LIVE_LOCATION_UPDATE_INTERVAL_MS);
    await expect(getMessage(recipient, 'Live')).toContainText(`${latitude}.00000`);
  }

  await pressButton(sender, 'Stop sharing');

  await expect(getMessage(sender, 'Live location ended')).toBeVisible();
  await setLatitude(sender, 45);
  await advanceTime(MINUTE_MS);
  await sendText(sender, 'queued behind any update');
  await expect(getMessage(recipient, 'queued behind any update')).toBeVisible();
  await expect(getMessage(recipient, 'Live location ended')).toContainText('44.00000');
});

test('no duration exceeds 24 hours', async ({ signUp, createAccount }) => {
  const sender = await signUp('Sender');
  await startChat(sender, await createAccount('Recipient'));

  await openLocationSheet(sender);

  await expect(sender.page.getByRole('radio')).toHaveText([
    '15 min',
    '1 hour',
    '8 hours',
    '24 hours',
  ]);
});

test('a location shows as coordinates, and its map loads only on a tap', async ({ signUp }) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await connectUsers(sender, recipient);
  await openLocationSheet(sender);
  const map = recipient.page.getByRole('img', { name: 'Map at 38.89511, -77.03637' });
  await pressButton(sender, /^Send current location/);
  await expect(getMessage(recipient, '38.89511, -77.03637')).toBeVisible();
  await expect(map).toBeHidden();

  await pressButton(recipient, /Show map/);

  await expect(map).toBeVisible();
});

test('sharing is disabled while the location permission is denied', async ({
  signUp,
  createAccount,
}) => {
  const sender = await signUp('Sender');
  await startChat(sender, await createAccount('Recipient'));
  await openLocationSheet(sender);
  const { page } = sender;
  await expect(page.getByText('Accurate to 12 m')).toBeVisible();

  await sender.runControl('setPermission', 'location', 'blocked');

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send current location' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Share live for 1 hour' })).toBeDisabled();
});
