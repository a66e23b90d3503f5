import { z } from 'zod';
import { displayNameSchema } from '../display-name';
import { fileReferenceSchema } from './attachments';

export const MAX_DEVICE_NAME_LENGTH = 80;

export const profilePayloadSchema = z.object({
  kind: z.literal('profile'),
  displayName: displayNameSchema,
  avatar: fileReferenceSchema.nullable(),
  phoneE164: z.e164(),
  deviceName: z.string().max(MAX_DEVICE_NAME_LENGTH),
});
