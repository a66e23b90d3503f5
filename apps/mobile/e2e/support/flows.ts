// Steps through the screens that many tests share.
import type { TestServer } from '@alcove/api/testing';
import { expect, type Locator } from '@playwright/test';
import type { TabParamList } from '../../src/navigation/routes';
import type { Device } from './device';

export interface Account {
  displayName: string;
  phoneE164: string;
}

export interface User extends Account, Device {}

export async function pressButton({ page }: Device, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField({ page }: Device, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** From Welcome to the code screen. Resolves the code that the relay sent. */
export async function requestCode(
  device: Device,
  server: TestServer,
  phoneE164: string,
): Promise<string> {
  await pressButton(device, 'Continue with phone number');
  await fillField(device, 'Phone number', phoneE164);
  await pressButton(device, 'Send code');
  await expect(device.page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  const code = server.getLastCode(phoneE164);
  if (!code) throw new Error(`no code was sent to ${phoneE164}`);
  return code;
}

/** From Welcome to the Chats list. */
export async function completeSignUp(user: User, server: TestServer): Promise<void> {
  await fillField(user, 'Code', await requestCode(user, server, user.phoneE164));
  await fillField(user, 'Display name', user.displayName);
  await pressButton(user, 'Continue');
  await expect(user.page.getByRole('textbox', { name: 'Display name' })).toBeHidden();
}

/** From any screen to the result of the wipe. */
export async function signOut(device: Device): Promise<void> {
  await openTab(device, 'Settings');
  await pressButton(device, 'Sign out');
  await pressButton(device, 'Sign out and erase');
  await expect(device.page.getByRole('heading', { name: 'Erased from this phone' })).toBeVisible();
}

/** Goes back until the tab bar shows, then selects a tab. */
export async function openTab({ page }: Device, name: keyof TabParamList): Promise<void> {
  const tab = page.getByRole('tab', { name });
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  await expect(async () => {
    if (await backButton.isVisible()) await backButton.click();
    expect(await tab.isVisible(), `the ${name} tab is visible`).toBe(true);
  }).toPass({ intervals: [50] });
  await tab.click();
}

/** Adds a contact by number, under their display name, and leaves their chat open. */
export async function addContact(device: Device, contact: Account): Promise<void> {
  await openTab(device, 'Contacts');
  await pressButton(device, 'New contact');
  await fillField(device, 'Phone number', contact.phoneE164);
  await fillField(device, 'Name', contact.displayName);
  await pressButton(device, 'Add contact');
  await expect(getComposer(device)).toBeVisible();
}

/** Has the result of `addContact`, and skips the New contact screen. */
export async function startChat(device: Device, contact: Account): Promise<void> {
  const conversationId = await device.runControl(
    'addContact',
    contact.phoneE164,
    contact.displayName,
  );
  await device.runControl('pressNotificationAction', { kind: 'openChat', conversationId });
  await expect(getComposer(device)).toBeVisible();
}

/** Makes two users each other's contacts, with their chat open on both devices. */
export async function connectUsers(first: User, second: User): Promise<void> {
  await Promise.all([startChat(first, second), startChat(second, first)]);
}

/** Opens a conversation from the Chats list, which holds those that have a message. */
export async function openChat(device: Device, title: string): Promise<void> {
  await openTab(device, 'Chats');
  await getChatRow(device, title).first().click();
}

export async function sendText(device: Device, text: string): Promise<void> {
  await getComposer(device).fill(text);
  await pressButton(device, 'Send');
}

export function getChatRow({ page }: Device, title: string): Locator {
  return page.getByRole('button', { name: title });
}

export function getMessage({ page }: Device, text: string | RegExp): Locator {
  return page.getByRole('listitem').filter({ hasText: text });
}

/** The icon of a message's status or transport. */
export function getMessageIcon(device: Device, text: string, name: string | RegExp): Locator {
  return getMessage(device, text).getByRole('img', { name, exact: true });
}

function getComposer({ page }: Device): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}
