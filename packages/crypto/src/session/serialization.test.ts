// The fixture holds test keys and data written by format version 1. Never regenerate it: every
// later version must read what is already stored on phones and queued on the relay.
import { base64, utf8 } from '@scure/base';
import { describe, expect, it } from 'vitest';

import fixture from '../../dev/fixtures/session-v1.json';
import { establishTestSessions } from '../../dev/test-devices';
import { createTestEndpoint, type TestEndpoint } from '../../dev/test-endpoint';
import { primitives } from '../../dev/test-support';
import { deriveIdentity } from '../identity/identity';
import { getPublicParty, type LocalParty } from '../identity/party';
import { acceptSession, type Envelope } from './envelope';
import { deserializeSession, serializeSession } from './serialization';

function loadEndpoint(name: keyof typeof fixture.sessions): TestEndpoint {
  return createTestEndpoint(deserializeSession(base64.decode(fixture.sessions[name])));
}

function loadEnvelope(name: keyof typeof fixture.envelopes): Envelope {
  const envelope = fixture.envelopes[name];
  return { ...envelope, ciphertext: base64.decode(envelope.ciphertext) };
}

function loadParty(stored: typeof fixture.initiator): LocalParty {
  const identity = deriveIdentity(primitives, {
    signingSeed: base64.decode(stored.signingSeed),
    agreementPrivateKey: base64.decode(stored.agreementPrivateKey),
    pqSeed: base64.decode(stored.pqSeed),
  });
  return { accountId: stored.accountId, identity };
}

function acceptHandshake(envelope: Envelope): { endpoint: TestEndpoint; text: string } {
  const { session, plaintext } = acceptSession(primitives, {
    local: loadParty(fixture.responder),
    peer: getPublicParty(loadParty(fixture.initiator)),
    signedPrekey: base64.decode(fixture.signedPrekey),
    oneTimePrekey: base64.decode(fixture.oneTimePrekey),
    envelope,
    now: 0,
  });
  return { endpoint: createTestEndpoint(session), text: utf8.encode(plaintext) };
}

describe('deserializeSession', () => {
  const { responder: session } = establishTestSessions(primitives, Date.UTC(2030, 0));

  it('returns a session that does not depend on its input buffer', () => {
    const serialized = serializeSession(session);

    const deserialized = deserializeSession(serialized);
    serialized.fill(0);

    expect(deserialized).toEqual(session);
  });

  it('rejects an unknown format version', () => {
    expect(() => deserializeSession(Uint8Array.of(2))).toThrow('version must be 1, received 2');
  });
});

describe('format version 1', () => {
  it('accepts a queued handshake with stored prekeys', () => {
    expect(acceptHandshake(loadEnvelope('handshake')).text).toBe('handshake');
  });

  it("derives the stored initiator's root key from its queued handshake", () => {
    const { endpoint } = acceptHandshake(loadEnvelope('handshake'));

    expect(endpoint.getSession().rootKey).toEqual(loadEndpoint('initiator').getSession().rootKey);
  });

  it('derives the recorded root key from a queued step', () => {
    const endpoint = loadEndpoint('responder');

    endpoint.decryptText(loadEnvelope('step'));

    expect(base64.encode(endpoint.getSession().rootKey)).toBe(fixture.rootKeyAfterStep);
  });

  it.each(['skipped', 'next', 'step'] as const)(
    'decrypts the queued %s message with a stored session',
    (name) => {
      expect(loadEndpoint('responder').decryptText(loadEnvelope(name))).toBe(name);
    },
  );

  it('repeats the handshake of a stored session', () => {
    expect(acceptHandshake(loadEndpoint('initiator').encryptText('hello')).text).toBe('hello');
  });

  it('repeats the step of a stored session', () => {
    const envelope = loadEndpoint('responder').encryptText('hello');

    expect(loadEndpoint('initiator').decryptText(envelope)).toBe('hello');
  });
});
