// Saves a signed-in phone's storage, with test keys, as a fixture that later versions must open.
// Usage: npx tsx dev/write-format-fixture.ts version-N
import { startTestServer } from '@alcove/api/testing';
import { addMutualContacts, deliverText } from '../integration/harness/chat';
import { getTestPhoneNumber } from '../integration/harness/phone-numbers';
import { TestClient } from '../integration/harness/test-client';
import { saveFixture } from '../integration/keys/format-fixture';

const TEXT = 'Stored by an earlier version';

async function writeFormatFixture(name: string): Promise<void> {
  if (!/^version-\d+$/.test(name)) throw new Error(`name must be version-N, received "${name}"`);
  const server = await startTestServer();
  const sender = new TestClient(server, { phoneE164: getTestPhoneNumber(0) });
  const recipient = new TestClient(server, { phoneE164: getTestPhoneNumber(1) });
  try {
    for (const client of [sender, recipient]) {
      await client.launchApp();
      await client.signUp();
    }
    await addMutualContacts(sender, recipient);
    await deliverText(sender, recipient, TEXT);
    const keySummary = await recipient.lifecycle.getKeySummary();
    await recipient.lifecycle.dispose();
    saveFixture(name, recipient.storage, {
      phoneE164: recipient.phoneE164,
      text: TEXT,
      keySummary,
    });
  } finally {
    await Promise.all([sender.dispose(), recipient.dispose()]);
    await server.dispose();
  }
}

void writeFormatFixture(process.argv[2] ?? '');
