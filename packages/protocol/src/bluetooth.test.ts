import { encode } from '@msgpack/msgpack';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  decodeLinkFrame,
  encodeLinkFrame,
  MAX_LINK_FRAME_BYTES,
  type LinkFrame,
} from './bluetooth';
import { MAX_CIPHERTEXT_BYTES } from './limits';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const AUTHENTICATION_TAG_BYTES = 16;
const NONCE = 'c'.repeat(24);
const SIGNED_PREKEY = {
  id: 1,
  agreementPublicKey: new Uint8Array(32),
  pqPublicKey: new Uint8Array(1568),
  signature: new Uint8Array(64),
};

function createEnvelopeFrame(ciphertext: Uint8Array): LinkFrame {
  return {
    kind: 'envelope',
    envelope: {
      to: 'a'.repeat(32),
      fromDevice: 'b'.repeat(32),
      type: 'transient',
      nonce: NONCE,
      ciphertext,
    },
  };
}

const frameArbitrary = fc.oneof<fc.Arbitrary<LinkFrame>[]>(
  fc.constant({ kind: 'keepAlive' }),
  fc.constant({ kind: 'prekeyRequest' }),
  fc.nat().map((id) => ({ kind: 'prekeyReply', signedPrekey: { ...SIGNED_PREKEY, id } })),
  fc.boolean().map((isDecrypted) => ({ kind: 'ack', nonce: NONCE, isDecrypted })),
  fc.uint8Array({ minLength: 1 }).map(createEnvelopeFrame),
);

describe('decodeLinkFrame', () => {
  it('returns any frame that was encoded', () => {
    const property = fc.property(frameArbitrary, (frame) => {
      expect(decodeLinkFrame(encodeLinkFrame(frame))).toEqual(frame);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns null for any truncated frame', () => {
    const property = fc.property(frameArbitrary, fc.nat(), (frame, length) => {
      const bytes = encodeLinkFrame(frame);
      expect(decodeLinkFrame(bytes.subarray(0, length % bytes.length))).toBeNull();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns null for random bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 64 }), (bytes) => {
      expect(decodeLinkFrame(bytes)).toBeNull();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['an unknown kind', { kind: 'unknown' }],
    ['a ciphertext past the limit', createEnvelopeFrame(new Uint8Array(MAX_CIPHERTEXT_BYTES + 1))],
    [
      'a short signature',
      { kind: 'prekeyReply', signedPrekey: { ...SIGNED_PREKEY, signature: new Uint8Array(63) } },
    ],
  ])('returns null for %s', (_name, frame) => {
    expect(decodeLinkFrame(encode(frame))).toBeNull();
  });
});

describe('MAX_LINK_FRAME_BYTES', () => {
  it('holds the largest envelope', () => {
    const { length } = encodeLinkFrame(createEnvelopeFrame(new Uint8Array(MAX_CIPHERTEXT_BYTES)));

    expect(length + AUTHENTICATION_TAG_BYTES).toBeLessThanOrEqual(MAX_LINK_FRAME_BYTES);
  });
});
