import { ACK_TIMEOUT_MS } from '@alcove/protocol';
import fc from 'fast-check';
import { chunk } from 'es-toolkit/array';
import { expect, it } from 'vitest';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { listMessages, listTexts, sendText } from '../harness/chat';

const MESSAGE_COUNT = 1_000;
const MESSAGES_PER_FAULT = 25;
const SEED = 7;

const harness = setUpHarness();

async function dropConnection(client: TestClient) {
  await client.goOffline();
  await client.goOnline();
}

async function loseAcks(client: TestClient) {
  client.network.discardReplies();
  await client.clock.yieldToEventLoop();
  client.clock.advanceTime(ACK_TIMEOUT_MS);
  await dropConnection(client);
}

function restartApp(client: TestClient) {
  return client.launchApp();
}

async function countMessages(client: TestClient, status: string) {
  const rows = await client.executeSql('SELECT count(*) FROM messages WHERE status = ?', [status]);
  return Number(rows[0]?.[0]);
}

it(
  'delivers 1,000 messages once each and in order through faults on both clients',
  { timeout: 180_000 },
  async () => {
    const [sender, recipient] = await harness.createContactPair();
    const texts = Array.from({ length: MESSAGE_COUNT }, (_, index) => `message ${index}`);
    const batches = chunk(texts, MESSAGES_PER_FAULT);
    const faults = fc.sample(
      fc.record({
        injectFault: fc.constantFrom(dropConnection, loseAcks, restartApp),
        isOnSender: fc.boolean(),
        deliveredCount: fc.nat(MESSAGES_PER_FAULT - 1),
      }),
      { seed: SEED, numRuns: batches.length },
    );

    for (const [index, { injectFault, isOnSender, deliveredCount }] of faults.entries()) {
      for (const text of batches[index] ?? []) await sendText(sender, recipient, text);
      const faultPosition = index * MESSAGES_PER_FAULT + deliveredCount;
      await waitUntil(async () => (await countMessages(recipient, 'delivered')) >= faultPosition);
      await injectFault(isOnSender ? sender : recipient);
    }

    await waitUntil(async () => (await countMessages(sender, 'delivered')) === MESSAGE_COUNT);
    expect(await listTexts(recipient, sender.accountId)).toEqual(texts);
    expect(await listMessages(recipient, sender.accountId)).toHaveLength(MESSAGE_COUNT);
  },
);
