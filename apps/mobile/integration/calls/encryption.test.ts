import type { LinkSignal } from '@alcove/protocol';
import { afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { chatKeys } from '../../src/database/schema/sessions';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { listNotices, listTexts, sendText, waitForStatus, waitForText } from '../harness/chat';
import {
  answerCall,
  connectCall,
  getCall,
  getLatestConnection,
  listConnections,
  sortByDeviceId,
  startCall,
} from './call-steps';
import { resetCalls, waitForEmptyQueues } from './reset-calls';

const harness = setUpHarness();
let offerer: TestClient;
let answerer: TestClient;

/** Flips one bit of `field` in each signal of `kind`, before the session encrypts it. */
function corruptSignals(
  { services: { outbox } }: TestClient,
  kind: LinkSignal['kind'],
  field: string,
): void {
  const { enqueuePayload } = outbox;
  vi.spyOn(outbox, 'enqueuePayload').mockImplementation((transaction, outgoing) => {
    const { payload } = outgoing;
    const signal =
      payload.kind === 'callLink' && payload.signals.find((entry) => entry.kind === kind);
    if (signal) {
      const bytes = Reflect.get(signal, field) as Uint8Array;
      Reflect.set(
        signal,
        field,
        bytes.map((byte, index) => (index === 0 ? byte ^ 1 : byte)),
      );
    }
    return enqueuePayload(transaction, outgoing);
  });
}

async function expectEncryptionFailure(verifier: TestClient): Promise<void> {
  await startCall(offerer, [answerer]);
  await answerCall(answerer);

  await expect
    .poll(() => [offerer, answerer].map((client) => getCall(client)?.endReason))
    .toEqual(['encryptionFailed', 'encryptionFailed']);
  expect([offerer, answerer].flatMap(listConnections)).toEqual([]);
  expect(getLatestConnection(verifier).operations).not.toContain('attach:audio');
}

beforeAll(async () => {
  [offerer, answerer] = sortByDeviceId(...(await harness.createContactPair()));
});

afterEach(async () => {
  vi.restoreAllMocks();
  await resetCalls(harness, [offerer, answerer]);
});

describe('media keys', () => {
  it('differ for each direction and each call', async () => {
    const keys = [];
    for (let callIndex = 0; callIndex < 2; callIndex++) {
      await connectCall(offerer, [answerer]);
      keys.push(...[offerer, answerer].map((client) => getLatestConnection(client).keys?.sendKey));
      await resetCalls(harness, [offerer, answerer]);
    }

    expect(new Set(keys.map(String)).size).toBe(4);
  });

  it.each([
    ['offer', 'identityCiphertext', 'offerer'],
    ['offer', 'agreementPublicKey', 'offerer'],
    ['answer', 'pqCiphertext', 'offerer'],
    ['answer', 'identityCiphertext', 'offerer'],
    ['answer', 'mac', 'offerer'],
    ['confirm', 'mac', 'answerer'],
  ] as const)(
    'a changed %s.%s ends the call before the %s attaches a track',
    async (kind, field, role) => {
      for (const client of [offerer, answerer]) corruptSignals(client, kind, field);

      await expectEncryptionFailure({ offerer, answerer }[role]);
    },
  );

  it('has no fallback when frame encryption is unavailable', async () => {
    const { webRtc } = answerer.adapters.callMedia;
    webRtc.isFrameEncryptionAvailable = false;
    onTestFinished(() => {
      webRtc.isFrameEncryptionAvailable = true;
    });

    await expectEncryptionFailure(answerer);
  });
});

describe('a message sent in a call', () => {
  it('is marked as protected by the call, unlike one sent after it', async () => {
    await connectCall(offerer, [answerer]);
    await sendText(answerer, offerer, 'during');
    const messageDuringCall = await waitForText(offerer, answerer.accountId, 'during');
    answerer.services.calls.leaveCall();
    await sendText(answerer, offerer, 'after');
    const messageAfterCall = await waitForText(offerer, answerer.accountId, 'after');

    expect([messageDuringCall.isCallProtected, messageAfterCall.isCallProtected]).toEqual([
      true,
      false,
    ]);
  });

  it('still decrypts after the call and a restart', async () => {
    await connectCall(offerer, [answerer]);
    await answerer.goOffline();
    await sendText(offerer, answerer, 'delayed');
    await waitForStatus(offerer, answerer.accountId, 'sent');

    await answerer.launchApp();
    await answerer.goOnline();

    expect(await waitForText(answerer, offerer.accountId, 'delayed')).toMatchObject({
      isCallProtected: true,
    });
  });

  it("does not decrypt without the call's chat key", async () => {
    const recipient = await harness.createTestClient();
    await connectCall(offerer, [recipient]);
    await waitForEmptyQueues(harness, [offerer, recipient]);
    await recipient.services.database.runTransaction((transaction) =>
      transaction.update(chatKeys).set({ key: new Uint8Array(32) }),
    );

    await sendText(offerer, recipient, 'secret');

    await waitUntil(async () =>
      (await listNotices(recipient, offerer.accountId)).includes('undecryptable'),
    );
    expect(await listTexts(recipient, offerer.accountId)).toEqual([]);
  });
});
