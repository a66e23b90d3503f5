import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/flows';

test('the address book finds a contact, who can be searched for and removed', async ({
  signUp,
}) => {
  const [user] = await Promise.all([signUp('User'), signUp('Colleague')]);
  const contactRow = user.page.getByRole('button', { name: 'Test login 2' });
  const searchField = user.page.getByRole('searchbox', { name: 'Search contacts' });
  await openTab(user, 'Contacts');

  await pressButton(user, 'Find my contacts');
  await expect(contactRow).toBeVisible();
  await searchField.fill('0109');
  await expect(contactRow).toBeHidden();
  await searchField.fill('555 0102');

  await contactRow.click();
  await pressButton(user, 'Remove contact');
  await pressButton(user, 'Remove and delete');
  await expect(user.page.getByRole('heading', { name: 'No contacts yet' })).toBeVisible();
});
