import { startGroupCall } from './support/call-flows';
import { expect, test } from './support/fixtures';
import { pressButton, type User } from './support/flows';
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
  await startGroupCall(caller, [first, second]);
  for (const invitee of [first, second]) await pressButton(invitee, 'Accept');
  await expect.poll(listCallerTones).toEqual([1000, 1600]);
  await expect.poll(listFirstTones).toEqual([400, 1600]);
  await expect.poll(listSecondTones).toEqual([400, 1000]);

  await pressButton(caller, 'End call');

  await expect(first.page.getByText('2 in call')).toBeVisible();
  await expect.poll(listFirstTones).toEqual([1600]);
  await expect.poll(listSecondTones).toEqual([1000]);
});
