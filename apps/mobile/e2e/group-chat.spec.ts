import { startGroupCall } from './support/call-flows';
import { expect, test } from './support/fixtures';
import { getMessage, openChat, pressButton, sendText, type User } from './support/flows';

let caller: User;
let member: User;

test.beforeEach(
  'create a group with a call that nobody answers',
  async ({ signUp, createAccount }) => {
    [caller, member] = await Promise.all([signUp('Caller'), signUp('First')]);
    await startGroupCall(caller, [member, await createAccount('Second')]);
    await pressButton(caller, 'End call');
    await Promise.all([openChat(caller, 'First, Second'), openChat(member, 'Missed voice call')]);
  },
);

test('a group message names its sender', async () => {
  await sendText(member, 'agenda');

  await expect(getMessage(caller, 'agenda')).toContainText('First');
});

test("the group's title opens its member list", async () => {
  await pressButton(caller, /^First, Second/);

  const sheet = caller.page.getByRole('dialog', { name: 'Group' });
  await expect(sheet.getByRole('button')).toContainText(['First', 'Second']);
});

test('a member who leaves is named in the chat instead of the title', async () => {
  await pressButton(member, /^Caller, /);
  await pressButton(member, 'Leave group');
  await pressButton(member, 'Leave');

  await expect(getMessage(caller, 'left the group')).toContainText('First');
  await expect(caller.page.getByRole('button', { name: /^Group with Second/ })).toBeVisible();
});
