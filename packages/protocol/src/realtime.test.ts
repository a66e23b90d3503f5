import { describe, expect, it } from 'vitest';
import { MAX_CIPHERTEXT_BYTES } from './limits';
import { envelopeSchema } from './realtime';

const envelope = {
  to: 'a'.repeat(32),
  fromDevice: 'b'.repeat(32),
  type: 'message',
  nonce: 'c'.repeat(24),
  ciphertext: Uint8Array.of(1, 2, 3),
};

describe('envelopeSchema', () => {
  it('converts the ArrayBuffer that a phone receives to bytes', () => {
    const received = { ...envelope, ciphertext: envelope.ciphertext.buffer };

    expect(envelopeSchema.parse(received)).toEqual(envelope);
  });

  it.each([
    ['an extra field', { text: 'hello' }],
    ['an unknown type', { type: 'typing' }],
    ['an upper-case id', { to: 'A'.repeat(32) }],
    ['a short nonce', { nonce: 'c'.repeat(22) }],
    ['a missing ciphertext', { ciphertext: undefined }],
    ['a text ciphertext', { ciphertext: 'hello' }],
    ['an empty ciphertext', { ciphertext: new Uint8Array() }],
    ['an oversized ciphertext', { ciphertext: new Uint8Array(MAX_CIPHERTEXT_BYTES + 1) }],
  ])('rejects %s', (_title, override) => {
    expect(envelopeSchema.safeParse({ ...envelope, ...override }).success).toBe(false);
  });
});
