import { isSameDay } from 'date-fns/isSameDay';
import { formatDay } from '../../components/formatting/dates';
import type { Message } from '../../database/schema/messages';
import type { MessagePage } from '../../features/messaging/conversation-queries';

export interface MessageItem {
  message: Message;
  isFirstOfConversation: boolean;
  /** Set on the first message of each day. */
  dayLabel: string | null;
}

export function listMessageItems(
  { messages, hasOlderMessages }: MessagePage,
  now: number,
): MessageItem[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const isFirstOfConversation = index === 0 && !hasOlderMessages;
    const isFirstOfDay = previous
      ? !isSameDay(previous.createdAt, message.createdAt)
      : isFirstOfConversation;
    const dayLabel = isFirstOfDay ? formatDay(message.createdAt, now) : null;
    return { message, isFirstOfConversation, dayLabel };
  });
}
