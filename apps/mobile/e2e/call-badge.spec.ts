import { connectCall, getProtectionBadge, waitUntilConnected } from './support/call-flows';
import { verifyInPerson } from './support/contact-flows';
import { expect, test } from './support/fixtures';
import {
  completeSignUp,
  connectUsers,
  getMessage,
  pressButton,
  startChat,
  type User,
} from './support/flows';

let user: User;
let contact: User;

test.beforeEach(async ({ signUp }) => {
  [user, contact] = await Promise.all([signUp('User'), signUp('Colleague')]);
  await connectUsers(user, contact);
});

function getContactBadge(name: string) {
  return user.page.getByRole('img', { name, exact: true });
}

test('an unverified contact gets no top-level badge', async () => {
  await connectCall(user, contact);
  await expect(getContactBadge('Verification pending')).toBeVisible();
  await expect(getProtectionBadge(user)).toBeHidden();
});

test('after verification, the badge appears once the call connects', async () => {
  await verifyInPerson(user, contact);
  await pressButton(user, 'Call');
  await expect(user.page.getByText('Calling', { exact: true })).toBeVisible();
  await expect(getContactBadge('Verified')).toBeVisible();
  await expect(getProtectionBadge(user)).toBeHidden();

  await pressButton(contact, 'Accept');
  await expect(getProtectionBadge(contact)).toBeVisible();
  await getProtectionBadge(user).click();
  await expect(user.page.getByRole('dialog')).toContainText('ML-KEM-1024');
});

test('the chat invites and then records the first protected call', async () => {
  await verifyInPerson(user, contact);
  await expect(user.page.getByRole('status')).toContainText('Make a first call');

  await connectCall(user, contact);
  await expect(getProtectionBadge(user)).toBeVisible();
  await pressButton(user, 'End call');

  await expect(getMessage(user, 'Identity confirmed in a protected call')).toBeVisible();
  await expect(user.page.getByText('Make a first call')).toBeHidden();
});

test('after a reinstall, the call rings red and Accept asks first', async ({ server }) => {
  await verifyInPerson(user, contact);
  await contact.reinstallApp();
  await completeSignUp(contact, server);
  await pressButton(contact, 'Not now');
  await startChat(contact, user);
  await pressButton(contact, 'Voice call');
  await expect(user.page.getByText('Incoming voice call')).toBeVisible();
  await expect(getContactBadge('Key changed')).toBeVisible();

  await pressButton(user, 'Accept');
  await pressButton(user, 'Continue anyway');
  await waitUntilConnected(user);
  await expect(getContactBadge('Key changed')).toBeVisible();
  await expect(getProtectionBadge(user)).toBeHidden();
});
