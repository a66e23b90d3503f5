import { describe, expect, it } from 'vitest';
import type { AccountServices } from '../src/application/account-services';
import { setUpHarness, waitUntil } from './harness';

const harness = setUpHarness();

async function createUserWithContact() {
  const [user, contact] = await Promise.all([
    harness.createTestClient(),
    harness.createTestClient(),
  ]);
  await user.services.contacts.addContactByNumber(contact.phoneE164, 'Front Desk');
  return { user, contact, assistant: user.adapters.assistantShortcuts };
}

async function createUserWithShortcut() {
  const fixture = await createUserWithContact();
  await fixture.user.services.shortcuts.setShortcutEnabled(fixture.contact.accountId, true);
  await waitUntil(() => fixture.assistant.hasContacts());
  return fixture;
}

describe("the assistant's contacts", () => {
  it('are only those that the user chose', async () => {
    const { user, contact, assistant } = await createUserWithContact();
    const otherContact = await harness.createTestClient();
    await user.services.contacts.addContactByNumber(otherContact.phoneE164, 'News Desk');

    await user.services.shortcuts.setShortcutEnabled(contact.accountId, true);

    await expect
      .poll(() => assistant.contacts)
      .toEqual([{ accountId: contact.accountId, displayName: 'Front Desk' }]);
  });

  it.each<[string, (services: AccountServices, accountId: string) => Promise<void>]>([
    ['deselected', ({ shortcuts }, accountId) => shortcuts.setShortcutEnabled(accountId, false)],
    ['blocked', ({ contacts }, accountId) => contacts.setBlocked(accountId, true)],
    ['removed', ({ contacts }, accountId) => contacts.removeContact(accountId)],
  ])('lose a contact who is %s', async (_description, changeContact) => {
    const { user, contact, assistant } = await createUserWithShortcut();

    await changeContact(user.services, contact.accountId);

    await expect.poll(() => assistant.contacts).toEqual([]);
  });

  it('are erased at sign-out', async () => {
    const { user, assistant } = await createUserWithShortcut();

    await user.lifecycle.signOut();

    expect(assistant.contacts).toEqual([]);
  });

  it('are reported by the wipe if the system keeps them', async () => {
    const { user, assistant } = await createUserWithShortcut();
    assistant.setContacts = () => Promise.resolve();

    await user.lifecycle.signOut();

    expect(user.requireState('wiped').remainingLocations).toEqual(['shortcuts']);
  });
});
