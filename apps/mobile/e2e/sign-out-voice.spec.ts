import { fileURLToPath } from 'node:url';
import { connectCall } from './support/call-flows';
import { expect, test } from './support/fixtures';
import { completeSignUp, connectUsers, pressButton, signOut, startChat } from './support/flows';
import { installMediaProbes } from './support/media-probes';

const CLIP_PATH = fileURLToPath(new URL('fixtures/speech.wav', import.meta.url));
/** The clip plays in real time: about 26 s to learn, then 10 s for the first result. */
const MATCH_TIMEOUT_MS = 90_000;

test('after sign-out, a learned voice has to be learned again', async ({ signUp, server }) => {
  test.slow();
  const [listener, speaker] = await Promise.all([signUp('Listener'), signUp('Speaker')]);
  await (await installMediaProbes(speaker.page)).playClip(CLIP_PATH);
  await connectUsers(listener, speaker);
  await connectCall(listener, speaker);
  await expect(listener.page.getByText('Voice check: match')).toBeVisible({
    timeout: MATCH_TIMEOUT_MS,
  });
  await pressButton(listener, 'End call');

  await signOut(listener);
  await pressButton(listener, 'Done');
  await completeSignUp(listener, server);
  await startChat(listener, speaker);
  await connectCall(listener, speaker);

  await expect(listener.page.getByText('Voice check: learning')).toBeVisible();
});
