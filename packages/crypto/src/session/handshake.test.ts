import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestDevice, createTestPrekeys } from '../../dev/test-devices';
import { createTestEndpoint, type TestEndpoint } from '../../dev/test-endpoint';
import {
  corruptByte,
  corruptPrivateKey,
  getFailureReason,
  primitives,
  PROPERTY_SEED,
  SMALL_ORDER_KEY,
  UNREDUCED_PQ_KEY,
} from '../../dev/test-support';
import { KeyExchangeError } from '../errors';
import { AGREEMENT_KEY_BYTES } from '../primitives/key-agreement';
import { acceptSession, type Envelope } from './envelope';
import { createSession, type ResponderContext } from './handshake';
import { encodeHeader, parseHeader } from './header';
import { HANDSHAKE_LIFETIME_MS } from './limits';
import { isHandshakeExpired } from './session';

const PQ_SEED_OFFSET = AGREEMENT_KEY_BYTES;

const initiator = createTestDevice(primitives);
const responder = createTestDevice(primitives);
const attacker = createTestDevice(primitives);
const { bundle, signedPrekey, oneTimePrekey } = createTestPrekeys(primitives, responder);
const signedOnlyBundle = { ...bundle, oneTimePrekey: null };

function startInitiator(changes?: Partial<Parameters<typeof createSession>[1]>): TestEndpoint {
  const context = { local: initiator, peer: responder, bundle, now: 0, ...changes };
  return createTestEndpoint(createSession(primitives, context));
}

function acceptEnvelope(envelope: Envelope, changes?: Partial<ResponderContext>) {
  const context = { local: responder, peer: initiator, signedPrekey, oneTimePrekey, now: 0 };
  const { session, plaintext } = acceptSession(primitives, { ...context, ...changes, envelope });
  return { endpoint: createTestEndpoint(session), text: new TextDecoder().decode(plaintext) };
}

function deliverReply(endpoint: TestEndpoint): void {
  endpoint.decryptText(acceptEnvelope(endpoint.encryptText('')).endpoint.encryptText(''));
}

describe('createSession', () => {
  const forged = createTestPrekeys(primitives, attacker).bundle;
  const { agreementPublicKey, pqPublicKey } = forged.signedPrekey;

  it.each([
    ['a signed prekey of another device', { signedPrekey: forged.signedPrekey }],
    ['a one-time prekey of another device', { oneTimePrekey: forged.oneTimePrekey }],
    ['the signed prekey presented as a one-time prekey', { oneTimePrekey: bundle.signedPrekey }],
    ['a substituted X25519 key', { signedPrekey: { ...bundle.signedPrekey, agreementPublicKey } }],
    ['a substituted ML-KEM key', { signedPrekey: { ...bundle.signedPrekey, pqPublicKey } }],
    ['a changed prekey id', { signedPrekey: { ...bundle.signedPrekey, id: 9 } }],
    ['a prekey id above 32 bits', { signedPrekey: { ...bundle.signedPrekey, id: 2 ** 32 + 1 } }],
  ])('rejects %s', (_case, changes) => {
    expect(() => startInitiator({ bundle: { ...bundle, ...changes } })).toThrow(KeyExchangeError);
  });

  it('creates a new session id from the same bundle', () => {
    expect(startInitiator().getSession().id).not.toBe(startInitiator().getSession().id);
  });

  it('stops sending the handshake after a reply', () => {
    const endpoint = startInitiator();

    deliverReply(endpoint);

    expect(parseHeader(endpoint.encryptText('').ciphertext).handshake).toBeNull();
  });
});

