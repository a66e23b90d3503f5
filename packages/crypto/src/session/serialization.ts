// The stored form of a session: MessagePack of `[version, session]`. Property names are part of the
// format, so renaming one needs a new version and a migration.
import { decode, encode } from '@msgpack/msgpack';
import { z } from 'zod';

import type { Session } from './session';

const FORMAT_VERSION = 1;
/** Holds a session without skipped keys. Growing the buffer would copy it and leave keys behind. */
const INITIAL_BUFFER_BYTES = 10 * 1024;

const bytes = z.custom<Uint8Array>((value) => value instanceof Uint8Array);
const publicKey = z.object({ agreementPublicKey: bytes, pqPublicKey: bytes });
const privateKey = z.object({ agreementPrivateKey: bytes, pqPrivateKey: bytes });
const chain = z.object({ epoch: z.number(), index: z.number(), key: bytes });
const step = z.object({ ratchetPublicKey: publicKey, pqCiphertext: bytes });

const handshake = z.object({
  accountId: z.string(),
  signedPrekeyId: z.number(),
  oneTimePrekeyId: z.number().nullable(),
  ephemeralPublicKey: bytes,
  prekeyCiphertext: bytes,
  identityCiphertext: bytes,
  ratchetPublicKey: publicKey,
});

const skippedRange = z.object({
  epoch: z.number(),
  startIndex: z.number(),
  endIndex: z.number(),
  messageKeys: bytes,
  expiresAt: z.number(),
});

const sessionSchema: z.ZodType<Session> = z.object({
  id: z.string(),
  localDeviceId: z.string(),
  peerDeviceId: z.string(),
  createdAt: z.number(),
  rootKey: bytes,
  epoch: z.number(),
  turn: z.discriminatedUnion('side', [
    z.object({ side: z.literal('local'), peerPublicKey: publicKey }),
    z.object({ side: z.literal('peer'), privateKey }),
  ]),
  lastStepAt: z.number(),
  messageCountSinceStep: z.number(),
  sendingChain: chain.nullable(),
  previousChainLength: z.number(),
  receivingChain: chain.nullable(),
  skippedRanges: z.array(skippedRange),
  unacknowledgedHandshake: handshake.nullable(),
  unacknowledgedStep: step.nullable(),
});

const storedSessionSchema = z.tuple([z.literal(FORMAT_VERSION), sessionSchema]);

/** The result holds secret keys in plaintext. Store it only in the encrypted database. */
export function serializeSession(session: Session): Uint8Array {
  return encode([FORMAT_VERSION, session], { initialBufferSize: INITIAL_BUFFER_BYTES });
}

export function deserializeSession(serialized: Uint8Array): Session {
  // Decoded keys are views of the input. The copy detaches them from the caller's buffer.
  const [, session] = storedSessionSchema.parse(decode(new Uint8Array(serialized)));
  return session;
}
