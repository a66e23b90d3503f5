import { fileURLToPath } from 'node:url';
import { connectCall } from './support/call-flows';
import { openContactDetails } from './support/contact-flows';
import { expect, test } from './support/fixtures';
import {
  completeSignUp,
  connectUsers,
  openTab,
  pressButton,
  startChat,
  type User,
} from './support/flows';
import { installMediaProbes } from './support/media-probes';

const CLIP_PATH = fileURLToPath(new URL('fixtures/speech.wav', import.meta.url));
/** The clip plays in real time: about 26 s to learn, then 10 s for the first result. */
const MATCH_TIMEOUT_MS = 90_000;

let listener: User;
let speaker: User;

test.beforeEach('learn a voice in a call', async ({ signUp }) => {
  test.slow();
  [listener, speaker] = await Promise.all([signUp('Listener'), signUp('Speaker')]);
  await (await installMediaProbes(speaker.page)).playClip(CLIP_PATH);
  await connectUsers(listener, speaker);
  await connectCall(listener, speaker);
  await expect(listener.page.getByText('Voice check: match')).toBeVisible({
    timeout: MATCH_TIMEOUT_MS,
  });
  await pressButton(listener, 'End call');
  await openContactDetails(listener, speaker);
  await expect(listener.page.getByText('Learned, and kept on this phone only')).toBeVisible();
});

test('Contact details resets a learned voice', async () => {
  await pressButton(listener, 'Reset');
  await pressButton(listener, 'Reset profile');
  await expect(listener.page.getByText('Not learned yet')).toBeVisible();
});

test('sign-out erases a learned voice, and the next call starts learning', async ({ server }) => {
  await openTab(listener, 'Settings');
  await pressButton(listener, 'Sign out');
  await pressButton(listener, 'Sign out and erase');
  await expect(
    listener.page.getByRole('heading', { name: 'Erased from this phone' }),
  ).toBeVisible();
  await pressButton(listener, 'Done');

  await completeSignUp(listener, server);
  await startChat(listener, speaker);
  await connectCall(listener, speaker);
  await expect(listener.page.getByText('Voice check: learning')).toBeVisible();
});
