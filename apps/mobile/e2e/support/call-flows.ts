import { expect, type Locator } from '@playwright/test';
import type { Device } from './device';
import { openTab, pressButton, startChat, type Account } from './flows';

/** Calls from the chat that is open on `caller`, and accepts on `callee`. */
export async function connectCall(
  caller: Device,
  callee: Device,
  buttonName: 'Voice call' | 'Video call' = 'Voice call',
): Promise<void> {
  await pressButton(caller, buttonName);
  await pressButton(callee, 'Accept');
  await waitUntilConnected(caller, callee);
}

/** Adds `invitees` as contacts, and rings them from New group call. */
export async function startGroupCall(caller: Device, invitees: Account[]): Promise<void> {
  for (const invitee of invitees) await startChat(caller, invitee);
  await openTab(caller, 'Calls');
  await pressButton(caller, 'New group call');
  for (const { displayName } of invitees) {
    await caller.page.getByRole('checkbox', { name: displayName }).click();
  }
  await pressButton(caller, `Call ${invitees.length} people`);
}

export async function waitUntilConnected(...devices: Device[]): Promise<void> {
  for (const { page } of devices) await expect(page.getByText(/^Connected · /)).toBeVisible();
}

export async function toggleControl(
  { page }: Device,
  name: 'Mute' | 'Camera' | 'Speaker',
): Promise<void> {
  await page.getByRole('switch', { name }).click();
}

export function getProtectionBadge({ page }: Device): Locator {
  return page.getByRole('button', { name: /^Protected call/ });
}
