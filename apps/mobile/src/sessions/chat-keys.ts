import type { ChatKey } from '@alcove/crypto';
import { CHAT_KEY_RETENTION_MS } from '@alcove/protocol';
import { and, eq, lte } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/database';
import { chatKeys } from '../database/schema/sessions';

/** Lets this device decrypt the messages that `deviceId` encrypts under `chatKey`. */
export async function storeChatKey(
  transaction: Transaction,
  deviceId: string,
  chatKey: ChatKey,
  createdAt: number,
): Promise<void> {
  await transaction.insert(chatKeys).values({ deviceId, ...chatKey, createdAt });
}

export function findChatKey(
  reader: Reader,
  deviceId: string,
  id: string,
): Promise<ChatKey | undefined> {
  return reader
    .select({ id: chatKeys.id, key: chatKeys.key })
    .from(chatKeys)
    .where(and(eq(chatKeys.deviceId, deviceId), eq(chatKeys.id, id)))
    .get();
}

export async function deleteExpiredChatKeys(transaction: Transaction, time: number): Promise<void> {
  await transaction.delete(chatKeys).where(lte(chatKeys.createdAt, time - CHAT_KEY_RETENTION_MS));
}
