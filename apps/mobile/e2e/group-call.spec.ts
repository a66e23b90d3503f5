import { expect, test } from './support/fixtures';
import { getMessage, openTab, pressButton, sendText, startChat, type User } from './support/flows';
import { installMediaProbes } from './support/media-probes';

/** Returns a function that lists the tones that `user` hears. */
async function playTone(user: User, frequencyHz: number): Promise<() => Promise<number[]>> {
  const probes = await installMediaProbes(user.page);
  await probes.playTone(frequencyHz);
  return async () => (await probes.getReceivedMedia()).frequenciesHz;
}

test('three people hear each other, and two go on when one leaves', async ({ signUp }) => {
  const [caller, first, second] = await Promise.all([
    signUp('Caller'),
    signUp('First'),
    signUp('Second'),
  ]);
  const listCallerTones = await playTone(caller, 400);
  const listFirstTones = await playTone(first, 1000);
  const listSecondTones = await playTone(second, 1600);

  await test.step('start the call', async () => {
    for (const invitee of [first, second]) await startChat(caller, invitee);
    await openTab(caller, 'Calls');
    await pressButton(caller, 'New group call');
    for (const name of ['First', 'Second'])
      await caller.page.getByRole('checkbox', { name }).click();
    await pressButton(caller, 'Call 2 people');
    for (const invitee of [first, second]) await pressButton(invitee, 'Accept');
  });

  await test.step('everyone hears the two others', async () => {
    await expect.poll(listCallerTones).toEqual([1000, 1600]);
    await expect.poll(listFirstTones).toEqual([400, 1600]);
    await expect.poll(listSecondTones).toEqual([400, 1000]);
  });

  await test.step('the caller leaves', async () => {
    await pressButton(caller, 'End call');
    await expect(first.page.getByText('2 in call')).toBeVisible();
    await expect.poll(listFirstTones).toEqual([1600]);
    await expect.poll(listSecondTones).toEqual([1000]);
  });

  await test.step('the group has a chat and a member list', async () => {
    for (const member of [first, second]) await pressButton(member, 'Open chat');
    await sendText(first, 'agenda');
    await expect(getMessage(second, 'agenda')).toContainText('First');
    await pressButton(second, /^Caller, First/);
    await expect(second.page.getByRole('dialog', { name: 'Group' })).toContainText('Caller');
  });
});
