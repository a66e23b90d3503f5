import { z } from 'zod';
import { accountIdSchema, randomIdSchema } from '../ids';
import { fileContentSchema, voiceContentSchema } from './attachments';
import { liveLocationContentSchema, locationContentSchema } from './location';

/** In UTF-16 code units. */
export const MAX_TEXT_LENGTH = 10_000;
/** The creator and the 8 contacts that the picker takes. */
const MAX_CONVERSATION_MEMBER_COUNT = 9;

/** Every member of a conversation, the sender included, sorted. Two make a direct conversation. */
export const memberIdsSchema = z
  .array(accountIdSchema)
  .min(2)
  .max(MAX_CONVERSATION_MEMBER_COUNT)
  .refine(
    (ids) => ids.every((id, index) => id > (ids[index - 1] ?? '')),
    'memberIds must be sorted and distinct',
  );

const textContentSchema = z.object({
  kind: z.literal('text'),
  text: z.string().min(1).max(MAX_TEXT_LENGTH),
});

const messageContentSchema = z.discriminatedUnion('kind', [
  textContentSchema,
  fileContentSchema,
  voiceContentSchema,
  locationContentSchema,
  liveLocationContentSchema,
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

const chatMessageSchema = z.object({
  kind: z.literal('chatMessage'),
  memberIds: memberIdsSchema,
  sentAt: z.int().min(0),
  content: messageContentSchema,
});

/** A message that one device sent, repeated for the account's other confirmed devices. */
const sentCopySchema = chatMessageSchema.extend({
  kind: z.literal('sentCopy'),
  messageId: randomIdSchema,
});

const groupLeaveSchema = z.object({ kind: z.literal('groupLeave'), memberIds: memberIdsSchema });

export const messagingPayloadSchema = z.discriminatedUnion('kind', [
  chatMessageSchema,
  sentCopySchema,
  groupLeaveSchema,
]);
