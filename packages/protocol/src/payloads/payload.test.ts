import { encode } from '@msgpack/msgpack';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_TEXT_LENGTH } from './messaging';
import { decodePlaintext, encodePlaintext, type Plaintext } from './payload';

const ID = '0'.repeat(32);
const FIRST_MEMBER_ID = 'a'.repeat(32);
const SECOND_MEMBER_ID = 'b'.repeat(32);

function createPlaintext(
  text = 'hello',
  memberIds = [FIRST_MEMBER_ID, SECOND_MEMBER_ID],
): Plaintext {
  return {
    id: ID,
    payload: { kind: 'chatMessage', memberIds, sentAt: 1, content: { kind: 'text', text } },
  };
}

function expectNullOrValid(bytes: Uint8Array) {
  const plaintext = decodePlaintext(bytes);
  expect(plaintext && decodePlaintext(encodePlaintext(plaintext))).toEqual(plaintext);
}

describe('encodePlaintext', () => {
  it('round-trips through decodePlaintext', () => {
    const plaintext = createPlaintext('報告 👩🏽‍⚖️');
    expect(decodePlaintext(encodePlaintext(plaintext))).toEqual(plaintext);
  });

  it('throws for text over the limit', () => {
    expect(() => encodePlaintext(createPlaintext('a'.repeat(MAX_TEXT_LENGTH + 1)))).toThrow('text');
  });
});

describe('decodePlaintext', () => {
  it.each([
    ['an unknown kind', { id: ID, payload: { kind: 'reaction' } }],
    ['unsorted members', createPlaintext('hello', [SECOND_MEMBER_ID, FIRST_MEMBER_ID])],
    ['a repeated member', createPlaintext('hello', [FIRST_MEMBER_ID, FIRST_MEMBER_ID])],
  ])('returns null for %s', (_, value) => {
    expect(decodePlaintext(encode(value))).toBeNull();
  });

  it('returns null for an array that announces four billion elements', () => {
    expect(decodePlaintext(Uint8Array.of(0xdd, 0xff, 0xff, 0xff, 0xff))).toBeNull();
  });

  it('returns null for arrays nested as deeply as an envelope allows', () => {
    expect(decodePlaintext(new Uint8Array(128 * 1024).fill(0x91))).toBeNull();
  });

  it('returns null or a valid plaintext for arbitrary bytes', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 512 }), expectNullOrValid), {
      seed: 1,
      numRuns: 500,
    });
  });

  it('returns null or a valid plaintext when one byte is changed', () => {
    const bytes = encodePlaintext(createPlaintext());
    const mutatedBytes = fc
      .tuple(fc.nat(bytes.length - 1), fc.nat(255))
      .map(([changedIndex, value]) =>
        bytes.map((byte, index) => (index === changedIndex ? value : byte)),
      );
    fc.assert(fc.property(mutatedBytes, expectNullOrValid), { seed: 1, numRuns: 500 });
  });
});
