import type { Locator } from '@playwright/test';
import { openContactDetails } from './support/contact-flows';
import { expect, test } from './support/fixtures';
import { openTab, pressButton, type Account, type User } from './support/flows';

test('the address book finds a contact', async ({ signUp }) => {
  const [user] = await Promise.all([signUp('User'), signUp('Colleague')]);
  await openTab(user, 'Contacts');

  await pressButton(user, 'Find my contacts');

  await expect(user.page.getByRole('button', { name: 'Test login 2' })).toBeVisible();
});

test.describe('a contact', () => {
  let user: User;
  let contact: Account;
  let contactId: string;
  let contactRows: Locator;

  test.beforeEach(async ({ signUp, createAccount }) => {
    [user, contact] = await Promise.all([signUp('User'), createAccount('First colleague')]);
    contactId = await user.runControl('addContact', contact.phoneE164, contact.displayName);
    const other = await createAccount('Other colleague');
    await user.runControl('addContact', other.phoneE164, other.displayName);
    await openTab(user, 'Contacts');
    contactRows = user.page.getByRole('button', { name: 'Colleague' });
    await expect(contactRows).toHaveCount(2);
  });

  test('is found by a part of their number', async () => {
    await user.page.getByRole('searchbox').fill(contact.phoneE164.slice(-7));

    await expect(contactRows).toHaveText([/First colleague/]);
  });

  test('can be removed', async () => {
    await openContactDetails(user, contact);

    await pressButton(user, 'Remove contact');
    await pressButton(user, 'Remove and delete');

    await expect(contactRows).toHaveText([/Other colleague/]);
  });

  test('can have their voice profile reset', async () => {
    await user.runControl('addVoiceProfile', contactId);
    await openContactDetails(user, contact);
    await expect(user.page.getByText('Learned, and kept on this phone only')).toBeVisible();

    await pressButton(user, 'Reset');
    await pressButton(user, 'Reset profile');

    await expect(user.page.getByText('Not learned yet')).toBeVisible();
  });
});
