import { connectCall } from './support/call-flows';
import { expect, test } from './support/fixtures';
import { getMessage, openTab, pressButton, sendText, startChat, type User } from './support/flows';

let caller: User;
let callee: User;

test.beforeEach(async ({ signUp }) => {
  [caller, callee] = await Promise.all([signUp('Caller'), signUp('Callee')]);
  await startChat(caller, callee);
});

test.describe('a call that does not happen', () => {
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

test('a call answered over the lock screen reaches the chat only after unlocking', async () => {
  await startChat(callee, caller);
  await sendText(caller, 'confidential');
  await expect(getMessage(callee, 'confidential')).toBeVisible();
  await callee.runControl('setLocked', true);

  await connectCall(caller, callee);

  await expect(callee.page.getByText('confidential')).toHaveCount(0);
  await expect(callee.page.getByRole('button', { name: /Minimize call|Open chat/ })).toHaveCount(0);

  await callee.runControl('setLocked', false);
  await pressButton(callee, 'Open chat');
  await expect(getMessage(callee, 'confidential')).toBeVisible();
});

test.describe('the chat during a call', () => {
  test.beforeEach(async () => {
    await connectCall(caller, callee);
    await pressButton(caller, 'Open chat');
  });

  test("says that the call's key protects it", async () => {
    await expect(caller.page.getByRole('status')).toContainText('also protected by the call’s key');
  });

  test('has a bar that returns to the call', async () => {
    await pressButton(caller, /^Return to call/);

    await expect(caller.page.getByRole('button', { name: 'End call' })).toBeVisible();
  });
});
