import { hex } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { corruptByte, getFailureReason, PROPERTY_SEED } from '../../dev/test-support';
import { encodeHeader, parseHeader, type EnvelopeHeader } from './header';

/** Sequences that start at an arbitrary value: distinct enough, and quick to generate. */
function createArbitraryBytes(length: number): fc.Arbitrary<Uint8Array> {
  return fc.nat(255).map((start) => new Uint8Array(length).map((_, index) => start + index));
}

const uint32 = fc.nat(2 ** 32 - 1);
const id = createArbitraryBytes(16).map((bytes) => hex.encode(bytes));
const pqValue = createArbitraryBytes(1568);
const publicKey = fc.record({ agreementPublicKey: createArbitraryBytes(32), pqPublicKey: pqValue });

const arbitraryHeader: fc.Arbitrary<EnvelopeHeader> = fc.record({
  sessionId: createArbitraryBytes(32).map((bytes) => hex.encode(bytes)),
  epoch: uint32,
  index: uint32,
  previousChainLength: uint32,
  acknowledgedEpoch: uint32,
  step: fc.option(fc.record({ ratchetPublicKey: publicKey, pqCiphertext: pqValue }), { freq: 2 }),
  handshake: fc.option(
    fc.record({
      accountId: id,
      signedPrekeyId: uint32,
      oneTimePrekeyId: fc.option(uint32),
      ephemeralPublicKey: createArbitraryBytes(32),
      prekeyCiphertext: pqValue,
      identityCiphertext: pqValue,
      ratchetPublicKey: publicKey,
    }),
    { freq: 2 },
  ),
  chatKeyId: fc.option(id, { freq: 2 }),
});

const arbitraryEncoding = arbitraryHeader.map(encodeHeader);

describe('parseHeader', () => {
  it('reverses encodeHeader', () => {
    const property = fc.property(arbitraryHeader, (header) => {
      const encoded = encodeHeader(header);

      expect(parseHeader(encoded)).toEqual({ ...header, byteLength: encoded.length });
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 20 });
  });

  it('reports another version', () => {
    expect(getFailureReason(() => parseHeader(Uint8Array.of(2)))).toBe('unsupportedVersion');
  });

  it('reports a truncated header', () => {
    const property = fc.property(arbitraryEncoding, fc.nat(), (encoded, length) => {
      const truncated = encoded.subarray(0, length % encoded.length);

      expect(getFailureReason(() => parseHeader(truncated))).toBe('malformedInput');
    });

    fc.assert(property, { seed: PROPERTY_SEED });
  });

  it.each<[string, fc.Arbitrary<Uint8Array>]>([
    ['arbitrary bytes', fc.uint8Array({ maxLength: 100, size: 'max' })],
    ['bytes that are valid flags', fc.uint8Array({ max: 1, maxLength: 100, size: 'max' })],
    [
      'a header with a changed byte',
      fc
        .tuple(arbitraryEncoding, fc.oneof(fc.nat(60), fc.nat()), fc.integer({ min: 1, max: 255 }))
        .map(([encoded, index, mask]) => corruptByte(encoded, index % encoded.length, mask)),
    ],
  ])('for %s throws DecryptionError or returns what they encode', (_case, arbitraryInput) => {
    const property = fc.property(arbitraryInput, (input) => {
      if (getFailureReason(() => parseHeader(input))) return;
      const header = parseHeader(input);

      expect(hex.encode(encodeHeader(header))).toBe(hex.encode(input.slice(0, header.byteLength)));
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
  });
});
