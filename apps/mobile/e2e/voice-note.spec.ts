import { openContactDetails } from './support/contact-flows';
import { expect, test } from './support/fixtures';
import { connectUsers, pressButton, startChat } from './support/flows';
import { installMediaProbes } from './support/media-probes';

const TONE_FREQUENCY_HZ = 1_000;

/** Runs in the page. Resolves the loudest frequency, to the nearest 100 Hz, once `audio` is audible. */
function measureFrequencyHz(audio: HTMLAudioElement): Promise<number> {
  const minLevelDb = -30;
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { smoothingTimeConstant: 0 });
  const levelsDb = new Float32Array(analyser.frequencyBinCount);
  context.createMediaElementSource(audio).connect(analyser);

  return new Promise((resolve) => {
    setInterval(() => {
      analyser.getFloatFrequencyData(levelsDb);
      const peakLevelDb = Math.max(...levelsDb);
      const frequencyHz = (levelsDb.indexOf(peakLevelDb) * context.sampleRate) / analyser.fftSize;
      if (peakLevelDb > minLevelDb) resolve(Math.round(frequencyHz / 100) * 100);
    }, 20);
  });
}

test('a recorded tone plays on the other side, from the chosen position', async ({ signUp }) => {
  const [sender, recipient] = await Promise.all([signUp('Sender'), signUp('Recipient')]);
  await connectUsers(sender, recipient);
  await (await installMediaProbes(sender.page)).playTone(TONE_FREQUENCY_HZ);
  await pressButton(sender, 'Record voice note');
  await expect(sender.page.getByRole('timer')).not.toHaveText(/0:0[0-3]/);
  await pressButton(sender, 'Send voice note');

  const seekBar = recipient.page.getByRole('slider', { name: 'Position' });
  await seekBar.click();
  await expect(seekBar).toHaveAttribute('aria-valuetext', /^0:0[1-9] of/);
  await pressButton(recipient, 'Play voice note');

  expect(await recipient.page.locator('audio').evaluate(measureFrequencyHz)).toBe(
    TONE_FREQUENCY_HZ,
  );
});

test('without the microphone, recording offers the system settings', async ({
  signUp,
  createAccount,
}) => {
  const sender = await signUp('Sender');
  await startChat(sender, await createAccount('Recipient'));
  await sender.runControl('setPermission', 'microphone', 'blocked');

  await pressButton(sender, 'Record voice note');

  await expect(sender.page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(sender.page.getByRole('timer')).toHaveCount(0);
});

for (const { action, confirmation } of [
  { action: 'Delete chat', confirmation: 'Delete from this phone' },
  { action: 'Remove contact', confirmation: 'Remove and delete' },
]) {
  test(`${action} discards an unsent recording`, async ({ signUp, createAccount }) => {
    const [sender, recipient] = await Promise.all([signUp('Sender'), createAccount('Recipient')]);
    await startChat(sender, recipient);
    await pressButton(sender, 'Record voice note');
    await expect(sender.page.getByRole('timer')).not.toHaveText('0:00');
    await openContactDetails(sender, recipient);

    await pressButton(sender, action);
    await pressButton(sender, confirmation);

    await startChat(sender, recipient);
    await expect(sender.page.getByRole('button', { name: 'Record voice note' })).toBeVisible();
  });
}
