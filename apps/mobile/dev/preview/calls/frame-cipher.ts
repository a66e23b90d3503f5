// An encrypted frame is: codec header ‖ AES-256-GCM(payload) ‖ nonce. The header is associated data,
// and the nonce is 8 random bytes for each track followed by a 32-bit frame counter.
import { concatBytes } from '@noble/hashes/utils.js';
import type { TrackKind } from '../../../src/native/calls/webrtc-engine';
import { createReplayWindow } from './replay-window';

const NONCE_PREFIX_LENGTH_BYTES = 8;
const NONCE_LENGTH_BYTES = 12;
const MAX_FRAME_COUNTER = 0xffff_ffff;
const OPUS_HEADER_LENGTH_BYTES = 1;
const VP8_KEY_FRAME_HEADER_LENGTH_BYTES = 10;
const VP8_DELTA_FRAME_HEADER_LENGTH_BYTES = 3;

/** Resolves `null` for a frame to drop, and rejects if the connection must end. */
export type FrameCipher = (frame: ArrayBuffer) => Promise<ArrayBuffer | null>;

export function createFrameEncryptor(key: CryptoKey, kind: TrackKind): FrameCipher {
  const noncePrefix = crypto.getRandomValues(new Uint8Array(NONCE_PREFIX_LENGTH_BYTES));
  let counter = 0;

  return async (frame) => {
    if (counter > MAX_FRAME_COUNTER) throw new RangeError('frame counter is exhausted');
    const nonce = new ArrayBuffer(NONCE_LENGTH_BYTES);
    new Uint8Array(nonce).set(noncePrefix);
    new DataView(nonce).setUint32(NONCE_PREFIX_LENGTH_BYTES, counter++);
    const header = readCodecHeader(frame, kind);
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv: nonce, additionalData: header },
      key,
      frame.slice(header.byteLength),
    );
    return concatBuffers(header, ciphertext, nonce);
  };
}

export function createFrameDecryptor(key: CryptoKey, kind: TrackKind): FrameCipher {
  const replayWindow = createReplayWindow();
  let trackNoncePrefix: bigint | undefined;

  return async (frame) => {
    const header = readCodecHeader(frame, kind);
    const nonce = new DataView(frame.slice(-NONCE_LENGTH_BYTES));
    const payload = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: nonce, additionalData: header },
      key,
      frame.slice(header.byteLength, -NONCE_LENGTH_BYTES),
    );
    // Audio and video share a key, so a frame with another prefix was replayed from the other track.
    const noncePrefix = nonce.getBigUint64(0);
    trackNoncePrefix ??= noncePrefix;
    if (noncePrefix !== trackNoncePrefix) return null;
    if (!replayWindow.acceptCounter(nonce.getUint32(NONCE_PREFIX_LENGTH_BYTES))) return null;
    return concatBuffers(header, payload);
  };
}

/** The bytes that the RTP packetizer and the jitter buffer read (RFC 6716 §3.1, RFC 6386 §9.1). */
function readCodecHeader(frame: ArrayBuffer, kind: TrackKind): ArrayBuffer {
  if (kind === 'audio') return frame.slice(0, OPUS_HEADER_LENGTH_BYTES);
  const isKeyFrame = (new DataView(frame).getUint8(0) & 1) === 0;
  return frame.slice(
    0,
    isKeyFrame ? VP8_KEY_FRAME_HEADER_LENGTH_BYTES : VP8_DELTA_FRAME_HEADER_LENGTH_BYTES,
  );
}

function concatBuffers(...buffers: ArrayBuffer[]): ArrayBuffer {
  return concatBytes(...buffers.map((buffer) => new Uint8Array(buffer))).buffer;
}
