import { z } from 'zod';
import { accountIdSchema, sha256HexSchema } from '../ids';
import { MAX_MATCH_HASHES_PER_REQUEST } from '../limits';

export const matchRequestSchema = z.object({
  hashes: z.array(sha256HexSchema).max(MAX_MATCH_HASHES_PER_REQUEST),
});

const contactMatchSchema = z.object({
  hash: sha256HexSchema,
  accountId: accountIdSchema,
  organizationName: z.string().nullable(),
});
export type ContactMatch = z.output<typeof contactMatchSchema>;

export const matchResponseSchema = z.object({ matches: z.array(contactMatchSchema) });
