import { expect, test } from './support/fixtures';
import { connectUsers, getMessage, openTab, sendText } from './support/flows';

test('a notification pressed during a cold start opens its chat', async ({ signUp }) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await connectUsers(sender, recipient);
  await recipient.runControl('setPermission', 'notifications', 'granted');
  await openTab(recipient, 'Chats');
  await sendText(sender, 'hello');
  const listNotifications = async () => (await recipient.runControl('getNotifications')).chats;
  await expect.poll(listNotifications).toMatchObject([{ title: 'New message' }]);
  const conversationId = (await listNotifications())[0]?.conversationId ?? '';

  await recipient.launchApp();
  await recipient.runControl('pressNotificationAction', { kind: 'openChat', conversationId });

  await expect(getMessage(recipient, 'hello')).toBeVisible();
});
