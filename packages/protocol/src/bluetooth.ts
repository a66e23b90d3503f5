import { decode, encode } from '@msgpack/msgpack';
import { z } from 'zod';
import { createBytesSchema, nonceSchema } from './ids';
import { MAX_CIPHERTEXT_BYTES, MINUTE_MS, SECOND_MS, type RateLimit } from './limits';
import { envelopeSchema } from './realtime';

export const BLUETOOTH_SERVICE_UUID = '6f3c0001-8b5e-4d27-9a41-c2e7d05b93f8';
export const BLUETOOTH_WRITE_UUID = '6f3c0002-8b5e-4d27-9a41-c2e7d05b93f8';
export const BLUETOOTH_NOTIFY_UUID = '6f3c0003-8b5e-4d27-9a41-c2e7d05b93f8';

export const MAX_HANDSHAKE_FRAME_BYTES = 1024;
/** Leaves room for an envelope's other fields and the authentication tag. */
export const MAX_LINK_FRAME_BYTES = MAX_CIPHERTEXT_BYTES + 1024;
export const LINK_HANDSHAKE_TIMEOUT_MS = 30 * SECOND_MS;
export const LINK_IDLE_TIMEOUT_MS = 10 * SECOND_MS;
/** For each role. A handshake costs thousands of HMACs, and anyone in range can start one. */
export const LINK_HANDSHAKE_RATE_LIMIT: RateLimit = { points: 5, windowMs: 10 * SECOND_MS };
export const UNKNOWN_PEER_RETRY_DELAY_MS = 5 * MINUTE_MS;

const DECODER_LIMITS = { maxArrayLength: 0, maxMapLength: 16 };

const signedPrekeySchema = z.object({
  id: z.uint32(),
  agreementPublicKey: createBytesSchema(32),
  pqPublicKey: createBytesSchema(1568),
  signature: createBytesSchema(64),
});

const linkRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('prekeyRequest') }),
  z.object({ kind: z.literal('envelope'), envelope: envelopeSchema }),
]);
export type LinkRequest = z.output<typeof linkRequestSchema>;

const linkReplySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('prekeyReply'), signedPrekey: signedPrekeySchema }),
  z.object({ kind: z.literal('ack'), nonce: nonceSchema, isDecrypted: z.boolean() }),
]);
export type LinkReply = z.output<typeof linkReplySchema>;

/** The plaintext of a frame on an authenticated Bluetooth link. */
const linkFrameSchema = z.discriminatedUnion('kind', [
  linkRequestSchema,
  linkReplySchema,
  z.object({ kind: z.literal('keepAlive') }),
]);
export type LinkFrame = z.output<typeof linkFrameSchema>;

export function encodeLinkFrame(frame: LinkFrame): Uint8Array {
  return encode(frame);
}

/** Returns null for malformed bytes. */
export function decodeLinkFrame(bytes: Uint8Array): LinkFrame | null {
  try {
    return linkFrameSchema.parse(decode(bytes, DECODER_LIMITS));
  } catch {
    return null;
  }
}
