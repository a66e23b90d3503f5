import { expect, test } from './support/fixtures';
import {
  completeSignUp,
  connectUsers,
  getMessage,
  openTab,
  pressButton,
  sendText,
  startChat,
  type User,
} from './support/flows';

test.describe('with a contact', () => {
  let user: User;
  let contact: User;

  test.beforeEach(async ({ signUp }) => {
    [user, contact] = await Promise.all([signUp('Speaker'), signUp('Front Desk')]);
    await connectUsers(user, contact);
  });

  test('a location is sent after the user confirms the named recipient', async () => {
    await user.runControl('openLink', 'alcove://share-location?name=front');
    await expect(user.page.getByRole('dialog', { name: 'Share location' })).toContainText(
      'Front Desk',
    );

    await pressButton(user, /^Send current location/);

    await expect(getMessage(contact, '38.89511, -77.03637')).toBeVisible();
  });

  test('a location that is not confirmed is not sent', async () => {
    await user.runControl('openLink', 'alcove://share-location?name=front');
    await expect(user.page.getByRole('button', { name: 'Send current location' })).toBeEnabled();

    await user.page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });

    await sendText(user, 'queued behind any location');
    await expect(getMessage(contact, 'queued behind any location')).toBeVisible();
    await expect(getMessage(contact, '38.89511')).toBeHidden();
  });

  test('a call link at a cold start rings only after the confirmation', async () => {
    const acceptButton = contact.page.getByRole('button', { name: 'Accept' });
    await user.launchApp();
    await user.runControl('openLink', 'alcove://call?name=Front+Desk');
    await expect(user.page.getByRole('dialog', { name: 'Start a voice call?' })).toContainText(
      'Front Desk',
    );
    await expect(acceptButton).toBeHidden();

    await pressButton(user, 'Call');

    await expect(acceptButton).toBeVisible();
  });
});

test.describe('with a contact who is offline', () => {
  let user: User;

  test.beforeEach(async ({ signUp, createAccount }) => {
    user = await signUp('Speaker');
    await startChat(user, await createAccount('Front Desk'));
  });

  test('an unknown name opens the picker', async () => {
    await user.runControl('openLink', 'alcove://call?name=Courier');
    await expect(user.page.getByRole('heading', { name: 'Choose who to call' })).toBeVisible();

    await pressButton(user, /^Front Desk/);

    await expect(user.page.getByRole('dialog', { name: 'Start a voice call?' })).toContainText(
      'Front Desk',
    );
  });

  test('the assistant learns a name when it is ticked', async () => {
    await openTab(user, 'Settings');
    await pressButton(user, /^Shortcuts/);
    expect(await user.runControl('listAssistantContactNames')).toEqual([]);

    await user.page.getByRole('checkbox', { name: 'Front Desk' }).click();

    await expect.poll(() => user.runControl('listAssistantContactNames')).toEqual(['Front Desk']);
  });
});

test('a link that arrives while signed out is discarded', async ({ openDevice, server }) => {
  const user = { ...(await openDevice()), displayName: 'Speaker', phoneE164: '+12025550101' };

  await user.runControl('openLink', 'alcove://share-location');

  await expect(user.page.getByRole('alert')).toHaveText('Sign in to use shortcuts.');
  await completeSignUp(user, server);
  await expect(user.page.getByRole('heading', { name: 'Start a conversation' })).toBeVisible();
});
