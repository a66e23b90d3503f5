import { waitUntilConnected } from './support/call-flows';
import { expect, test } from './support/fixtures';
import {
  connectUsers,
  getMessage,
  openTab,
  pressButton,
  sendText,
  startChat,
} from './support/flows';

test('a call that does not happen says why', async ({ signUp }) => {
  const [caller, callee] = await Promise.all([signUp('Caller'), signUp('Callee')]);
  await startChat(caller, callee);

  await test.step('denied microphone', async () => {
    await caller.runControl('setPermission', 'microphone', 'blocked');
    await pressButton(caller, 'Voice call');
    await expect(caller.page.getByRole('heading', { name: 'Allow the microphone' })).toBeVisible();
    await pressButton(caller, 'Open Settings');
    await caller.runControl('setPermission', 'microphone', 'granted');
  });

  await test.step('declined', async () => {
    await pressButton(caller, 'Voice call');
    await pressButton(callee, 'Decline');
    await expect(caller.page.getByRole('heading', { name: 'Declined' })).toBeVisible();
  });

  await test.step('missed', async () => {
    await pressButton(caller, 'Call again');
    await pressButton(caller, 'End call');
    await openTab(callee, 'Calls');
    await expect(callee.page.getByRole('button', { name: /Missed voice call/ })).toBeVisible();
  });

  await test.step('offline', async () => {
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
