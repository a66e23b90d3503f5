import { z } from 'zod';
import { ONE_TIME_PREKEY_TARGET_COUNT } from '../limits';
import { mlKemPublicKeyCodec, signatureCodec, x25519PublicKeyCodec } from './key-codecs';

/** A device numbers its prekeys in increasing order. */
const prekeyIdSchema = z.int().nonnegative();

const publicPrekeySchema = z.object({
  id: prekeyIdSchema,
  agreementPublicKey: x25519PublicKeyCodec,
  pqPublicKey: mlKemPublicKeyCodec,
  signature: signatureCodec,
});

export const prekeyStatusSchema = z.object({
  signedPrekeyId: prekeyIdSchema.nullable(),
  oneTimePrekeyIds: z.array(prekeyIdSchema),
});
export type PrekeyStatus = z.output<typeof prekeyStatusSchema>;

export const prekeyUploadSchema = z.object({
  signedPrekey: publicPrekeySchema.optional(),
  oneTimePrekeys: z.array(publicPrekeySchema).max(ONE_TIME_PREKEY_TARGET_COUNT),
});
export type PrekeyUpload = z.output<typeof prekeyUploadSchema>;

export const prekeyBundleSchema = z.object({
  signedPrekey: publicPrekeySchema,
  oneTimePrekey: publicPrekeySchema.nullable(),
});
