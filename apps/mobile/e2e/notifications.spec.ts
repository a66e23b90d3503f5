import { expect, test } from './support/fixtures';
import { connectUsers, getMessage, openTab, pressButton, sendText } from './support/flows';

test('a notification pressed during a cold start opens its chat', async ({ signUp }) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await connectUsers(sender, recipient);
  await openTab(recipient, 'Chats');
  await sendText(sender, 'hello');
  const listNotifications = async () => (await recipient.runControl('getNotifications')).chats;
  await expect.poll(listNotifications).toMatchObject([{ title: 'New message' }]);
  const conversationId = (await listNotifications())[0]?.conversationId ?? '';

  await recipient.launchApp();
  await recipient.runControl('pressNotificationAction', { kind: 'openChat', conversationId });

  await expect(getMessage(recipient, 'hello')).toBeVisible();
});

test('a call answered over the lock screen gives no access to the chats', async ({ signUp }) => {
  const [caller, callee] = await Promise.all([signUp('Caller'), signUp('Callee')]);
  await connectUsers(caller, callee);
  await sendText(caller, 'confidential');
  await expect(getMessage(callee, 'confidential')).toBeVisible();
  await callee.runControl('setLocked', true);
  await pressButton(caller, 'Voice call');

  await pressButton(callee, 'Accept');

  await expect(callee.page.getByRole('button', { name: 'End call' })).toBeVisible();
  await expect(callee.page.getByText('confidential')).toHaveCount(0);
});
