import { z } from 'zod';
import { sanitizeFileName } from '../file-name';
import { createBytesSchema, randomIdSchema } from '../ids';
import { MAX_FILE_SIZE_BYTES, MINUTE_MS } from '../limits';

export const MAX_VOICE_NOTE_DURATION_MS = 5 * MINUTE_MS;
export const WAVEFORM_BAR_COUNT = 32;
/** Enough for the longest voice note, and for a photo from the photo picker. */
export const MAX_AUTOMATIC_DOWNLOAD_BYTES = 5 * 1024 * 1024;
/** A photo is decrypted into memory, so a larger one is shown as a file. */
export const MAX_INLINE_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_MIME_LENGTH = 255;

/** Everything needed to download, decrypt and check one blob. */
export const fileReferenceSchema = z.object({
  storageId: randomIdSchema,
  fileKey: createBytesSchema(32),
  sha256: z.hash('sha256'),
  sizeBytes: z.int().min(0).max(MAX_FILE_SIZE_BYTES),
  mime: z.string().max(MAX_MIME_LENGTH),
});
export type FileReference = z.infer<typeof fileReferenceSchema>;

export const fileContentSchema = z.object({
  kind: z.literal('file'),
  file: fileReferenceSchema,
  name: z.string().max(1_024).overwrite(sanitizeFileName),
  /** Present for a photo: its upright size in pixels. */
  photo: z.object({ width: z.int().positive(), height: z.int().positive() }).optional(),
});
export type FileContent = z.infer<typeof fileContentSchema>;

export const voiceContentSchema = z.object({
  kind: z.literal('voice'),
  file: fileReferenceSchema,
  durationMs: z.int().min(0).max(MAX_VOICE_NOTE_DURATION_MS),
  /** The level of each bar, from 0 to 255. */
  waveform: createBytesSchema(WAVEFORM_BAR_COUNT),
});
export type VoiceContent = z.infer<typeof voiceContentSchema>;

export type AttachmentContent = FileContent | VoiceContent;
