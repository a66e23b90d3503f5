import type { ConversationSummary } from '../../features/messaging/conversation-queries';
import { describeMessage, getSenderName } from '../chat/message-text';
import { isolateText } from '../../components/formatting/names';

// More than one line can show, and little enough for a screen reader to speak.
const MAX_PREVIEW_LENGTH = 200;

export function getConversationPreview(conversation: ConversationSummary): string {
  return describeLatestActivity(conversation).slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

function describeLatestActivity(conversation: ConversationSummary): string {
  const { draft, lastMessage, type, unreadCount } = conversation;
  if (lastMessage === null || (draft !== '' && unreadCount === 0)) return `Draft: ${draft}`;

  const description = describeMessage(lastMessage, conversation);
  if (lastMessage.status === 'awaitingChoice') return `Not sent: ${description}`;
  if (lastMessage.direction === 'outgoing') return `You: ${description}`;
  if (lastMessage.direction === 'incoming' && type === 'group') {
    return `${isolateText(getSenderName(lastMessage, conversation))}: ${description}`;
  }
  return description;
}
