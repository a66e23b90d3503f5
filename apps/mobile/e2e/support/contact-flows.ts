// Steps through Contact details and in-person verification.
import { expect, type Locator } from '@playwright/test';
import type { Device } from './device';
import { openChat, openTab, pressButton, type Account, type User } from './flows';

export async function openContactDetails(device: Device, { displayName }: Account): Promise<void> {
  await openTab(device, 'Contacts');
  await device.page.getByRole('button', { name: displayName }).click();
  await expect(device.page.getByRole('heading', { name: 'Safety number' })).toBeVisible();
}

/** From any screen to the code, on both phones. */
export async function startVerification(first: User, second: User): Promise<void> {
  await Promise.all([openContactDetails(first, second), openContactDetails(second, first)]);
  await pressOnEach([first, second], 'Verify in person');
  const digits = await getVerificationCode(first).textContent();
  await expect(getVerificationCode(second)).toHaveText(digits ?? '');
}

/** Verifies two mutual contacts with the code and a tap, and leaves their chat open on both. */
export async function verifyInPerson(first: User, second: User): Promise<void> {
  const users = [first, second];
  await startVerification(first, second);
  await pressOnEach(users, 'Codes match');
  await expectHeadingOnEach(users, 'Tap the phones together');
  await Promise.all(users.map((user) => user.runControl('tapNfc')));
  await pressOnEach(users, 'Done');
  await pressOnEach(users, 'Chat');
}

/** Checks the contact list, Contact details, the chat list and the chat, which it leaves open. */
export async function expectBadgeEverywhere(
  device: Device,
  contact: User,
  badgeLabel: string,
): Promise<void> {
  const badge = { name: badgeLabel, exact: true };
  const namedButton = device.page.getByRole('button', { name: contact.displayName });

  await openTab(device, 'Contacts');
  await expect(namedButton.getByRole('img', badge), 'in the contact list').toBeVisible();
  await namedButton.click();
  const labelledBadge = device.page.getByRole('img', badge).filter({ hasText: badgeLabel });
  await expect(labelledBadge, 'in Contact details').toBeVisible();
  await openTab(device, 'Chats');
  await expect(namedButton.getByRole('img', badge), 'in the chat list').toBeVisible();
  await openChat(device, contact.displayName);
  await expect(device.page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
  await expect(namedButton.getByRole('img', badge), 'in the chat').toBeVisible();
}

export async function pressOnEach(devices: Device[], name: string): Promise<void> {
  await Promise.all(devices.map((device) => pressButton(device, name)));
}

export async function expectHeadingOnEach(devices: Device[], name: string | RegExp): Promise<void> {
  for (const { page } of devices) await expect(page.getByRole('heading', { name })).toBeVisible();
}

function getVerificationCode({ page }: Device): Locator {
  return page.getByRole('group', { name: /^Verification code:( \d){6}$/ });
}
