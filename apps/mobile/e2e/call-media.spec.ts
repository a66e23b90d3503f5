import { connectCall, toggleControl } from './support/call-flows';
import { expect, test } from './support/fixtures';
import { pressButton, startChat, type User } from './support/flows';
import { installMediaProbes, type MediaProbes } from './support/media-probes';

let caller: User;
let callee: User;
let callerProbes: MediaProbes;
let calleeProbes: MediaProbes;

test.beforeEach(async ({ signUp }) => {
  [caller, callee] = await Promise.all([signUp('Caller'), signUp('Callee')]);
  await startChat(caller, callee);
  callerProbes = await installMediaProbes(caller.page);
  calleeProbes = await installMediaProbes(callee.page);
  await callerProbes.playTone(400);
});

test('a video call carries audio and video both ways', async () => {
  await calleeProbes.playTone(1000);

  await connectCall(caller, callee, 'Video call');

  await expect.poll(() => calleeProbes.getReceivedMedia()).toMatchObject({ frequenciesHz: [400] });
  await expect.poll(() => callerProbes.getReceivedMedia()).toMatchObject({ frequenciesHz: [1000] });
  for (const probes of [callerProbes, calleeProbes]) {
    await expect
      .poll(async () => (await probes.getReceivedMedia()).videoFrameCount)
      .toBeGreaterThan(5);
  }
  await expect(callee.page.getByTestId('remote-video')).not.toHaveJSProperty('videoWidth', 0);
});

test('Mute silences the microphone', async () => {
  await connectCall(caller, callee);
  await expect.poll(() => calleeProbes.getReceivedMedia()).toMatchObject({ frequenciesHz: [400] });

  await toggleControl(caller, 'Mute');

  await expect.poll(() => calleeProbes.getReceivedMedia()).toMatchObject({ frequenciesHz: [] });
  await expect(callee.page.getByText('Muted')).toBeVisible();
});

// This is also the only test that fails if frames bypass the encryption transforms.
test('with a wrong media key, the call ends before anything is heard or decoded', async () => {
  await calleeProbes.corruptReceiveKey();

  await pressButton(caller, 'Video call');
  await pressButton(callee, 'Accept');

  for (const { page } of [caller, callee]) {
    await expect(page.getByRole('heading', { name: 'Couldn’t be secured' })).toBeVisible();
  }
  expect(await calleeProbes.getReceivedMedia()).toMatchObject({
    firstAudioTime: null,
    videoFrameCount: 0,
  });
});
