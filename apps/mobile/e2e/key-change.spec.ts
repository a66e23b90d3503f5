import { expectBadgeEverywhere, verifyInPerson } from './support/contact-flows';
import { expect, test } from './support/fixtures';
import {
  completeSignUp,
  connectUsers,
  getMessage,
  openChat,
  pressButton,
  sendText,
} from './support/flows';

test('a reinstall turns the badge red everywhere and holds messages back', async ({
  signUp,
  server,
}) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await connectUsers(sender, recipient);
  await verifyInPerson(sender, recipient);
  await sender.runControl('setOnline', false);
  await sendText(sender, 'held back');

  await recipient.reinstallApp();
  await completeSignUp(recipient, server);
  await pressButton(recipient, 'Not now');
  await sender.runControl('setOnline', true);
  await sender.launchApp();

  await expectBadgeEverywhere(sender, recipient, 'Key changed');
  const message = getMessage(sender, 'held back');
  await expect(message.getByRole('img', { name: 'Waiting to send' })).toBeVisible();

  await pressButton(sender, 'Continue anyway');
  await openChat(recipient, 'held back');
  await expect(getMessage(recipient, 'held back')).toBeVisible();
  const chatTitle = sender.page.getByRole('button', { name: 'Recipient' });
  await expect(chatTitle.getByRole('img', { name: 'Key changed' })).toBeVisible();
});
