import { assert, beforeEach, describe, expect, it } from 'vitest';

import { establishTestSessions } from '../../dev/test-devices';
import { createTestEndpoint, type TestEndpoint } from '../../dev/test-endpoint';
import {
  corruptByte,
  getFailureReason,
  primitives,
  SMALL_ORDER_KEY,
  UNREDUCED_PQ_KEY,
} from '../../dev/test-support';
import type { Envelope } from './envelope';
import { encodeHeader, parseHeader, type EnvelopeHeader } from './header';
import {
  MAX_SKIPPED_MESSAGES,
  MAX_STORED_SKIPPED_KEYS,
  SKIPPED_KEY_LIFETIME_MS,
  STEP_INTERVAL_MS,
  STEP_MESSAGE_COUNT,
} from './limits';
import { pruneSession } from './session';

const sessions = establishTestSessions(primitives, 0);
let initiator: TestEndpoint;
let responder: TestEndpoint;

beforeEach(() => {
  initiator = createTestEndpoint(sessions.initiator);
  responder = createTestEndpoint(sessions.responder);
});

function createNextHeader(endpoint: TestEndpoint, now = 0): EnvelopeHeader {
  return parseHeader(endpoint.encryptText('', { now }).ciphertext);
}

function forgeHeader(envelope: Envelope, changes: Partial<EnvelopeHeader>): Envelope {
  const ciphertext = encodeHeader({ ...parseHeader(envelope.ciphertext), ...changes });
  return { ...envelope, ciphertext };
}

describe('step schedule', () => {
  it("steps with the responder's first reply", () => {
    expect(sessions.initiator.receivingChain).toMatchObject({ epoch: 1, index: 1 });
  });

  it.each([
    [STEP_MESSAGE_COUNT - 1, 0],
    [STEP_MESSAGE_COUNT, 2],
  ])('after %d messages in both directions sends in epoch %d', (messageCount, expectedEpoch) => {
    const receivedCount = 1;
    initiator.discardMessages(messageCount - receivedCount);

    expect(createNextHeader(initiator).epoch).toBe(expectedEpoch);
  });

  it.each([
    [STEP_INTERVAL_MS - 1, 0],
    [STEP_INTERVAL_MS, 2],
    [-STEP_INTERVAL_MS, 2],
  ])('after the clock moves by %d ms sends in epoch %d', (now, expectedEpoch) => {
    expect(createNextHeader(initiator, now).epoch).toBe(expectedEpoch);
  });

  it('does not step twice in a row', () => {
    responder.discardMessages(STEP_MESSAGE_COUNT);

    expect(createNextHeader(responder, STEP_INTERVAL_MS).epoch).toBe(1);
  });

  it('repeats a step while the peer acknowledges only an earlier epoch', () => {
    const { step } = createNextHeader(initiator, STEP_INTERVAL_MS);
    assert(step);

    initiator.decryptText(responder.encryptText(''));

    expect(createNextHeader(initiator).step).toEqual(step);
  });

  it('omits a step once the peer acknowledges it', () => {
    responder.decryptText(initiator.encryptText(''));

    expect(createNextHeader(responder).step).toBeNull();
  });
});

