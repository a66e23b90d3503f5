import { beforeEach, describe, expect, it } from 'vitest';

import { corruptByte, primitives } from '../../dev/test-support';
import { DecryptionError } from '../errors';
import { createLinkCipher, type LinkCipher } from './link-cipher';

const key = primitives.generateRandomBytes(32);
const transcriptHash = primitives.generateRandomBytes(32);
const plaintext = Uint8Array.of(1, 2, 3);

describe('createLinkCipher', () => {
  let sender: LinkCipher;
  let recipient: LinkCipher;

  beforeEach(() => {
    sender = createLinkCipher(primitives, 'central', key, transcriptHash);
    recipient = createLinkCipher(primitives, 'peripheral', key, transcriptHash);
  });

  it('decrypts consecutive frames', () => {
    const frames = [sender.encryptFrame(plaintext), sender.encryptFrame(plaintext)];

    expect(frames.map((frame) => recipient.decryptFrame(frame))).toEqual([plaintext, plaintext]);
  });

  it('rejects a repeated frame', () => {
    const frame = sender.encryptFrame(plaintext);
    recipient.decryptFrame(frame);

    expect(() => recipient.decryptFrame(frame)).toThrow(DecryptionError);
  });

  it('rejects the frame after a lost one', () => {
    sender.encryptFrame(plaintext);

    expect(() => recipient.decryptFrame(sender.encryptFrame(plaintext))).toThrow(DecryptionError);
  });

  it('rejects a frame reflected to its sender', () => {
    expect(() => sender.decryptFrame(sender.encryptFrame(plaintext))).toThrow(DecryptionError);
  });

  it('rejects a frame of another link between the same devices', () => {
    const other = createLinkCipher(primitives, 'central', key, corruptByte(transcriptHash));

    expect(() => recipient.decryptFrame(other.encryptFrame(plaintext))).toThrow(DecryptionError);
  });
});
