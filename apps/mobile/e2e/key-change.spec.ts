import { expectBadgeEverywhere, verifyInPerson } from './support/contact-flows';
import { expect, test } from './support/fixtures';
import {
  completeSignUp,
  connectUsers,
  getMessage,
  getMessageIcon,
  openChat,
  pressButton,
  sendText,
  type User,
} from './support/flows';

let sender: User;
let recipient: User;

test.beforeEach(
  'a verified contact reinstalls while a message is queued',
  async ({ signUp, server }) => {
    [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
    await connectUsers(sender, recipient);
    await verifyInPerson(sender, recipient);
    await sender.runControl('setOnline', false);
    await sendText(sender, 'held back');

    await recipient.reinstallApp();
    await completeSignUp(recipient, server);
    await pressButton(recipient, 'Not now');
    await sender.runControl('setOnline', true);
    await sender.launchApp();
  },
);

test('a reinstall turns the badge red everywhere', async () => {
  await expectBadgeEverywhere(sender, recipient, 'Key changed');
});

test('a reinstall holds messages back until "Continue anyway"', async () => {
  await openChat(sender, 'Recipient');
  await expect(sender.page.getByRole('heading', { name: /security key changed/ })).toBeVisible();
  await expect(getMessageIcon(sender, 'held back', 'Waiting to send')).toBeVisible();

  await pressButton(sender, 'Continue anyway');

  await openChat(recipient, 'held back');
  await expect(getMessage(recipient, 'held back')).toBeVisible();
});
