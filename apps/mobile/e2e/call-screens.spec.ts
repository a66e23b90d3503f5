import { waitUntilConnected } from './support/call-flows';
import { expect, test } from './support/fixtures';
import {
  connectUsers,
  getMessage,
  openTab,
  pressButton,
  sendText,
  startChat,
  type User,
} from './support/flows';

test.describe('a call that does not happen', () => {
  let caller: User;
  let callee: User;

  test.beforeEach(async ({ signUp }) => {
    [caller, callee] = await Promise.all([signUp('Caller'), signUp('Callee')]);
    await startChat(caller, callee);
  });

  test('links to Settings when the microphone is denied', async () => {
    await caller.runControl('setPermission', 'microphone', 'blocked');
    await pressButton(caller, 'Voice call');
    await expect(caller.page.getByRole('heading', { name: 'Allow the microphone' })).toBeVisible();
    await expect(caller.page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('says that it was declined', async () => {
    await pressButton(caller, 'Voice call');
    await pressButton(callee, 'Decline');
    await expect(caller.page.getByRole('heading', { name: 'Declined' })).toBeVisible();
  });

  test('is listed as missed when the caller hangs up', async () => {
    await pressButton(caller, 'Voice call');
    await expect(callee.page.getByText('Incoming voice call')).toBeVisible();
    await pressButton(caller, 'End call');
    await openTab(callee, 'Calls');
    await expect(callee.page.getByRole('button', { name: /Missed voice call/ })).toBeVisible();
  });

  test('says that there is no connection', async () => {
    await caller.runControl('setOnline', false);
    await expect(caller.page.getByRole('status')).toContainText('No connection');
    await pressButton(caller, 'Voice call');
    await expect(caller.page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  });
});

test('a call answered over the lock screen reaches the chat only after unlocking', async ({
  signUp,
}) => {
  const [caller, callee] = await Promise.all([signUp('Caller'), signUp('Callee')]);
  await connectUsers(caller, callee);
  await sendText(caller, 'confidential');
  await expect(getMessage(callee, 'confidential')).toBeVisible();
  await callee.runControl('setLocked', true);

  await pressButton(caller, 'Voice call');
  await pressButton(callee, 'Accept');
  await waitUntilConnected(caller, callee);

  await expect(callee.page.getByText('confidential')).toHaveCount(0);
  await expect(callee.page.getByRole('button', { name: /Minimize call|Open chat/ })).toHaveCount(0);

  await callee.runControl('setLocked', false);
  await pressButton(callee, 'Open chat');
  await expect(getMessage(callee, 'confidential')).toBeVisible();
  await expect(callee.page.getByRole('status')).toContainText('also protected by the call’s key');

  await pressButton(callee, /^Return to call/);
  await expect(callee.page.getByRole('button', { name: 'End call' })).toBeVisible();
});