describe('acceptSession', () => {
  const envelope = startInitiator().encryptText('hello');
  const signedOnlyEnvelope = startInitiator({ bundle: signedOnlyBundle }).encryptText('hello');

  it('decrypts a handshake with a one-time prekey', () => {
    expect(acceptEnvelope(envelope).text).toBe('hello');
  });

  it('decrypts a handshake without a one-time prekey', () => {
    expect(acceptEnvelope(signedOnlyEnvelope, { oneTimePrekey: null }).text).toBe('hello');
  });

  it('opens the session from a later envelope when the first is lost', () => {
    const endpoint = startInitiator();
    endpoint.discardMessages(1);

    expect(acceptEnvelope(endpoint.encryptText('second')).text).toBe('second');
  });

  // The public values stay the same, so each case fails only because its secret is in the key.
  it.each<[string, Partial<ResponderContext>]>([
    ['ML-KEM identity key', { local: corruptPrivateKey(responder, 'pqPrivateKey') }],
    ['ML-KEM one-time prekey', { oneTimePrekey: corruptByte(oneTimePrekey, PQ_SEED_OFFSET) }],
    ['X25519 identity key', { local: corruptPrivateKey(responder, 'agreementPrivateKey') }],
    ['X25519 signed prekey', { signedPrekey: corruptByte(signedPrekey) }],
    ['X25519 one-time prekey', { oneTimePrekey: corruptByte(oneTimePrekey) }],
  ])("needs the responder's private %s", (_key, changes) => {
    expect(getFailureReason(() => acceptEnvelope(envelope, changes))).toBe('authenticationFailed');
  });

  it("needs the responder's private ML-KEM signed prekey when there is no one-time prekey", () => {
    const changes = {
      signedPrekey: corruptByte(signedPrekey, PQ_SEED_OFFSET),
      oneTimePrekey: null,
    };

    const reason = getFailureReason(() => acceptEnvelope(signedOnlyEnvelope, changes));

    expect(reason).toBe('authenticationFailed');
  });

  it("rejects an initiator that lacks the claimed device's private key", () => {
    const local = corruptPrivateKey(initiator, 'agreementPrivateKey');
    const forged = startInitiator({ local }).encryptText('');

    expect(getFailureReason(() => acceptEnvelope(forged))).toBe('authenticationFailed');
  });

  it.each<[string, Partial<ResponderContext>]>([
    ["initiator's account", { peer: { ...initiator, accountId: attacker.accountId } }],
    ["responder's account", { local: { ...responder, accountId: attacker.accountId } }],
    ["initiator's keys", { peer: { ...initiator, publicKeys: attacker.publicKeys } }],
  ])('fails when the sides disagree on the %s', (_value, changes) => {
    expect(getFailureReason(() => acceptEnvelope(envelope, changes))).toBe('authenticationFailed');
  });

  it.each(['signedPrekey', 'oneTimePrekey'])('reports a deleted %s', (name) => {
    expect(getFailureReason(() => acceptEnvelope(envelope, { [name]: null }))).toBe('missingKey');
  });

  it.each([
    ['ephemeral key', { ephemeralPublicKey: SMALL_ORDER_KEY }],
    [
      'X25519 ratchet key',
      { ratchetPublicKey: { ...bundle.signedPrekey, agreementPublicKey: SMALL_ORDER_KEY } },
    ],
    [
      'ML-KEM ratchet key',
      { ratchetPublicKey: { ...bundle.signedPrekey, pqPublicKey: UNREDUCED_PQ_KEY } },
    ],
  ])('reports an invalid %s', (_key, changes) => {
    const { handshake, ...header } = parseHeader(envelope.ciphertext);
    const ciphertext = encodeHeader({
      ...header,
      handshake: handshake && { ...handshake, ...changes },
    });

    const reason = getFailureReason(() => acceptEnvelope({ ...envelope, ciphertext }));

    expect(reason).toBe('malformedInput');
  });

  it('rejects a changed byte at any index', () => {
    const property = fc.property(fc.nat(envelope.ciphertext.length - 1), (index) => {
      const ciphertext = corruptByte(envelope.ciphertext, index);

      expect(getFailureReason(() => acceptEnvelope({ ...envelope, ciphertext }))).not.toBeNull();
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
  });
});

describe('isHandshakeExpired', () => {
  it.each([
    [HANDSHAKE_LIFETIME_MS - 1, false],
    [HANDSHAKE_LIFETIME_MS, true],
  ])('after %d ms without a reply returns %s', (now, expected) => {
    expect(isHandshakeExpired(startInitiator().getSession(), now)).toBe(expected);
  });

  it('returns false once there is a reply', () => {
    const endpoint = startInitiator();

    deliverReply(endpoint);

    expect(isHandshakeExpired(endpoint.getSession(), HANDSHAKE_LIFETIME_MS)).toBe(false);
  });
});
