import { z } from 'zod';
import { nonceSchema, randomIdSchema } from '../ids';

export const MAX_RECEIPT_ID_COUNT = 200;

const receiptSchema = z.object({
  kind: z.literal('receipt'),
  status: z.enum(['delivered', 'read']),
  payloadIds: z.array(randomIdSchema).min(1).max(MAX_RECEIPT_ID_COUNT),
});

/** Asks for the payload of an envelope that could not be decrypted. */
const resendRequestSchema = z.object({ kind: z.literal('resendRequest'), nonce: nonceSchema });

/** Opens a recovery session. Decrypting it makes the peer send on that session too. */
const sessionResetSchema = z.object({ kind: z.literal('sessionReset') });

export const deliveryPayloadSchema = z.discriminatedUnion('kind', [
  receiptSchema,
  resendRequestSchema,
  sessionResetSchema,
]);
