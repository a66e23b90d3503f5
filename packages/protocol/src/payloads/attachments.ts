import { z } from 'zod';
import { createBytesSchema, randomIdSchema } from '../ids';
import { MAX_FILE_SIZE_BYTES } from '../limits';

export const MAX_VOICE_NOTE_DURATION_MS = 5 * 60_000;

/** Everything needed to download, decrypt and check one blob. */
export const fileReferenceSchema = z.object({
  storageId: randomIdSchema,
  fileKey: createBytesSchema(32),
  sha256: z.hash('sha256'),
  sizeBytes: z.int().min(0).max(MAX_FILE_SIZE_BYTES),
  mime: z.string().max(255),
});
export type FileReference = z.infer<typeof fileReferenceSchema>;

export const fileContentSchema = z.object({
  kind: z.literal('file'),
  file: fileReferenceSchema,
  name: z.string().max(1_024),
});

export const voiceContentSchema = z.object({
  kind: z.literal('voice'),
  file: fileReferenceSchema,
  durationMs: z.int().min(0).max(MAX_VOICE_NOTE_DURATION_MS),
});
