import { z } from 'zod';
import { createBytesSchema, fingerprintSchema, randomIdSchema } from '../ids';
import { MAX_LISTED_DEVICES, MINUTE_MS, SECOND_MS } from '../limits';

export const SAS_READY_INTERVAL_MS = 5 * SECOND_MS;
/** For the commitment and the inputs, which need no action by a user. */
export const SAS_EXCHANGE_TIMEOUT_MS = 30 * SECOND_MS;
/** For the contact to open the screen, and then for both users to compare the digits. */
export const SAS_USER_TIMEOUT_MS = 5 * MINUTE_MS;
export const NFC_TAP_TIMEOUT_MS = 30 * SECOND_MS;

const nfcCapabilitySchema = z.enum(['none', 'reader', 'readerAndCard']);
export type NfcCapability = z.infer<typeof nfcCapabilitySchema>;

/** Each side has its own run id, so that a late step of one run cannot enter the next. */
const stepSchema = z.object({ senderRunId: randomIdSchema, recipientRunId: randomIdSchema });

export const verificationPayloadSchema = z.discriminatedUnion('kind', [
  stepSchema.extend({ kind: z.literal('sasReady'), recipientRunId: randomIdSchema.nullable() }),
  stepSchema.extend({ kind: z.literal('sasCommitment'), commitment: createBytesSchema(32) }),
  stepSchema.extend({
    kind: z.literal('sasInput'),
    input: z.object({
      randomValue: createBytesSchema(32),
      fingerprints: z.array(fingerprintSchema).max(MAX_LISTED_DEVICES).readonly(),
    }),
  }),
  stepSchema.extend({ kind: z.literal('sasConfirmation'), nfcCapability: nfcCapabilitySchema }),
  stepSchema.extend({ kind: z.literal('sasAbort'), isMismatch: z.boolean() }),
]);
export type VerificationPayload = z.infer<typeof verificationPayloadSchema>;
