import { chooseFile } from './support/attachment-flows';
import { expect, test } from './support/fixtures';
import {
  connectUsers,
  fillField,
  openTab,
  pressButton,
  requestCode,
  sendText,
  type User,
} from './support/flows';
import { createTestPhoto, expectUprightTestPhoto } from './support/test-photo';

let owner: User;

test.beforeEach('choose an avatar in Profile setup', async ({ openDevice, server }) => {
  owner = { ...(await openDevice()), displayName: 'Owner', phoneE164: '+12025550109' };
  await fillField(owner, 'Code', await requestCode(owner, server, owner.phoneE164));
  await chooseFile(owner, 'Add a photo', await createTestPhoto(owner.page));
  await expect(owner.page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await fillField(owner, 'Display name', owner.displayName);
  await pressButton(owner, 'Continue');
});

test('an avatar reaches a contact', async ({ signUp }) => {
  const contact = await signUp('Contact');
  await connectUsers(owner, contact);

  await sendText(owner, 'hello');

  await expectUprightTestPhoto(contact.page.locator('body'));
});

test('an avatar can be removed', async () => {
  await openTab(owner, 'Settings');
  await expectUprightTestPhoto(owner.page.locator('body'));
  await pressButton(owner, /Owner/);

  await pressButton(owner, 'Remove photo');
  await pressButton(owner, 'Save');

  await expect(owner.page.locator('img')).toHaveCount(0);
});
