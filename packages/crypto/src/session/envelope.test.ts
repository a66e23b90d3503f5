import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { establishTestSessions } from '../../dev/test-devices';
import { corruptByte, getFailureReason, primitives, PROPERTY_SEED } from '../../dev/test-support';
import { decryptEnvelope, encryptEnvelope, type ChatKey, type Envelope } from './envelope';
import { parseHeader } from './header';
import { STEP_INTERVAL_MS } from './limits';

const OTHER_DEVICE_ID = '0'.repeat(32);

const { initiator: sender, responder: recipient } = establishTestSessions(primitives, 0);
const message = { type: 'message', plaintext: Uint8Array.of(1, 2, 3), now: 0 };

function createEnvelope(changes?: Partial<Parameters<typeof encryptEnvelope>[2]>): Envelope {
  return encryptEnvelope(primitives, sender, { ...message, ...changes }).envelope;
}

function decryptPlaintext(envelope: Envelope, chatKey: ChatKey | null = null): Uint8Array {
  return decryptEnvelope(primitives, recipient, { envelope, now: 0, chatKey }).plaintext;
}

describe('encryptEnvelope', () => {
  it.each([
    [0, 128],
    [127, 128],
    [128, 256],
  ])('pads %d bytes to %d', (length, expectedLength) => {
    const { ciphertext } = createEnvelope({ plaintext: new Uint8Array(length) });

    expect(ciphertext.length - parseHeader(ciphertext).byteLength).toBe(expectedLength + 16);
  });

  it('uses a new nonce when the session was rolled back', () => {
    expect(createEnvelope().nonce).not.toBe(createEnvelope().nonce);
  });

  it('does not change the session that it receives', () => {
    const snapshot = structuredClone(sender);

    createEnvelope({ now: STEP_INTERVAL_MS });

    expect(sender).toEqual(snapshot);
  });
});

describe('decryptEnvelope', () => {
  it.each([[[]], [[0, 0]], [[0x80]], [[1, 0x80, 0]]])('returns the plaintext %j', (bytes) => {
    const plaintext = Uint8Array.from(bytes);

    expect(decryptPlaintext(createEnvelope({ plaintext }))).toEqual(plaintext);
  });

  it('rejects every single-bit change of the ciphertext', () => {
    const envelope = createEnvelope();

    for (let bitIndex = 0; bitIndex < 8 * envelope.ciphertext.length; bitIndex++) {
      const ciphertext = corruptByte(envelope.ciphertext, bitIndex >> 3, 1 << (bitIndex & 7));
      expect(getFailureReason(() => decryptPlaintext({ ...envelope, ciphertext }))).not.toBeNull();
    }
  });

  it('rejects every truncation of the ciphertext', () => {
    const envelope = createEnvelope();

    for (let length = 0; length < envelope.ciphertext.length; length++) {
      const ciphertext = envelope.ciphertext.subarray(0, length);
      expect(getFailureReason(() => decryptPlaintext({ ...envelope, ciphertext }))).not.toBeNull();
    }
  });

  describe('with one byte changed', () => {
    const skipped = encryptEnvelope(primitives, sender, message);
    const { envelope: later } = encryptEnvelope(primitives, skipped.session, message);
    const withSkippedKey = decryptEnvelope(primitives, recipient, { envelope: later, now: 0 });

    it.each([
      ['the next message', recipient, createEnvelope()],
      ['a step', recipient, createEnvelope({ now: STEP_INTERVAL_MS })],
      ['a skipped message', withSkippedKey.session, skipped.envelope],
    ])('rejects %s and leaves the session unchanged', (_case, session, genuine) => {
      const snapshot = structuredClone(session);
      const arbitraryIndex = fc.nat(genuine.ciphertext.length - 1);
      const arbitraryMask = fc.integer({ min: 1, max: 255 });
      const property = fc.property(arbitraryIndex, arbitraryMask, (index, mask) => {
        const envelope = { ...genuine, ciphertext: corruptByte(genuine.ciphertext, index, mask) };
        const input = { envelope, now: 0 };

        expect(getFailureReason(() => decryptEnvelope(primitives, session, input))).not.toBeNull();
      });

      fc.assert(property, { seed: PROPERTY_SEED });
      expect(session).toEqual(snapshot);
    });
  });

  it.each([
    [{ to: OTHER_DEVICE_ID }, 'authenticationFailed'],
    [{ fromDevice: OTHER_DEVICE_ID }, 'authenticationFailed'],
    [{ type: 'call' }, 'authenticationFailed'],
    [{ nonce: '0'.repeat(24) }, 'authenticationFailed'],
    [{ nonce: 'not hex' }, 'malformedInput'],
  ])('reports the changed field %j as %s', (changes, expected) => {
    const envelope = { ...createEnvelope(), ...changes };

    expect(getFailureReason(() => decryptPlaintext(envelope))).toBe(expected);
  });

  it('rejects an envelope that the peer itself attributes to another device', () => {
    const forgingSession = { ...sender, localDeviceId: OTHER_DEVICE_ID };
    const { envelope } = encryptEnvelope(primitives, forgingSession, message);

    expect(getFailureReason(() => decryptPlaintext(envelope))).toBe('authenticationFailed');
  });
});

describe('an envelope encrypted with a chat key', () => {
  const chatKey = { id: 'a'.repeat(32), key: primitives.generateRandomBytes(32) };
  const envelope = createEnvelope({ chatKey });

  it('decrypts with that key', () => {
    expect(decryptPlaintext(envelope, chatKey)).toEqual(message.plaintext);
  });

  it('does not decrypt without a chat key', () => {
    expect(getFailureReason(() => decryptPlaintext(envelope))).toBe('missingKey');
  });

  it('does not decrypt with another key of the same id', () => {
    const otherKey = { ...chatKey, key: corruptByte(chatKey.key) };

    expect(getFailureReason(() => decryptPlaintext(envelope, otherKey))).toBe(
      'authenticationFailed',
    );
  });
});
