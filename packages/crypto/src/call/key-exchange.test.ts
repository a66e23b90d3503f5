import { hex } from '@scure/base';
import { describe, expect, it } from 'vitest';

import { createTestDevice } from '../../dev/test-devices';
import {
  corruptByte,
  corruptPrivateKey,
  primitives,
  SMALL_ORDER_KEY,
  UNREDUCED_PQ_KEY,
} from '../../dev/test-support';
import { KeyExchangeError } from '../errors';
import {
  acceptCallAnswer,
  acceptCallConfirmation,
  createCallAnswer,
  createCallOffer,
  type CallContext,
} from './key-exchange';

const INVALID_MAC = 'confirmation MAC is invalid';
const OTHER_ID = '9'.repeat(32);

const callId = '1'.repeat(32);
const offerer = createTestDevice(primitives);
const answerer = createTestDevice(primitives);
const offererContext = { callId, local: offerer, peer: answerer };
const answererContext = { callId, local: answerer, peer: offerer };

/** Runs the exchange up to the answer. */
function startExchange(answererChanges?: Partial<CallContext>) {
  const { offer, pendingOffer } = createCallOffer(primitives, offererContext, 'offer sdp');
  const context = { ...answererContext, ...answererChanges };
  return { pendingOffer, ...createCallAnswer(primitives, context, offer, 'answer sdp') };
}

function completeExchange() {
  const { pendingOffer, answer, pendingAnswer } = startExchange();
  const { confirmation, keys } = acceptCallAnswer(primitives, offererContext, pendingOffer, answer);
  return { offererKeys: keys, answererKeys: acceptCallConfirmation(pendingAnswer, confirmation) };
}

function corruptField(value: Uint8Array | string): Uint8Array | string {
  return typeof value === 'string' ? `${value}!` : corruptByte(value, value.length - 1);
}

describe('a completed exchange', () => {
  it('gives both sides matching keys', () => {
    const { offererKeys, answererKeys } = completeExchange();

    expect(answererKeys).toEqual({
      sendingMediaKey: offererKeys.receivingMediaKey,
      receivingMediaKey: offererKeys.sendingMediaKey,
      chatKey: offererKeys.chatKey,
    });
  });

  it('shares no key between directions, chat or calls', () => {
    const keys = [completeExchange(), completeExchange()].flatMap(({ offererKeys }) => [
      offererKeys.sendingMediaKey,
      offererKeys.receivingMediaKey,
      offererKeys.chatKey.key,
    ]);

    expect(new Set(keys.map((key) => hex.encode(key))).size).toBe(6);
  });
});

describe('createCallAnswer', () => {
  it.each([
    ['an X25519 key of small order', { agreementPublicKey: SMALL_ORDER_KEY }],
    ['an ML-KEM key out of range', { pqPublicKey: UNREDUCED_PQ_KEY }],
    ['a truncated ciphertext', { identityCiphertext: new Uint8Array(5) }],
  ])('rejects an offer with %s', (_case, changes) => {
    const offer = { ...createCallOffer(primitives, offererContext, '').offer, ...changes };

    expect(() => createCallAnswer(primitives, answererContext, offer, '')).toThrow(
      KeyExchangeError,
    );
  });
});

describe('acceptCallAnswer', () => {
  it.each(['agreementPrivateKey', 'pqPrivateKey'] as const)('needs the fresh %s', (keyName) => {
    const { pendingOffer, answer } = startExchange();
    pendingOffer.privateKey[keyName] = corruptByte(pendingOffer.privateKey[keyName]);

    expect(() => acceptCallAnswer(primitives, offererContext, pendingOffer, answer)).toThrow(
      INVALID_MAC,
    );
  });

  it("needs the offerer's ML-KEM identity key", () => {
    const { pendingOffer, answer } = startExchange();
    const context = { ...offererContext, local: corruptPrivateKey(offerer, 'pqPrivateKey') };

    expect(() => acceptCallAnswer(primitives, context, pendingOffer, answer)).toThrow(INVALID_MAC);
  });

  it.each<[string, Partial<CallContext>]>([
    ['without its ML-KEM identity key', { local: corruptPrivateKey(answerer, 'pqPrivateKey') }],
    ['in another call', { callId: OTHER_ID }],
    ['of another account', { local: { ...answerer, accountId: OTHER_ID } }],
    ['that expects another account', { peer: { ...offerer, accountId: OTHER_ID } }],
    [
      'that expects another fingerprint',
      {
        peer: {
          ...offerer,
          publicKeys: { ...offerer.publicKeys, identityPublicKey: new Uint8Array(64) },
        },
      },
    ],
  ])('rejects an answerer %s', (_case, changes) => {
    const { pendingOffer, answer } = startExchange(changes);

    expect(() => acceptCallAnswer(primitives, offererContext, pendingOffer, answer)).toThrow(
      INVALID_MAC,
    );
  });

  it.each([
    'sessionDescription',
    'agreementPublicKey',
    'pqPublicKey',
    'identityCiphertext',
  ] as const)("detects a change of the offer's %s", (field) => {
    const { offer, pendingOffer } = createCallOffer(primitives, offererContext, '');
    const changed = { ...offer, [field]: corruptField(offer[field]) };
    const { answer } = createCallAnswer(primitives, answererContext, changed, '');

    expect(() => acceptCallAnswer(primitives, offererContext, pendingOffer, answer)).toThrow(
      INVALID_MAC,
    );
  });

  it.each([
    'sessionDescription',
    'agreementPublicKey',
    'pqCiphertext',
    'identityCiphertext',
    'mac',
  ] as const)("detects a change of the answer's %s", (field) => {
    const { pendingOffer, answer } = startExchange();
    const changed = { ...answer, [field]: corruptField(answer[field]) };

    expect(() => acceptCallAnswer(primitives, offererContext, pendingOffer, changed)).toThrow(
      INVALID_MAC,
    );
  });

  it('accepts no second answer', () => {
    const { pendingOffer, answer } = startExchange();
    acceptCallAnswer(primitives, offererContext, pendingOffer, answer);

    expect(() => acceptCallAnswer(primitives, offererContext, pendingOffer, answer)).toThrow(
      'ML-KEM ciphertext or private key is invalid',
    );
  });
});

describe('acceptCallConfirmation', () => {
  const { answer, pendingAnswer } = startExchange();

  it.each([
    ['a changed MAC', corruptByte(pendingAnswer.expectedMac)],
    ['an empty MAC', new Uint8Array(0)],
    ["the answerer's own MAC", answer.mac],
  ])('rejects %s', (_case, mac) => {
    expect(() => acceptCallConfirmation(pendingAnswer, { mac })).toThrow(INVALID_MAC);
  });
});
