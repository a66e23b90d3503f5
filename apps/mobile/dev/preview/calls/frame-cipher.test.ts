import { assert, expect, it } from 'vitest';
import { createFrameDecryptor, createFrameEncryptor, type FrameCipher } from './frame-cipher';

function generateKey() {
  return crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
}

function createFrame(fillByte = 1) {
  return new Uint8Array(40).fill(fillByte);
}

async function applyCipher(cipher: FrameCipher, frame: Uint8Array<ArrayBuffer>) {
  const result = await cipher(frame.buffer);
  assert(result);
  return new Uint8Array(result);
}

it.each([
  { name: 'an Opus frame', kind: 'audio', fillByte: 2, headerLength: 1 },
  { name: 'a VP8 key frame', kind: 'video', fillByte: 2, headerLength: 10 },
  { name: 'a VP8 delta frame', kind: 'video', fillByte: 1, headerLength: 3 },
] as const)('encrypts $name after its header', async ({ kind, fillByte, headerLength }) => {
  const key = await generateKey();
  const frame = createFrame(fillByte);

  const encrypted = await applyCipher(createFrameEncryptor(key, kind), frame);

  expect(encrypted.slice(0, headerLength)).toEqual(frame.slice(0, headerLength));
  expect(encrypted.slice(headerLength, frame.length)).not.toEqual(frame.slice(headerLength));
  expect(await applyCipher(createFrameDecryptor(key, kind), encrypted)).toEqual(frame);
});

it('rejects a frame whose clear header was changed', async () => {
  const key = await generateKey();
  const encrypted = await applyCipher(createFrameEncryptor(key, 'audio'), createFrame());
  encrypted[0] = 0xff;

  await expect(createFrameDecryptor(key, 'audio')(encrypted.buffer)).rejects.toThrow();
});

it('rejects an unencrypted frame', async () => {
  const decryptFrame = createFrameDecryptor(await generateKey(), 'audio');

  await expect(decryptFrame(createFrame().buffer)).rejects.toThrow();
});

it('drops a replayed frame', async () => {
  const key = await generateKey();
  const decryptFrame = createFrameDecryptor(key, 'audio');
  const encrypted = await applyCipher(createFrameEncryptor(key, 'audio'), createFrame());
  await applyCipher(decryptFrame, encrypted);

  expect(await decryptFrame(encrypted.buffer)).toBeNull();
});
