import { decode, encode } from '@msgpack/msgpack';
import { z } from 'zod';
import { randomIdSchema } from '../ids';
import { callPayloadSchema } from './calls';
import { deliveryPayloadSchema } from './delivery';
import { locationPayloadSchema } from './location';
import { messagingPayloadSchema } from './messaging';
import { profilePayloadSchema } from './profile';
import { verificationPayloadSchema } from './verification';

/** The decoder allocates a collection at its announced length, before it reads any element. */
const DECODER_LIMITS = { maxArrayLength: 256, maxMapLength: 64 };

const payloadSchema = z.discriminatedUnion('kind', [
  callPayloadSchema,
  deliveryPayloadSchema,
  locationPayloadSchema,
  messagingPayloadSchema,
  profilePayloadSchema,
  verificationPayloadSchema,
]);
export type Payload = z.infer<typeof payloadSchema>;
export type PayloadOf<Kind extends Payload['kind']> = Extract<Payload, { kind: Kind }>;

/** The plaintext of an envelope. `id` stays the same across devices, transports and resends. */
const plaintextSchema = z.object({ id: randomIdSchema, payload: payloadSchema });
export type Plaintext = z.infer<typeof plaintextSchema>;

/** Throws if the recipient would refuse `plaintext`, so that it fails where the user sees it. */
export function encodePlaintext(plaintext: Plaintext): Uint8Array {
  return encode(plaintextSchema.parse(plaintext), { ignoreUndefined: true }).slice();
}

/** Returns null for malformed bytes and for a payload kind that this release does not know. */
export function decodePlaintext(bytes: Uint8Array): Plaintext | null {
  try {
    return plaintextSchema.parse(decode(bytes, DECODER_LIMITS));
  } catch {
    return null;
  }
}