describe('step secrets', () => {
  it.each(['agreementPrivateKey', 'pqPrivateKey'] as const)(
    "needs the recipient's %s to follow a step",
    (keyName) => {
      const { turn } = sessions.responder;
      assert(turn.side === 'peer');
      const privateKey = { ...turn.privateKey, [keyName]: corruptByte(turn.privateKey[keyName]) };
      const attacker = createTestEndpoint({ ...sessions.responder, turn: { ...turn, privateKey } });
      const envelope = initiator.encryptText('', { now: STEP_INTERVAL_MS });

      expect(getFailureReason(() => attacker.decryptText(envelope))).toBe('authenticationFailed');
    },
  );

  it('needs the previous root key to follow a step', () => {
    const rootKey = corruptByte(sessions.responder.rootKey);
    const attacker = createTestEndpoint({ ...sessions.responder, rootKey });
    const envelope = initiator.encryptText('', { now: STEP_INTERVAL_MS });

    expect(getFailureReason(() => attacker.decryptText(envelope))).toBe('authenticationFailed');
  });

  it('locks out a copy of the session once its owner has stepped', () => {
    const attacker = createTestEndpoint(sessions.responder);
    const compromised = initiator.encryptText('', { now: STEP_INTERVAL_MS });
    attacker.decryptText(compromised);
    attacker.encryptText('', { now: STEP_INTERVAL_MS });
    responder.decryptText(compromised);
    initiator.decryptText(responder.encryptText('', { now: STEP_INTERVAL_MS }));

    const envelope = initiator.encryptText('secret', { now: STEP_INTERVAL_MS });

    expect(responder.decryptText(envelope)).toBe('secret');
    expect(getFailureReason(() => attacker.decryptText(envelope))).toBe('authenticationFailed');
  });
});

describe('skipped messages', () => {
  it('decrypts a message that arrives after a later step', () => {
    const delayed = initiator.encryptText('delayed');
    responder.decryptText(initiator.encryptText('', { now: STEP_INTERVAL_MS }));

    expect(responder.decryptText(delayed)).toBe('delayed');
  });

  it('stores only the newest keys of a long gap', () => {
    const evicted = initiator.encryptText('evicted');
    const oldestStored = initiator.encryptText('stored');
    initiator.discardMessages(MAX_STORED_SKIPPED_KEYS - 1);

    responder.decryptText(initiator.encryptText(''));

    expect(getFailureReason(() => responder.decryptText(evicted))).toBe('missingKey');
    expect(responder.decryptText(oldestStored)).toBe('stored');
  });

  it.each([
    [SKIPPED_KEY_LIFETIME_MS - 1, null],
    [SKIPPED_KEY_LIFETIME_MS, 'missingKey'],
  ])('for a message delayed by %d ms the failure reason is %s', (now, expected) => {
    const delayed = initiator.encryptText('');
    responder.decryptText(initiator.encryptText(''));

    expect(getFailureReason(() => responder.decryptText(delayed, { now }))).toBe(expected);
  });

  it('prunes expired keys from an idle session', () => {
    initiator.discardMessages(1);
    responder.decryptText(initiator.encryptText(''));

    expect(pruneSession(responder.getSession(), SKIPPED_KEY_LIFETIME_MS).skippedRanges).toEqual([]);
  });
});

describe('forged headers', () => {
  it.each([
    ['X25519', { agreementPublicKey: SMALL_ORDER_KEY }],
    ['ML-KEM', { pqPublicKey: UNREDUCED_PQ_KEY }],
  ])('reports a step with an invalid %s key', (_algorithm, changes) => {
    const envelope = initiator.encryptText('', { now: STEP_INTERVAL_MS });
    const { step } = parseHeader(envelope.ciphertext);
    assert(step);
    const ratchetPublicKey = { ...step.ratchetPublicKey, ...changes };
    const forged = forgeHeader(envelope, { step: { ...step, ratchetPublicKey } });

    expect(getFailureReason(() => responder.decryptText(forged))).toBe('malformedInput');
  });

  it.each([
    [{ epoch: 0, index: 1 + MAX_SKIPPED_MESSAGES }, 'authenticationFailed'],
    [{ epoch: 0, index: 2 + MAX_SKIPPED_MESSAGES }, 'skipLimitExceeded'],
    [{ previousChainLength: 2 ** 32 - 1 }, 'skipLimitExceeded'],
    [{ previousChainLength: 2, index: MAX_SKIPPED_MESSAGES }, 'skipLimitExceeded'],
    [{ epoch: 1 }, 'missingKey'],
    [{ epoch: 4 }, 'missingKey'],
    [{ step: null }, 'missingKey'],
  ])('reports %j as %s', (changes, expected) => {
    const forged = forgeHeader(initiator.encryptText('', { now: STEP_INTERVAL_MS }), changes);

    expect(getFailureReason(() => responder.decryptText(forged))).toBe(expected);
  });
});
