import { voiceProfiles } from '../../../src/database/schema/voice-profiles';
import { connectCall, getCall, getLatestConnection, learnVoice } from '../../calls/call-steps';
import { waitUntil } from '../../harness';
import { deliverText } from '../../harness/chat';
import type { ScenarioContext } from '../scenario';

const TEXT = 'a message written during the call';

// The scan collects the call's chat key with the other keys in the database.
export async function runScenario({
  sender,
  recipient,
  addSecret,
}: ScenarioContext): Promise<void> {
  await connectCall(sender, [recipient]);
  const { sendKey, receiveKey } = await waitUntil(() => getLatestConnection(sender).keys);
  addSecret("the caller's media key", sendKey);
  addSecret("the callee's media key", receiveKey);

  await deliverText(sender, recipient, TEXT);
  addSecret('a message in a call', TEXT);

  await learnVoice(recipient, sender);
  const { embedding } = await waitUntil(() =>
    recipient.services.database.runQuery((reader) => reader.select().from(voiceProfiles).get()),
  );
  addSecret('a voice profile', embedding.subarray(0, 64));

  sender.services.calls.leaveCall();
  await waitUntil(() => getCall(recipient)?.phase === 'ended');
}
