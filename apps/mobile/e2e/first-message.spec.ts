import { expect, test } from './support/fixtures';
import { addContact, getMessage, openChat, sendText } from './support/flows';

test('the recipient reads "hello", and the relay holds only ciphertext', async ({
  signUp,
  server,
}) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await Promise.all([addContact(sender, recipient), addContact(recipient, sender)]);
  // The relay deletes an envelope on delivery, so it is inspected while the recipient is offline.
  await recipient.killApp();

  await sendText(sender, 'hello');

  await expect(getMessage(sender, 'hello').getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(await server.executeSql('select nonce from envelopes')).not.toHaveLength(0);
  const relayContents = (await server.dumpDatabase()) + server.getLog();
  expect(relayContents).not.toContain('hello');
  expect(relayContents).not.toContain(Buffer.from('hello').toString('hex'));

  await recipient.launchApp();
  await openChat(recipient, 'Sender');
  await expect(getMessage(recipient, 'hello')).toBeVisible();
});
