import { expect, test } from './support/fixtures';
import { connectUsers, getMessage, openChat, sendText } from './support/flows';

test('the panel shows the code that signs a device in', async ({ page, server }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`index.html?serverUrl=${server.url}`);
  const device = page.getByTitle('Device A').contentFrame();
  await device.getByRole('button', { name: 'Continue with phone number' }).click();
  await device.getByRole('textbox').fill(await page.getByRole('listitem').first().innerText());
  await device.getByRole('button', { name: 'Send code' }).click();

  const code = await page.getByRole('status').innerText();
  await device.getByRole('textbox', { name: 'Code' }).fill(code);

  await expect(device.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('a message written offline survives a restart and is then sent', async ({ signUp }) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await connectUsers(sender, recipient);
  await sender.runControl('setOnline', false);
  await expect(sender.page.getByRole('status')).toContainText('No connection');
  await sendText(sender, 'hello');
  await expect(
    getMessage(sender, 'hello').getByRole('img', { name: 'Waiting to send' }),
  ).toBeVisible();

  await sender.launchApp();

  await expect(getMessage(recipient, 'hello')).toBeVisible();
  await openChat(sender, 'Recipient');
  await expect(getMessage(sender, 'hello').getByRole('img', { name: 'Read' })).toBeVisible();
});
